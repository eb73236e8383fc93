import { type RefObject, useLayoutEffect } from 'react';
import type { TextInput } from 'react-native';

export function useAutoGrow(input: RefObject<TextInput | null>, text: string | undefined): void {
  // biome-ignore lint/correctness/useExhaustiveDependencies: the field's height depends on its text.
  useLayoutEffect(() => {
    const field: unknown = input.current;
    if (!(field instanceof HTMLTextAreaElement)) return;

    fitToText(field);

    // Resizing inside the observer's own callback is reported as an error, so it waits for a frame.
    const observer = new ResizeObserver(() => requestAnimationFrame(() => fitToText(field)));
    observer.observe(field);

    return () => observer.disconnect();
  }, [input, text]);
}

function fitToText(field: HTMLTextAreaElement) {
  const borders = field.offsetHeight - field.clientHeight;

  // The margin holds the field's place while it is measured, so that the page does not scroll.
  field.style.marginBottom = `${field.offsetHeight}px`;
  field.style.height = '0';
  field.style.height = `${field.scrollHeight + borders}px`;
  field.style.marginBottom = '';
}
