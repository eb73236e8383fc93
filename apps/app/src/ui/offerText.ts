import { setStringAsync } from 'expo-clipboard';
import { showToast } from './Toast';

/** Says why typed text was not saved, and hands it back, for when its field has gone. */
export const offerText = (reason: string, text: string): void =>
  showToast({
    text: reason,
    action: text ? { label: 'Copy text', onPress: () => setStringAsync(text) } : undefined,
  });
