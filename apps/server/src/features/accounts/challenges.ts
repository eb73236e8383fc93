import { createHash, randomInt, randomUUID } from 'node:crypto';
import { Refusal } from '@teamgoals/domain';
import type { Tables } from '../../adapters/database/tables';
import { later, MINUTE } from '../../core/clock';
import type { Services } from '../../core/services';
import { codeMail, noAccountMail } from './codeMails';

export type Challenge = Tables['challenges'];

const LIFETIME = 10 * MINUTE;
const MOST_TRIES = 5;

const hashOf = (challengeId: string, code: string) =>
  createHash('sha256').update(`${challengeId} ${code}`).digest('base64url');

/**
 * Mails a code that is good for this request only. An address with no account gets a mail too, and a
 * challenge that no code opens, so that neither the reply nor its timing tells the two apart.
 */
export async function issueChallenge(
  { db, clock, mailer, log }: Services,
  request: Pick<Challenge, 'purpose' | 'email'> & Partial<Pick<Challenge, 'displayName' | 'passwordHash'>>,
): Promise<{ challengeId: string }> {
  const id = randomUUID();
  const code = randomInt(1_000_000).toString().padStart(6, '0');
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', request.email)
    .executeTakeFirst();
  const canSucceed = !!user || request.purpose === 'signUp';

  await db
    .insertInto('challenges')
    .values({
      id,
      ...request,
      codeHash: canSucceed ? hashOf(id, code) : null,
      tries: 0,
      expiresAt: later(clock(), LIFETIME),
    })
    .execute();

  const purpose = user && request.purpose === 'signUp' ? 'signIn' : request.purpose;
  await mailer
    .send(canSucceed ? codeMail(request.email, purpose, code) : noAccountMail(request.email))
    .catch((error) => {
      log.error({ err: error }, 'Could not send mail');
      throw new Refusal(
        'UNAVAILABLE',
        "The code couldn't be sent. Check the address, or try again in a moment",
      );
    });

  return { challengeId: id };
}

/** Uses the challenge up if the code is its own. */
export async function redeemChallenge(
  { db, clock }: Services,
  challengeId: string,
  code: string,
): Promise<Challenge> {
  const spent = new Refusal('BAD_INPUT', 'This code no longer works. Ask for a new one', 'code');

  const challenge = await db
    .updateTable('challenges')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('id', '=', challengeId)
    .where('tries', '<', MOST_TRIES)
    .where('expiresAt', '>', clock())
    .returningAll()
    .executeTakeFirst();
  if (!challenge) throw spent;
  if (challenge.codeHash !== hashOf(challengeId, code))
    throw new Refusal('BAD_INPUT', "That code isn't right", 'code');

  const used = await db
    .deleteFrom('challenges')
    .where('id', '=', challengeId)
    .returning('id')
    .executeTakeFirst();
  if (!used) throw spent;

  return challenge;
}
