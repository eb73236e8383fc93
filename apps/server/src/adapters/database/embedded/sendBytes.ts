import type { MessagePort } from 'node:worker_threads';

/** Joins into memory of its own: posting a pooled Buffer would copy its whole pool. */
export function sendBytes(port: MessagePort, chunks: Uint8Array[]): void {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));

  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }

  port.postMessage(bytes, [bytes.buffer]);
}
