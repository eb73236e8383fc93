import { createSourceEventStream, type ExecutionArgs, type ExecutionResult, execute } from 'graphql';
import type { WebSocket } from 'ws';
import type { Services } from '../services';
import { Context } from './context';
import { formatErrors } from './errors';

/** For each event, its serialised answer to each distinct subscription. */
const payloads = new WeakMap<object, Map<string, Promise<string>>>();

/**
 * Like graphql's `subscribe`, but sockets that asked the same of the same event share one execution and
 * one serialisation. So it sends results itself, and the iterator that it returns only ends or fails.
 */
export async function sharedSubscribe(
  args: ExecutionArgs,
  services: Services,
): Promise<AsyncIterableIterator<ExecutionResult> | ExecutionResult> {
  const stream = await createSourceEventStream(args);
  if (!(Symbol.asyncIterator in stream)) return stream;

  const { socket, id } = args.rootValue as { socket: WebSocket; id: string };
  const question = JSON.stringify([args.document.loc?.source.body, args.operationName, args.variableValues]);
  const envelope = `{"id":${JSON.stringify(id)},"type":"next","payload":`;
  const events = stream[Symbol.asyncIterator]() as AsyncIterableIterator<object>;

  async function answer(event: object): Promise<string> {
    // No viewer: a field that depends on one fails, and cannot leak to the others.
    const { data, errors } = await execute({
      ...args,
      rootValue: event,
      contextValue: new Context(services),
    });

    return JSON.stringify({ data, errors: errors && formatErrors(errors, services.log) });
  }

  function payloadOf(event: object): Promise<string> {
    const byQuestion = payloads.get(event) ?? new Map<string, Promise<string>>();
    const payload = byQuestion.get(question) ?? answer(event);
    payloads.set(event, byQuestion.set(question, payload));

    return payload;
  }

  const untilEnd: AsyncIterableIterator<ExecutionResult> = {
    [Symbol.asyncIterator]: () => untilEnd,
    async next() {
      for await (const event of events) {
        const payload = await payloadOf(event);
        await new Promise((sent) => socket.send(`${envelope}${payload}}`, sent));
      }

      return { done: true, value: undefined };
    },
    async return() {
      await events.return?.();

      return { done: true, value: undefined };
    },
  };

  return untilEnd;
}
