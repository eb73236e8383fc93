import { type Goal, isActive, timeGone } from '@teamgoals/domain';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTeam } from '@/data/team';
import { ProgressBar } from '@/ui/ProgressBar';
import { useGoalColor } from './goalColor';

type GoalBarProps = { goal: Goal; progress: number; label?: string; style?: StyleProp<ViewStyle> };

/** Progress in the goal's colour, with a mark at the share of its time that has gone. */
export function GoalBar({ goal, progress, label = goal.title, style }: GoalBarProps) {
  const { today } = useTeam();
  const color = useGoalColor(goal.id);

  return (
    <ProgressBar
      label={label}
      value={progress}
      timeGone={isActive(goal) ? timeGone(goal, today) : undefined}
      color={color}
      style={style}
    />
  );
}
