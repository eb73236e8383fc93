import { queryOptions, useQuery } from '@tanstack/react-query';
import { byPosition, type Goal, goalProgress } from '@teamgoals/domain';
import type { TeamSync } from '@teamgoals/sync';
import { teamKey } from '@/data/refreshing';
import { useRows, useTeam } from '@/data/team';
import { PAGE_INFO, type Page } from '@/data/usePages';

export type GoalTotals = { itemCount: number; doneCount: number; myItemCount: number; myDoneCount: number };

const TOTALS = `query ($teamId: ID!, $after: String) {
  page: goals(teamId: $teamId, first: 200, after: $after) { nodes { id itemCount doneCount myItemCount myDoneCount } ${PAGE_INFO} }
}`;

export const goalTotalsQuery = (sync: TeamSync) =>
  queryOptions({
    queryKey: teamKey(sync, 'goalTotals'),
    meta: { dependsOn: ['item', 'goal'] },
    // One answer serves every goal on the screen, and changes refresh it.
    staleTime: 5000,
    async queryFn() {
      const byGoal: Record<string, GoalTotals> = {};
      let page: Page<GoalTotals & { id: string }> | undefined;

      do {
        ({ page } = await sync.read<{ page: NonNullable<typeof page> }>(TOTALS, {
          after: page?.pageInfo.endCursor,
        }));
        for (const { id, ...each } of page.nodes) byGoal[id] = each;
      } while (page.pageInfo.hasNextPage);

      return byGoal;
    },
  });

const noItems = { itemCount: 0, doneCount: 0 };

/** Objectives are all on the device. Items are not, so their totals come from the server. */
export function useGoalProgress(goal: Goal) {
  const { sync } = useTeam();
  const objectives = useRows('objective')
    .filter((objective) => objective.goalId === goal.id)
    .sort(byPosition);

  const { data: totals } = useQuery({ ...goalTotalsQuery(sync), select: (byGoal) => byGoal[goal.id] });

  return { objectives, totals, progress: goalProgress(goal, objectives, totals ?? noItems) };
}

/** "4 of 9 items done · you did 2" */
export function totalsLabel(totals: GoalTotals | undefined, isUpdating: boolean): string {
  if (!totals) return 'Counting items…';

  const { itemCount, doneCount, myDoneCount } = totals;
  const counts =
    itemCount === 0
      ? 'No items yet'
      : `${doneCount} of ${itemCount} ${itemCount === 1 ? 'item' : 'items'} done · you did ${myDoneCount}`;

  return isUpdating ? `${counts} · updating` : counts;
}
