import { byCreation, type Goal } from '@teamgoals/domain';
import { useSyncValue, useTeam } from '@/data/team';
import { ColorDot } from '@/ui/ColorDot';
import { useTheme } from '@/ui/theme';

const ranksByList = new WeakMap<readonly Goal[], Map<string, number>>();

function rankOf(goals: readonly Goal[], goalId: string): number | undefined {
  const ranks =
    ranksByList.get(goals) ?? new Map([...goals].sort(byCreation).map(({ id }, rank) => [id, rank]));
  ranksByList.set(goals, ranks);

  return ranks.get(goalId);
}

/** Goals take the palette's colours in turn, so that those set together never share one. */
export function useGoalColor(goalId: string): string {
  const { sync } = useTeam();
  const { colors } = useTheme();
  const rank = useSyncValue(sync, () => rankOf(sync.state.replica.all('goal'), goalId));

  return (rank !== undefined && colors.goals[rank % colors.goals.length]) || colors.outline;
}

export const GoalDot = ({ id }: { id: string }) => <ColorDot color={useGoalColor(id)} />;
