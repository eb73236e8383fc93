import type { Services } from '../../core/services';
import { endMembership } from '../teams/actions';

/** All or nothing: owning a team that has other members refuses the whole of it. */
export async function deleteAccount({ runner, sessions }: Services, userId: string): Promise<void> {
  const sessionIds = await sessions.idsOf(userId);

  await runner.transact(async (teams, db) => {
    const memberships = await db
      .selectFrom('members')
      .select('teamId')
      .where('id', '=', userId)
      .orderBy('teamId')
      .execute();

    for (const { teamId } of memberships) {
      const team = await teams.lock(teamId);
      const teammate = await db
        .selectFrom('members')
        .select('id')
        .where('teamId', '=', teamId)
        .where('id', '<>', userId)
        .limit(1)
        .executeTakeFirst();

      if (teammate) await endMembership(team, userId, userId);
      else await db.deleteFrom('teamCounters').where('teamId', '=', teamId).execute();
    }

    const { email } = await db
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning('email')
      .executeTakeFirstOrThrow();
    await db.deleteFrom('challenges').where('email', '=', email).execute();
  });

  await sessions.end(sessionIds);
}
