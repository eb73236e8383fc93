import {
  byCreation,
  byListOrder,
  type CommandInput,
  type Goal,
  groupBy,
  type Item,
  isActive,
  placeAt,
} from '@teamgoals/domain';

export type ListEntry =
  | { kind: 'group'; goal: Goal | undefined }
  | { kind: 'open' | 'done'; item: Item; first: boolean; last: boolean }
  | { kind: 'doneHeading' };

// With a few goals, each has a heading to drop items under. With many, those would bury the list.
const MOST_GOALS_WITH_EMPTY_GROUPS = 8;

export function listEntries(open: Item[], done: Item[], goals: readonly Goal[]): ListEntry[] {
  const goalIds = new Set(goals.map((goal) => goal.id));
  const groups = groupBy([...open].sort(byListOrder), (item) =>
    item.goalId && goalIds.has(item.goalId) ? item.goalId : undefined,
  );
  const showsEmpty = goals.filter(isActive).length <= MOST_GOALS_WITH_EMPTY_GROUPS;
  const shownGoals = goals
    .filter((goal) => groups.has(goal.id) || (showsEmpty && isActive(goal)))
    .sort(byCreation);

  const rows = (kind: 'open' | 'done', items: Item[]): ListEntry[] =>
    items.map((item, index) => ({ kind, item, first: index === 0, last: index === items.length - 1 }));

  const openEntries = [...shownGoals, undefined].flatMap((goal): ListEntry[] => {
    const items = groups.get(goal?.id) ?? [];

    return [{ kind: 'group', goal }, ...rows('open', items)];
  });

  return [
    ...(open.length > 0 ? openEntries : []),
    ...(done.length > 0 ? [{ kind: 'doneHeading' } as const, ...rows('done', done)] : []),
  ];
}

export const keyOf = (entry: ListEntry): string =>
  'item' in entry ? entry.item.id : entry.kind === 'group' ? `group ${entry.goal?.id}` : entry.kind;

/** The commands for a drop. Under another heading it changes the goal; among the done items it goes last. */
export function movesFor(entries: ListEntry[], from: number, to: number): CommandInput<'moveItem'>[] {
  const dragged = entries[from];
  if (dragged?.kind !== 'open') return [];

  const others = entries.filter((entry) => entry !== dragged);
  const headingIndex = others
    .slice(0, to)
    .map(({ kind }) => kind)
    .lastIndexOf('group');
  const heading = others[headingIndex];
  if (heading?.kind !== 'group') return [];

  const group: Item[] = [];
  for (const entry of others.slice(headingIndex + 1)) {
    if (entry.kind !== 'open') break;
    group.push(entry.item);
  }

  const goalId = heading.goal?.id ?? null;
  const position = Math.min(to - headingIndex - 1, group.length);

  return placeAt(group, position, dragged.item.id).map(({ id, sortKey }) => ({
    itemId: id,
    sortKey,
    ...(id === dragged.item.id && goalId !== dragged.item.goalId && { goalId }),
  }));
}
