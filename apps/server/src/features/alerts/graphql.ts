import { type Alert, alertSchema, fields } from '@teamgoals/domain';
import * as z from 'zod';
import type { Db } from '../../adapters/database/tables';
import { builder } from '../../core/graphql/builder';
import { eventStream } from '../../core/graphql/eventStream';
import { objectFrom } from '../../core/graphql/fromZod';
import { query } from '../../core/graphql/operations';
import { pageInput, pageType, readPage } from '../../core/graphql/paging';
import { Me } from '../accounts/graphql';
import { displayNames } from '../accounts/names';

const AlertType = objectFrom('Alert', alertSchema);

builder.objectField(AlertType, 'actorName', (t) =>
  t.string({
    nullable: true,
    resolve: ({ teamId, actorId }: Alert, _, context) =>
      actorId && context.load(displayNames, teamId, actorId),
  }),
);

const alertsOf = (db: Db, userId: string) =>
  db
    .selectFrom('alerts')
    .where('userId', '=', userId)
    .where('teamId', 'in', db.selectFrom('members').select('teamId').where('id', '=', userId));

query('alerts', {
  description: "The caller's alerts from all teams, or from one, latest first.",
  type: pageType(AlertType),
  input: { teamId: fields.id.nullish(), ...pageInput },
  async resolve({ teamId, ...page }, context) {
    const alerts = alertsOf(context.db, context.viewer.userId).selectAll();
    if (teamId) await context.requireMember(teamId);

    return readPage(
      teamId ? alerts.where('teamId', '=', teamId) : alerts,
      { by: { ordinal: z.int() }, direction: 'desc' },
      page,
    );
  },
});

builder.objectField(Me, 'unreadAlertCount', (t) =>
  t.int({
    async resolve(me, _, { db }) {
      const unread = alertsOf(db, me.id).where(({ not, ref }) => not(ref('read')));
      const { count } = await unread
        .select(({ fn }) => fn.countAll<number>().as('count'))
        .executeTakeFirstOrThrow();

      return count;
    },
  }),
);

builder.subscriptionField('inboxChanged', (t) =>
  t.boolean({
    description: "Fires once at the start, and whenever the caller's alerts or list of teams change.",
    subscribe: (_, __, { services, viewer }) =>
      eventStream<object>(async ({ push }) => {
        push({});

        return services.signals.on('inbox', viewer.userId, () => push({}));
      }),
    resolve: () => true,
  }),
);
