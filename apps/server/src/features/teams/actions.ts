import { randomUUID } from 'node:crypto';
import {
  admitMember,
  changeRole,
  type createTeamInput,
  type Draft,
  derivedId,
  firstWeek,
  foundTeam,
  type Member,
  notAMember,
  Refusal,
  releaseMember,
  requireOwner,
  type Team,
} from '@teamgoals/domain';
import type * as z from 'zod';
import type { TeamTransaction } from '../../core/commands/teamTransaction';
import { findRow } from '../../core/reads';
import type { Services } from '../../core/services';
import { inviteCodeOf, issueInviteCode } from './inviteCodes';

type CreateTeamInput = z.output<typeof createTeamInput> & { id?: string | null; commandId?: string | null };

/** Sent again with the same `id` or `commandId`, it answers with the team that it made before. */
export function createTeam({ runner }: Services, userId: string, input: CreateTeamInput): Promise<Team> {
  const teamId = input.id ?? derivedId('team', userId, input.commandId ?? randomUUID());

  return runner.transact(async (teams, db) => {
    const transaction = await teams.create(teamId);

    const existing = await findRow(db, 'team', teamId, teamId);
    if (existing?.ownerId === userId) return existing;
    if (existing) throw new Refusal('CONFLICT', 'Another team has this id');

    const team = await transaction.apply(userId, (draft) => foundTeam(draft, userId, input));
    await issueInviteCode(db, teamId);
    await db
      .insertInto('reportSchedules')
      .values({ teamId, ...firstWeek(team) })
      .execute();

    return team;
  });
}

export async function joinTeam({ db, runner }: Services, userId: string, code: string): Promise<Team> {
  const unknownCode = new Refusal(
    'NOT_FOUND',
    'No team has this invite code. Check it with the owner',
    'code',
  );

  const invite = await db
    .selectFrom('inviteCodes')
    .select('teamId')
    .where('code', '=', code)
    .executeTakeFirst();
  if (!invite) throw unknownCode;

  return runner.inTeam(invite.teamId, async (team) => {
    // It may have been replaced while this waited for the lock.
    if ((await inviteCodeOf(team.db, team.teamId)) !== code) throw unknownCode;

    return team.apply(userId, (draft) => {
      admitMember(draft, userId);

      return draft.require('team', team.teamId);
    });
  });
}

export const setRole = (
  { runner }: Services,
  actorId: string,
  teamId: string,
  userId: string,
  role: Member['role'],
) =>
  runner.inTeam(teamId, (team) =>
    team.apply(actorId, (draft) => {
      requireOwner(actorIn(draft, actorId), 'set roles');

      return changeRole(draft, userId, role);
    }),
  );

export const removeMember = ({ runner }: Services, actorId: string, teamId: string, userId: string) =>
  runner.inTeam(teamId, async (team) => {
    const isGone = await team.apply(actorId, (draft) => {
      requireOwner(actorIn(draft, actorId), 'remove members');

      return !!draft.deletedVersion('member', userId);
    });
    if (isGone) return;

    await endMembership(team, actorId, userId);
    // The person who was removed may know the old code.
    await issueInviteCode(team.db, teamId);
  });

export async function endMembership(team: TeamTransaction, actorId: string, userId: string): Promise<void> {
  await team.apply(actorId, (draft) => releaseMember(draft, userId));
  await team.db.deleteFrom('alerts').where('teamId', '=', team.teamId).where('userId', '=', userId).execute();
}

export const replaceInviteCode = ({ runner }: Services, actorId: string, teamId: string) =>
  runner.inTeam(teamId, async (team) => {
    const found = await team.apply(actorId, (draft) => {
      requireOwner(actorIn(draft, actorId), 'change the invite code');

      return draft.require('team', teamId);
    });
    await issueInviteCode(team.db, teamId);

    return found;
  });

function actorIn(draft: Draft, userId: string): Member {
  const actor = draft.get('member', userId);
  if (!actor) throw notAMember();

  return actor;
}
