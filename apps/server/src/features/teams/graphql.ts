import { createTeamInput, fields, joinTeamInput, type Member, role } from '@teamgoals/domain';
import { builder } from '../../core/graphql/builder';
import { Done } from '../../core/graphql/commandMutations';
import type { Context } from '../../core/graphql/context';
import { entityTypes, rowTypes } from '../../core/graphql/entityTypes';
import { mutation, query, teamQuery } from '../../core/graphql/operations';
import { pageInput, pageType, readPage } from '../../core/graphql/paging';
import { findRow } from '../../core/reads';
import { displayNames } from '../accounts/names';
import { createTeam, joinTeam, removeMember, replaceInviteCode, setRole } from './actions';
import { inviteCodeOf } from './inviteCodes';
import { type MemberCounts, memberCounts } from './memberCounts';

teamQuery('team', {
  description: "One of the caller's teams.",
  type: entityTypes.team,
  input: {},
  resolve: ({ teamId }, { db }) => findRow(db, 'team', teamId, teamId),
});

query('teams', {
  description: "The caller's teams, by name.",
  type: pageType(entityTypes.team),
  input: pageInput,
  resolve: (page, { db, viewer }) =>
    readPage(
      db
        .selectFrom('teams')
        .selectAll()
        .where('teamId', 'in', db.selectFrom('members').select('teamId').where('id', '=', viewer.userId)),
      { by: { name: createTeamInput.shape.name, id: fields.id }, direction: 'asc' },
      page,
    ),
});

teamQuery('members', {
  description: 'Members, in the order they joined.',
  type: pageType(entityTypes.member),
  input: pageInput,
  resolve: ({ teamId, ...page }, { db }) =>
    readPage(
      db.selectFrom('members').selectAll().where('teamId', '=', teamId),
      { by: { joinedAt: fields.instant, id: fields.id }, direction: 'asc' },
      page,
    ),
});

teamQuery('member', {
  description: 'One member, or null if this user is not in the team.',
  type: entityTypes.member,
  nullable: true,
  input: { id: fields.id },
  resolve: ({ teamId, id }, { db }) => findRow(db, 'member', teamId, id),
});

mutation('createTeam', {
  description:
    'Creates a team that the caller owns. Without settings it is in UTC and its week starts on Monday.',
  type: entityTypes.team,
  input: { id: fields.id.nullish(), ...createTeamInput.shape },
  resolve: (input, { services, viewer }) => createTeam(services, viewer.userId, input),
});

mutation('joinTeam', {
  description: 'Joins the team that has this invite code. Joining twice changes nothing.',
  type: entityTypes.team,
  input: joinTeamInput.shape,
  resolve: ({ code }, { services, viewer, address }) =>
    services.attempts.countFailures(
      { inviteGuessesByUser: viewer.userId, inviteGuessesByAddress: address },
      () => joinTeam(services, viewer.userId, code),
    ),
});

mutation('setRole', {
  description: 'Makes someone a manager or a member. For the owner.',
  type: entityTypes.member,
  input: { teamId: fields.id, userId: fields.id, role },
  resolve: (input, { services, viewer }) =>
    setRole(services, viewer.userId, input.teamId, input.userId, input.role),
});

mutation('removeMember', {
  description:
    'Removes someone, hands their open work to the owner, and replaces the invite code. For the owner.',
  type: Done,
  input: { teamId: fields.id, userId: fields.id },
  async resolve({ teamId, userId }, { services, viewer }) {
    await removeMember(services, viewer.userId, teamId, userId);

    return { id: userId };
  },
});

mutation('replaceInviteCode', {
  description: 'Gives the team a new invite code; the old one stops working. For the owner.',
  type: entityTypes.team,
  input: { teamId: fields.id },
  resolve: ({ teamId }, { services, viewer }) => replaceInviteCode(services, viewer.userId, teamId),
});

builder.objectField(entityTypes.team, 'inviteCode', (t) =>
  t.string({
    description: 'Null for anyone but the owner.',
    nullable: true,
    resolve: (team, _, { db, viewer }) => (team.ownerId === viewer.userId ? inviteCodeOf(db, team.id) : null),
  }),
);

for (const type of [entityTypes.member, rowTypes.member]) {
  builder.objectField(type, 'displayName', (t) =>
    t.string({ resolve: (member, _, context) => context.load(displayNames, member.teamId, member.id) }),
  );
}

const count = (name: keyof MemberCounts) => async (member: Member, _: object, context: Context) =>
  (await context.load(memberCounts, member.teamId, member.id))[name];

builder.objectFields(entityTypes.member, (t) => ({
  userId: t.exposeID('id'),
  openCount: t.int({ resolve: count('openCount') }),
  overdueCount: t.int({ resolve: count('overdueCount') }),
  doneThisWeekCount: t.int({ resolve: count('doneThisWeekCount') }),
}));
