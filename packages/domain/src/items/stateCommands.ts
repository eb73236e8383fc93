import * as z from 'zod';
import { defineCommand } from '../core/command';
import { baseVersion, id } from '../core/fields';
import { alertAbout, changeableItem, changeItem, followersOf } from './changes';
import { isOpen } from './rules';

// Whoever has seen the latest completions has seen the earlier ones, so these are enough.
const COMPLETIONS_KEPT = 20;

export const startItem = defineCommand({
  description: 'Marks an open item as in progress. A done item stays done.',
  input: { itemId: id, baseVersion },
  returns: 'item',
  run(draft, actor, { itemId }) {
    const item = changeableItem(draft, actor, itemId);
    if (isOpen(item)) changeItem(draft, item, { state: 'in_progress' });

    return itemId;
  },
});

export const completeItem = defineCommand({
  description: 'Marks an item as done.',
  input: { itemId: id, baseVersion },
  returns: 'item',
  run(draft, actor, { itemId }) {
    const item = changeableItem(draft, actor, itemId);

    changeItem(draft, item, {
      state: 'done',
      completionIds: [...new Set([...item.completionIds, draft.commandId])].slice(-COMPLETIONS_KEPT),
      completedAt: isOpen(item) ? draft.now : item.completedAt,
      todayFlag: false,
    });
    if (isOpen(item)) alertAbout(draft, actor, item, 'done', followersOf(draft, item));

    return itemId;
  },
});

export const reopenItem = defineCommand({
  description:
    'Takes back the completions in `seenCompletionIds`, or all of them without it. The item is open once none remains.',
  input: {
    itemId: id,
    baseVersion,
    seenCompletionIds: z.array(id).max(COMPLETIONS_KEPT, 'Too many completion ids').nullish(),
    todayFlag: z.boolean().optional(),
  },
  returns: 'item',
  run(draft, actor, { itemId, seenCompletionIds, todayFlag }) {
    const item = changeableItem(draft, actor, itemId);
    if (item.state === 'open') return itemId;

    const seen = seenCompletionIds ?? item.completionIds;
    const unseen = item.completionIds.filter((completionId) => !seen.includes(completionId));
    const reopened = unseen.length === 0 ? ({ state: 'open', completedAt: null, todayFlag } as const) : {};

    return changeItem(draft, item, { completionIds: unseen, ...reopened }).id;
  },
});
