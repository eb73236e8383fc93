import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Settings } from '../../settings';
import { openEmbeddedPostgres } from './embedded/openEmbeddedPostgres';
import { instantOf } from './instantOf';
import { withNamedStatements } from './namedStatements';
import type { Db, Tables } from './tables';

export interface Database {
  db: Db;
  pool: pg.Pool;
  close(): Promise<void>;
}

const { builtins } = pg.types;

// By default pg reads a date as local midnight and a bigint as text.
const types = new pg.TypeOverrides();
types.setTypeParser(builtins.DATE, (text) => text);
types.setTypeParser(builtins.TIMESTAMPTZ, instantOf);
types.setTypeParser(builtins.INT8, Number);

export async function openDatabase(settings: Settings, log: Logger): Promise<Database> {
  const embedded = settings.DATABASE_URL
    ? undefined
    : await openEmbeddedPostgres(settings.DATA_DIR, {
        onMaintenanceError: (error) => log.error({ err: error }, 'Could not tidy the embedded database'),
        onError(error) {
          // Nothing can be served without it, and a new start recovers from its log.
          log.fatal({ err: error }, 'The embedded database stopped');
          process.exit(1);
        },
      });

  const pool = new pg.Pool({
    ...(embedded?.poolConfig ?? { connectionString: settings.DATABASE_URL, connectionTimeoutMillis: 10_000 }),
    types,
    onConnect: (client) => client.query("set timezone = 'UTC'; set datestyle = 'ISO'"),
  });
  pool.on('error', (error) => log.warn({ err: error }, 'Lost an idle database connection'));
  // The query in flight reports a lost connection; without a listener it would also end the process.
  pool.on('connect', (client) => client.on('error', () => {}));

  return {
    pool,
    db: new Kysely<Tables>({ dialect: new PostgresDialect({ pool: withNamedStatements(pool) }) }),
    async close() {
      await pool.end();
      await embedded?.close();
    },
  };
}
