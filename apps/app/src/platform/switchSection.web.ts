import { router } from 'expo-router';

/** The browser's Back returns to the tab before. */
export const switchSection = (path: string): void => router.navigate(path);
