import type * as z from 'zod';
import type { Draft } from '../core/draft';
import { Refusal } from '../core/refusal';
import { handOver } from '../items/changes';
import { isOpen } from '../items/rules';
import { isOwner } from './rules';
import type { createTeamInput, Member, Team } from './schema';

// Membership needs the server, so these are not commands that a device could queue.

const MONDAY = 1;

export function foundTeam(draft: Draft, userId: string, input: z.output<typeof createTeamInput>): Team {
  draft.insert('member', { id: userId, role: 'owner', joinedAt: draft.now });

  return draft.insert('team', {
    id: draft.teamId,
    name: input.name,
    ownerId: userId,
    weekStartDay: input.weekStartDay ?? MONDAY,
    timezone: input.timezone ?? 'UTC',
    createdAt: draft.now,
  });
}

export function admitMember(draft: Draft, userId: string): Member {
  return (
    draft.get('member', userId) ?? draft.insert('member', { id: userId, role: 'member', joinedAt: draft.now })
  );
}

export function changeRole(draft: Draft, userId: string, role: Member['role']): Member {
  if (role === 'owner' || isOwner(draft.require('member', userId))) {
    throw new Refusal('FORBIDDEN', 'A team has exactly one owner');
  }

  return draft.update('member', userId, { role });
}

/** Ends a membership. What the person was responsible for goes to the owner, marked for review. */
export function releaseMember(draft: Draft, userId: string): void {
  const { ownerId, name } = draft.require('team', draft.teamId);
  if (userId === ownerId) throw new Refusal('CONFLICT', `Transfer the ownership of ${name} first`);

  for (const item of draft.where('item', 'assigneeId', userId).filter(isOpen)) {
    handOver(draft, item, ownerId, { needsReview: true });
  }
  for (const entity of ['goal', 'objective'] as const) {
    for (const { id } of draft.where(entity, 'ownerId', userId)) {
      draft.update(entity, id, { ownerId, needsReview: true });
    }
  }

  draft.removeWhere('subscriber', 'userId', userId);
  draft.remove('member', userId);
}
