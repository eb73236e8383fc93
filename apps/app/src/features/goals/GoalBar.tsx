import { type Goal, isActive, timeGone } from '@teamgoals/domain';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTeam } from '@/data/team';
import { ProgressBar } from '@/ui/ProgressBar';
import { goalColor, useTheme } from '@/ui/theme';

type GoalBarProps = { goal: Goal; progress: number; label?: string; style?: StyleProp<ViewStyle> };

/** Progress in the goal's colour, with a mark at the share of its time that has gone. */
export function GoalBar({ goal, progress, label = goal.title, style }: GoalBarProps) {
  const { today } = useTeam();
  const theme = useTheme();

  return (
    <ProgressBar
      label={label}
      value={progress}
      timeGone={isActive(goal) ? timeGone(goal, today) : undefined}
      color={goalColor(theme, goal.id)}
      style={style}
    />
  );
}
