type KeyEvent = { key: string; repeat: boolean; preventDefault(): void };

export type KeyHandlers = Record<string, (event: KeyEvent) => void>;

/** Props that handle keys by name on the web. React Native's types do not know `onKeyDown`, and phones ignore it. */
export function keyHandlerProps(handlers: KeyHandlers): object {
  return {
    onKeyDown(event: KeyEvent) {
      const handle = handlers[event.key];
      if (!handle) return;

      event.preventDefault();
      handle(event);
    },
  };
}
