export function onStoredElsewhere(key: string, callback: () => void): () => void {
  const listener = (event: StorageEvent) => event.key === key && callback();
  window.addEventListener('storage', listener);

  return () => window.removeEventListener('storage', listener);
}
