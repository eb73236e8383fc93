/** Phones return the focus from a modal by themselves. */
export function useFocusReturn(): void {}
