import type { Item } from '@teamgoals/domain';
import { useMemo } from 'react';
import { useRows, useTeam } from '@/data/team';

/** All of my open items are on the device, with those that I finished lately. */
export function useMyItems(): Item[] {
  const myId = useTeam().me.id;
  const items = useRows('item');

  return useMemo(() => items.filter((item) => item.assigneeId === myId), [items, myId]);
}
