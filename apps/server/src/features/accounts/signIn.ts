import { randomUUID } from 'node:crypto';
import { Refusal } from '@teamgoals/domain';
import type { Services } from '../../core/services';
import { redeemChallenge } from './challenges';
import { isRightPassword } from './passwords';
import { signedOut, type Tokens } from './sessions';

export async function signInWithPassword(
  { db, sessions }: Services,
  email: string,
  password: string,
): Promise<Tokens> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .executeTakeFirst();
  const isRight = await isRightPassword(password, user?.passwordHash);
  if (!user || !isRight) throw new Refusal('UNAUTHENTICATED', 'Wrong email or password');

  return sessions.begin(user.id);
}

/** Signing up with an address that has an account signs in to it, and changes nothing. */
export async function signInWithCode(
  services: Services,
  challengeId: string,
  code: string,
): Promise<Tokens & { hadAccount?: true }> {
  const { db, clock, sessions, attempts } = services;
  const { purpose, email, displayName, passwordHash } = await redeemChallenge(services, challengeId, code);

  if (purpose === 'signUp' && displayName && passwordHash) {
    const created = await db
      .insertInto('users')
      .values({ id: randomUUID(), email, displayName, passwordHash, createdAt: clock() })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) return sessions.begin(created.id);
  }

  const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (!user) throw signedOut();

  if (purpose === 'reset' && passwordHash) {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', user.id).execute();
    await sessions.end(await sessions.idsOf(user.id));
    await attempts.forget({ passwordsByEmail: email });
  }

  return { ...(await sessions.begin(user.id)), ...(purpose === 'signUp' && { hadAccount: true }) };
}
