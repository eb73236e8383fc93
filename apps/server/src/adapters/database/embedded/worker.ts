// Entry point of the thread that runs the engine.
import { parentPort, workerData } from 'node:worker_threads';
import { maintainForever } from './maintenance';
import { openEngine } from './openEngine';
import { SharedSession } from './SharedSession';
import type { FromWorker, ToWorker, WorkerSettings } from './workerMessages';

const { clusterDirectory, maintenanceIntervalMs }: WorkerSettings = workerData;
const tell = (message: FromWorker) => parentPort?.postMessage(message);

// In a worker, process.exit ends only the thread.
const engine = await openEngine(clusterDirectory, (error) => {
  tell({ type: 'crashed', error });
  process.exit(1);
});
const session = new SharedSession(engine);

parentPort?.on('message', async (message: ToWorker) => {
  if (message.type === 'connect') return session.serve(message.port);

  await engine.close();
  process.exit(0);
});

tell({ type: 'ready' });
await maintainForever(session, maintenanceIntervalMs, (error) => tell({ type: 'maintenanceFailed', error }));
