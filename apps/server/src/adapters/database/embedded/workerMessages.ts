import type { MessagePort } from 'node:worker_threads';

export interface WorkerSettings {
  clusterDirectory: string;
  maintenanceIntervalMs: number;
}

/** Each connection has a port of its own, which carries the bytes of the Postgres protocol. */
export type ToWorker = { type: 'connect'; port: MessagePort } | { type: 'stop' };

export type FromWorker =
  { type: 'ready' } | { type: 'maintenanceFailed'; error: Error } | { type: 'crashed'; error: Error };
