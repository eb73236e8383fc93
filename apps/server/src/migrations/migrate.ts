import { Migrator } from 'kysely';
import type { Db } from '../adapters/database/tables';
import * as accounts from './001-accounts';
import * as teams from './002-teams';

const migrations = { '001-accounts': accounts, '002-teams': teams };

export async function migrate(db: Db): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });

  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
