import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not `crypto.randomUUID`, which Hermes and pages served over plain http lack. */
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
