import { router } from 'expo-router';

/** A tab starts a stack of its own. */
export function switchSection(path: string): void {
  if (router.canDismiss()) router.dismissAll();
  router.replace(path);
}
