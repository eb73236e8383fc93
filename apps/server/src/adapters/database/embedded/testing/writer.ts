// A process that commits 1, 2, 3… and prints each number once its commit is acknowledged.
import { writeSync } from 'node:fs';
import pg from 'pg';
import { openEmbeddedPostgres } from '../openEmbeddedPostgres';

const { poolConfig } = await openEmbeddedPostgres(process.argv[2], {
  onError: console.error,
  maintenanceIntervalMs: 50,
});
const client = await new pg.Pool(poolConfig).connect();

await client.query('create table if not exists halves (number int, half int, primary key (number, half))');
const { rows } = await client.query('select coalesce(max(number), 0) as last from halves');

for (let number = rows[0].last + 1; ; number++) {
  await client.query('begin');
  await client.query('insert into halves values ($1, 1)', [number]);
  await client.query('insert into halves values ($1, 2)', [number]);
  await client.query('commit');
  writeSync(1, `${number}\n`);
}
