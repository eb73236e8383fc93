import { byLatestCompletion, byListOrder, isOpen } from '@teamgoals/domain';
import { rowFields } from '@teamgoals/sync';
import { useMemo } from 'react';
import { type PagedList, usePagedRows } from '@/data/usePagedRows';
import { PAGE_INFO } from '@/data/usePages';

const ITEMS = `query ($teamId: ID!, $assigneeId: ID, $goalId: ID, $open: Boolean, $after: String) {
  page: items(teamId: $teamId, assigneeId: $assigneeId, goalId: $goalId, open: $open, after: $after) {
    nodes { ${rowFields('item')} } ${PAGE_INFO}
  }
}`;

type Owner = 'assigneeId' | 'goalId';

export function usePagedItems(field: Owner, id: string, which: 'open' | 'done', enabled = true) {
  const list = useMemo((): PagedList<'item'> => {
    const open = which === 'open';

    return {
      entity: 'item',
      query: ITEMS,
      variables: { [field]: id, open },
      matches: (item) => item[field] === id && isOpen(item) === open,
      compare: open ? byListOrder : byLatestCompletion,
    };
  }, [field, id, which]);

  return usePagedRows(list, enabled);
}

/** The items of a person or a goal. The done ones follow once the open ones have all come. */
export function useOpenThenDone(field: Owner, id: string) {
  const open = usePagedItems(field, id, 'open');
  const hasAllOpen = open.paging.isComplete || !!open.paging.error;
  const done = usePagedItems(field, id, 'done', hasAllOpen);

  return { open: open.rows, done: done.rows, paging: open.paging.isComplete ? done.paging : open.paging };
}
