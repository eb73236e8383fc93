import { type Day, daysBetween, type Goal } from '@teamgoals/domain';
import { plural } from '@/ui/plural';
import type { Tone } from '@/ui/theme';

/** Where a goal stands in its life. */
export function stageOf(goal: Goal, today: Day): { label: string; tone: Tone } {
  if (goal.state === 'achieved') return { label: 'Achieved', tone: 'good' };
  if (goal.state === 'archived') return { label: 'Archived', tone: 'muted' };
  if (today < goal.startDate)
    return { label: `Starts in ${plural(daysBetween(today, goal.startDate), 'day')}`, tone: 'muted' };
  if (today > goal.endDate) return { label: 'Past its end', tone: 'warning' };

  return {
    label: today === goal.endDate ? 'Last day' : `${plural(daysBetween(today, goal.endDate), 'day')} left`,
    tone: 'muted',
  };
}
