import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

// Each connection keeps every named statement, so their number has a bound.
const MOST_NAMES = 500;

/** Names Kysely's statements, so that Postgres parses and plans each once per connection. */
export function withNamedStatements(pool: pg.Pool): PostgresPool {
  const names = new Map<string, string>();
  const wrapped = new WeakMap<pg.PoolClient, PostgresPoolClient>();

  function nameOf(text: string): string | undefined {
    if (!names.has(text) && names.size < MOST_NAMES) names.set(text, `teamgoals_${names.size}`);

    return names.get(text);
  }

  function wrap(client: pg.PoolClient): PostgresPoolClient {
    const query = (text: string, values: unknown[]) =>
      values.length === 0 ? client.query(text) : client.query({ name: nameOf(text), text, values });

    // Kysely's other form of `query` is for cursors, which it only uses when given one.
    return { query, release: () => client.release() } as unknown as PostgresPoolClient;
  }

  return {
    async connect() {
      const client = await pool.connect();
      const named = wrapped.get(client) ?? wrap(client);
      wrapped.set(client, named);

      return named;
    },
    end: () => pool.end(),
  };
}
