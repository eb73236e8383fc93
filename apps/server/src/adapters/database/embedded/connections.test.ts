import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test } from 'vitest';
import { freshDataDirectory } from '../../../testing/dataDirectory';
import { firstValue, openDatabase } from './testing/openDatabase';

test('the event loop keeps turning during a long query', async () => {
  const { pool } = await openDatabase();
  await pool.query('select 1');

  const ticks = [];
  const ticker = setInterval(() => ticks.push(Date.now()), 5);
  const { rows } = await pool.query(
    'select statement_timestamp() as started, pg_sleep(1), clock_timestamp() as ended',
  );
  clearInterval(ticker);

  const { started, ended } = rows[0];
  expect(ticks.some((tick) => tick > started.getTime() + 100 && tick < ended.getTime() - 100)).toBe(true);
});

test('a new connection inherits nothing from one that was dropped mid-transaction', async () => {
  const { pool } = await openDatabase();
  const dropped = await pool.connect();
  await dropped.query(
    `create table notes (body text); set timezone = 'Asia/Tokyo'; select pg_advisory_lock(1)`,
  );
  await dropped.query({ name: 'statement', text: 'select 1' });
  await dropped.query(`begin; insert into notes values ('never committed')`);

  dropped.on('error', () => {});
  dropped.connection.stream.destroy();
  dropped.release(true);

  expect(await firstValue(pool, 'select count(*)::int from notes')).toBe(0);
  expect(await firstValue(pool, 'show timezone')).toBe('UTC');
  expect(await firstValue(pool, `select count(*)::int from pg_locks where locktype = 'advisory'`)).toBe(0);
  expect((await pool.query({ name: 'statement', text: 'select 2 as two' })).rows).toEqual([{ two: 2 }]);
});

test('a connection dropped in a failed transaction, or before its Sync, does not wedge the next', async () => {
  const { pool } = await openDatabase();

  await expect(pool.query('begin; select 1 / 0; commit')).rejects.toThrow('division by zero');
  expect(await firstValue(pool, 'select 1')).toBe(1);

  await expect(pool.query({ text: 'select 1 / $1', values: [0], rows: 1 })).rejects.toThrow(
    'division by zero',
  );
  expect(await firstValue(pool, 'select 2')).toBe(2);
});

test('a second connection waits for the first to end, and never joins its transaction', async () => {
  const { poolConfig } = await openDatabase();
  const [first, second] = [new pg.Client(poolConfig), new pg.Client(poolConfig)];
  await first.connect();
  await first.query('create table notes (body text)');
  await first.query(`begin; insert into notes values ('first')`);

  const seenBySecond = second.connect().then(() => firstValue(second, 'select count(*)::int from notes'));
  await first.query('select pg_sleep(0.1)');
  await first.query(`insert into notes values ('second'); commit`);
  await first.end();

  expect(await seenBySecond).toBe(2);
  await second.end();
});

test('a connection stays usable after an error at any step of an extended query', async () => {
  const { pool, errors } = await openDatabase();
  const client = await pool.connect();
  await client.query('create table seats (number int unique deferrable initially deferred)');

  const failures = [
    { code: '42601', text: 'selec $1', values: [1] },
    { code: '22P02', text: 'select $1::int', values: ['one'] },
    { code: '22012', text: 'select 1 / (3 - n) from generate_series(1, $1) as n', values: [5] },
    { code: '23505', text: 'insert into seats values ($1), ($1)', values: [1] },
    { code: '22P02', text: 'select $1::jsonb', values: ['['.repeat(50_000)] },
  ];

  for (const { code, text, values } of [...failures, ...failures]) {
    await expect(client.query({ name: text, text, values })).rejects.toMatchObject({ code });
    expect(await firstValue(client, 'select $1::text', [code])).toBe(code);
  }

  client.release();
  expect(errors).toEqual([]);
});

test('values of several megabytes cross in both directions', async () => {
  const { pool } = await openDatabase();
  const text = 'größer 🎯 '.repeat(400_000);

  expect((await firstValue(pool, 'select $1::text', [text])) === text).toBe(true);
});

test('a query to the pool from inside a transaction fails instead of waiting for ever', async () => {
  const { poolConfig } = await openDatabase();
  expect(poolConfig.connectionTimeoutMillis).toBe(30_000);

  const pool = new pg.Pool(poolConfig);
  const transaction = await pool.connect();
  await transaction.query('begin');

  pool.options.connectionTimeoutMillis = 50;
  await expect(pool.query('select 1')).rejects.toThrow('timeout exceeded');

  await transaction.query('rollback');
  transaction.release();
  await pool.end();
});

test('when the engine dies, running, waiting and later queries fail and the owner is told', async () => {
  const directory = await freshDataDirectory();
  const { pool, errors } = await openDatabase({ directory });

  // Postgres panics when a checkpoint cannot be recorded.
  await rm(join(directory, 'database/postgres/global/pg_control'));
  const running = pool.query('checkpoint');
  const waiting = pool.query('select 1');

  await Promise.all([
    expect(running).rejects.toThrow('The embedded database stopped'),
    expect(waiting).rejects.toThrow('The embedded database stopped'),
  ]);
  await expect(pool.query('select 1')).rejects.toThrow('The embedded database stopped');
  expect(errors).toEqual([expect.objectContaining({ message: expect.stringContaining('PANIC') })]);
});

test('closing ends a connection that is still open', async () => {
  const { poolConfig, close, errors } = await openDatabase();
  const client = new pg.Client(poolConfig);
  await client.connect();
  await client.query('begin; create table notes (body text)');
  client.on('error', () => {});

  const [[error]] = await Promise.all([once(client, 'error'), close()]);

  expect(error.message).toBe('The embedded database is closed.');
  expect(errors).toEqual([]);
});
