import { mkdir } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import type pg from 'pg';
import { checkEngineVersion } from './engineVersion';
import { initialiseIfMissing } from './initialiseIfMissing';
import { lockDirectory } from './lockDirectory';
import { startWorker } from './startWorker';

export interface EmbeddedPostgres {
  poolConfig: pg.PoolConfig;
  /** End the pool first: an open transaction is rolled back. */
  close(): Promise<void>;
}

export interface EmbeddedPostgresOptions {
  /** Told when maintenance fails, and when the engine stops, after which every query fails. */
  onError(error: unknown): void;
  maintenanceIntervalMs?: number;
}

const singleConnection = {
  max: 1,
  // The connection holds the prepared statements, so it is never closed for being idle.
  idleTimeoutMillis: 0,
  // Asking the pool for a query from inside a transaction would otherwise wait for ever.
  connectionTimeoutMillis: 30_000,
  // Stated, so that PGUSER, PGSSLMODE and the like in the environment have no say.
  user: 'postgres',
  database: 'postgres',
  ssl: false,
} satisfies pg.PoolConfig;

export async function openEmbeddedPostgres(
  directory: string,
  { onError, maintenanceIntervalMs = 60_000 }: EmbeddedPostgresOptions,
): Promise<EmbeddedPostgres> {
  const databaseDirectory = resolve(directory, 'database');
  const clusterDirectory = join(databaseDirectory, 'postgres');

  await mkdir(databaseDirectory, { recursive: true, mode: 0o700 });
  const lock = lockDirectory(databaseDirectory);

  try {
    await initialiseIfMissing(clusterDirectory);
    await checkEngineVersion(clusterDirectory);
    const worker = await startWorker({ clusterDirectory, maintenanceIntervalMs }, onError);
    let closed: Promise<void> | undefined;

    return {
      poolConfig: { ...singleConnection, stream: worker.createSocket },
      close: () => (closed ??= worker.stop().finally(lock.release)),
    };
  } catch (error) {
    lock.release();
    throw error;
  }
}
