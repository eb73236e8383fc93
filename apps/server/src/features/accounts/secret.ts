import { randomBytes } from 'node:crypto';
import type { Db } from '../../adapters/database/tables';

/** Made on first start and kept in the database, so that every process has the same one. */
export async function loadSecret(db: Db, name: string): Promise<Uint8Array> {
  const { value } = await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();

  return Buffer.from(value, 'base64url');
}
