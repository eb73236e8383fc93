import type { ReactNode } from 'react';

/** On the web, swipe and drag use pointer events, which keeps the gesture libraries out of the bundle. */
export function GestureRoot({ children }: { children: ReactNode }) {
  return children;
}
