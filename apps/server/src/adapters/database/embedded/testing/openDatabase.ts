import pg from 'pg';
import { onTestFinished } from 'vitest';
import { freshDataDirectory } from '../../../../testing/dataDirectory';
import { openEmbeddedPostgres } from '../openEmbeddedPostgres';

interface Options {
  directory?: string;
  maintenanceIntervalMs?: number;
}

/** Opens an embedded database with a pool, and closes it when the test ends. */
export async function openDatabase({ directory, maintenanceIntervalMs }: Options = {}) {
  const errors: unknown[] = [];
  const maintenanceErrors: unknown[] = [];
  const embedded = await openEmbeddedPostgres(directory ?? (await freshDataDirectory()), {
    onError: (error) => errors.push(error),
    onMaintenanceError: (error) => maintenanceErrors.push(error),
    maintenanceIntervalMs,
  });
  const pool = new pg.Pool(embedded.poolConfig);

  const close = async () => {
    await pool.end();
    await embedded.close();
  };

  // Without ending the pool, which would wait for ever on a client that a failed test did not release.
  pool.on('error', () => {}).on('connect', (client) => client.on('error', () => {}));
  onTestFinished(embedded.close);

  return { pool, poolConfig: embedded.poolConfig, errors, maintenanceErrors, close };
}

export async function firstValue(database: pg.Pool | pg.ClientBase, text: string, values?: unknown[]) {
  const { rows } = await database.query({ text, values, rowMode: 'array' });

  return rows[0]?.[0];
}
