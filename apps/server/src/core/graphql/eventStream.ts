import { Repeater } from '@repeaterjs/repeater';

interface Sink<Event> {
  push(event: Event): void;
  end(reason: unknown): void;
}

/** The events of a subscription. `start` begins listening, and gives the function that stops it. */
export function eventStream<Event>(start: (sink: Sink<Event>) => Promise<() => void>): AsyncIterable<Event> {
  return new Repeater<Event>(async (push, stop) => {
    const stopListening = await start({
      end: stop,
      push(event) {
        // Past 1,024 waiting events this throws. A client that slow is dropped, and catches up later.
        try {
          void push(event);
        } catch (error) {
          stop(error);
        }
      },
    });

    await stop;
    stopListening();
  });
}
