import type { BatchRead } from '../../core/graphql/context';
import { anyOf, inOrderOf } from '../../core/reads';

/** Team data holds user ids only, so that a deleted account leaves no name behind. */
export const displayNames: BatchRead<string> = async ({ db }, _teamId, userIds) => {
  const users = await db
    .selectFrom('users')
    .select(['id', 'displayName'])
    .where('id', '=', anyOf(userIds))
    .execute();

  return inOrderOf(userIds, users).map((user) => user?.displayName ?? 'Former member');
};
