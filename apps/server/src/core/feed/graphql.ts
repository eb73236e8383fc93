import type { ObjectRef } from '@pothos/core';
import { entities, entityNames, fields, parseOrRefuse, type Row } from '@teamgoals/domain';
import * as z from 'zod';
import { builder, type Types } from '../graphql/builder';
import { rowTypes } from '../graphql/entityTypes';
import { eventStream } from '../graphql/eventStream';
import { objectFrom } from '../graphql/fromZod';
import { teamQuery } from '../graphql/operations';
import { cursorBefore, cursorOf, type LogEntry, readLog } from './changeLog';
import { type RowSet, readSnapshot, type Snapshot } from './snapshot';
import type { FeedEvent } from './teamFeeds';

const RowSetType = builder.objectRef<RowSet>('RowSet').implement({
  fields: (t) =>
    Object.fromEntries(
      entityNames.map((entity) => [
        entities[entity].plural,
        t.field({ type: [rowTypes[entity] as ObjectRef<Types, Row>], resolve: (rows) => rows[entity] ?? [] }),
      ]),
    ),
});

const Deletion = objectFrom('Deletion', z.object({ entity: z.string(), id: fields.id, version: z.int() }));

const Batch = builder.objectRef<LogEntry>('Batch').implement({
  description: 'What one command changed.',
  fields: (t) => ({
    previousCursor: t.string({ resolve: cursorBefore }),
    cursor: t.string({ resolve: cursorOf }),
    commandId: t.exposeID('commandId'),
    overtaken: t.exposeBoolean('overtaken', {
      description: "The row had changed since the command's `baseVersion`.",
    }),
    rows: t.field({ type: RowSetType, resolve: rowsOf }),
    deletions: t.field({
      type: [Deletion],
      resolve: ({ changes }) => changes.filter((change) => !change.row),
    }),
  }),
});

function rowsOf({ changes }: LogEntry): RowSet {
  const rows: RowSet = {};

  for (const { entity, row } of changes) {
    rows[entity] ??= [];
    if (row) rows[entity].push(row);
  }

  return rows;
}

teamQuery('changes', {
  description: "The team's changes after a cursor. After `reset`, start again from a snapshot.",
  type: builder.objectRef<Awaited<ReturnType<typeof readLog>>>('Changes').implement({
    fields: (t) => ({
      reset: t.exposeBoolean('reset'),
      hasMore: t.exposeBoolean('hasMore'),
      batches: t.expose('entries', { type: [Batch] }),
    }),
  }),
  input: { after: z.string() },
  resolve: ({ teamId, after }, { db }) => readLog(db, teamId, after),
});

teamQuery('snapshot', {
  description:
    "What a device starts from: the caller's own work, or with `teammates` a bounded part of the others'. Read every page, then the changes after the first page's cursor.",
  type: builder.objectRef<Snapshot>('Snapshot').implement({
    fields: (t) => ({
      cursor: t.exposeString('cursor'),
      rows: t.expose('rows', { type: RowSetType }),
      next: t.exposeID('next', { nullable: true }),
    }),
  }),
  input: { teammates: z.boolean().nullish(), after: fields.id.nullish() },
  resolve: (input, { services }) => readSnapshot(services, input),
});

builder.subscriptionField('teamFeed', (t) =>
  t.field({
    description:
      "The team's changes as they happen. The first event is empty: read `changes` when it arrives.",
    type: [Batch],
    args: { teamId: t.arg.id({ required: true }) },
    async subscribe(_, args, context) {
      const teamId = parseOrRefuse(fields.id, args.teamId);
      await context.requireMember(teamId);

      return eventStream<FeedEvent>(async ({ push, end }) => {
        let isAdmitted = false;
        const stop = await context.services.feeds.listen(teamId, {
          userId: context.viewer.userId,
          deliver: (event) => isAdmitted && push(event),
          end,
        });

        // Again, because the feed ends only for a removal that comes after it began to listen.
        await context.requireMember(teamId).then(() => {
          isAdmitted = true;
          push({ entries: [] });
        }, end);

        return stop;
      });
    },
    resolve: (event) => event.entries,
  }),
);
