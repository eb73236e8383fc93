import { execFile } from 'node:child_process';
import fs from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { freshDataDirectory } from '../../../testing/dataDirectory';
import { openEngine } from './openEngine';
import { firstValue, openDatabase } from './testing/openDatabase';
import { startWriter } from './testing/startWriter';

const freshCluster = async () => join(await freshDataDirectory(), 'database/postgres');

test('each commit flushes the write-ahead log, and a checkpoint flushes the tables', async () => {
  // On this thread, where the engine's calls to the operating system can be watched.
  const cluster = await freshCluster();
  const engine = await openEngine(cluster, () => process.abort());
  await engine.exec('create table notes (body text)');

  const inodeOf = async (pathExpression) => {
    const { rows } = await engine.query(`select ${pathExpression} as path`);
    return fs.statSync(join(cluster, rows[0].path)).ino;
  };
  const log = await inodeOf(`'pg_wal/' || pg_walfile_name(pg_current_wal_lsn())`);
  const table = await inodeOf(`pg_relation_filepath('notes')`);

  const flushedInodes = [];
  const realFsync = fs.fsyncSync;
  const fsync = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
    realFsync(descriptor);
    flushedInodes.push(fs.fstatSync(descriptor).ino);
  });
  onTestFinished(() => fsync.mockRestore());

  for (const body of ['one', 'two', 'three']) {
    flushedInodes.length = 0;
    await engine.query('insert into notes values ($1)', [body]);
    expect(flushedInodes).toContain(log);
  }

  await engine.exec('checkpoint');
  expect(flushedInodes).toContain(table);

  await engine.close();
});

test('a failed flush stops the engine, and the commit is not acknowledged', async () => {
  const script = fileURLToPath(new URL('testing/commitToFailingDisk.ts', import.meta.url));

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', script, await freshCluster()],
    {
      timeout: 50_000,
      killSignal: 'SIGKILL',
    },
  );

  expect(stdout).toMatch(/^The embedded database stopped.*PANIC.*could not fsync/);
});

test('acknowledged commits survive kill -9, and no half of a transaction does', async () => {
  const directory = await freshDataDirectory();
  const acknowledged = [];

  for (const commits of [20, 300]) {
    const writer = startWriter(directory);
    await vi.waitUntil(() => writer.acknowledged.length >= commits, { timeout: 50_000 });
    await writer.kill();
    acknowledged.push(...writer.acknowledged);
  }

  const { pool } = await openDatabase({ directory });
  const kept = await firstValue(pool, 'select count(*)::int from halves where number = any($1)', [
    acknowledged,
  ]);
  const torn = await pool.query('select number from halves group by number having count(*) <> 2');

  expect(kept).toBe(2 * acknowledged.length);
  expect(torn.rows).toEqual([]);
});
