import { type EntityName, type Item, type Member, notAMember, type Row } from '@teamgoals/domain';
import { sql } from 'kysely';
import type { Db } from '../../adapters/database/tables';
import { DAY, later } from '../clock';
import { anyOf } from '../reads';
import type { Services } from '../services';
import { cursorOf, headOf } from './changeLog';

export type RowSet = Partial<Record<EntityName, Row[]>>;

export interface Snapshot {
  cursor: string;
  rows: RowSet;
  next: string | null;
}

const ITEMS_PER_PAGE = 2000;
const MOST_MEMBERS = 1000;
const RECENT_DAYS = 14;

/**
 * The cursor is read first, so every row is at least as new as it. What changes meanwhile is in the
 * log after it, which is why the reads need no common transaction.
 */
export async function readSnapshot(
  { db, clock }: Services,
  { member, teammates, after }: { member: Member; teammates?: boolean | null; after?: string | null },
): Promise<Snapshot> {
  const head = await headOf(db, member.teamId);
  if (!head) throw notAMember();

  const recently = later(clock(), -RECENT_DAYS * DAY);
  const items = await db
    .selectFrom('items')
    .selectAll()
    .where('teamId', '=', member.teamId)
    .where('assigneeId', teammates ? '<>' : '=', member.id)
    .where((eb) => eb('state', '<>', 'done').or('completedAt', '>=', recently))
    .$if(!!after, (page) => page.where('id', '>', after ?? ''))
    .orderBy('id')
    .limit(sql.lit(ITEMS_PER_PAGE))
    .execute();

  const isFirstPage = !teammates && !after;
  const hasMore = !teammates && items.length === ITEMS_PER_PAGE;

  return {
    cursor: cursorOf(head),
    rows: {
      ...(isFirstPage && (await teamRows(db, member))),
      ...(await withParts(db, member.teamId, items)),
    },
    next: (hasMore && items.at(-1)?.id) || null,
  };
}

async function teamRows(db: Db, me: Member): Promise<RowSet> {
  const { teamId } = me;
  const [team, members, goal, objective, report] = await Promise.all([
    db.selectFrom('teams').selectAll().where('teamId', '=', teamId).execute(),
    db
      .selectFrom('members')
      .selectAll()
      .where('teamId', '=', teamId)
      .orderBy('joinedAt')
      .orderBy('id')
      .limit(MOST_MEMBERS)
      .execute(),
    db.selectFrom('goals').selectAll().where('teamId', '=', teamId).execute(),
    db.selectFrom('objectives').selectAll().where('teamId', '=', teamId).execute(),
    db
      .selectFrom('reports')
      .selectAll()
      .where('teamId', '=', teamId)
      .orderBy('windowStart', 'desc')
      .limit(1)
      .execute(),
  ]);

  return {
    team,
    member: members.some(({ id }) => id === me.id) ? members : [...members, me],
    goal,
    objective,
    report,
  };
}

async function withParts(db: Db, teamId: string, item: Item[]): Promise<RowSet> {
  const itemIds = anyOf(item.map(({ id }) => id));
  const [checklistEntry, subscriber] = await Promise.all([
    db
      .selectFrom('checklistEntries')
      .selectAll()
      .where('teamId', '=', teamId)
      .where('itemId', '=', itemIds)
      .execute(),
    db
      .selectFrom('subscribers')
      .selectAll()
      .where('teamId', '=', teamId)
      .where('itemId', '=', itemIds)
      .execute(),
  ]);

  return { item, checklistEntry, subscriber };
}
