import { Duplex } from 'node:stream';
import type { MessagePort } from 'node:worker_threads';
import { sendBytes } from './sendBytes';

/** As much of a `net.Socket` as `pg` uses, over a message port. */
export class WorkerSocket extends Duplex {
  readonly #port: MessagePort;

  constructor(port: MessagePort) {
    super();
    this.#port = port;

    port.on('message', (bytes: Uint8Array) => this.push(bytes));
  }

  connect(): void {
    process.nextTick(() => this.emit('connect'));
  }

  setNoDelay(): void {}

  ref(): void {
    this.#port.ref();
  }

  unref(): void {
    this.#port.unref();
  }

  override _read(): void {}

  // pg corks the messages of one query, so they cross to the worker together.
  override _writev(writes: { chunk: Buffer }[], done: () => void): void {
    const chunks = writes.map(({ chunk }) => chunk);

    sendBytes(this.#port, chunks);
    done();
  }

  override _final(done: () => void): void {
    this.push(null);
    done();
  }

  override _destroy(error: Error | null, done: (error: Error | null) => void): void {
    this.#port.close();
    done(error);
  }
}
