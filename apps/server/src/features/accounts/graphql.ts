import { fields } from '@teamgoals/domain';
import * as z from 'zod';
import { objectFrom } from '../../core/graphql/fromZod';
import { query } from '../../core/graphql/operations';

export const Me = objectFrom(
  'User',
  z.object({ id: fields.id, email: z.string(), displayName: z.string(), createdAt: fields.instant }),
);

query('me', {
  description: 'The caller.',
  type: Me,
  input: {},
  resolve: (_, { db, viewer }) =>
    db
      .selectFrom('users')
      .select(['id', 'email', 'displayName', 'createdAt'])
      .where('id', '=', viewer.userId)
      .executeTakeFirst(),
});
