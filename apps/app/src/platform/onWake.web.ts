export function onWake(callback: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;

  window.addEventListener('online', callback, { signal });
  window.addEventListener('offline', callback, { signal });
  document.addEventListener('visibilitychange', () => document.hidden || callback(), { signal });

  return () => listening.abort();
}
