import type { RefObject } from 'react';
import type { TextInput } from 'react-native';

/** A multiline field on a phone grows by itself. */
export function useAutoGrow(_input: RefObject<TextInput | null>, _text: string | undefined): void {}
