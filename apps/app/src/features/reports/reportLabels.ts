import { addDays, type Day, type Report, wallClock } from '@teamgoals/domain';
import { dayRangeLabel, longDayLabel } from '@/ui/dayLabels';

export const weekLabel = (weekStart: Day, today: Day): string =>
  dayRangeLabel(weekStart, addDays(weekStart, 6), today);

/** "Sunday 7 February 18:00 to Sunday 14 February 18:00, Berlin time" */
export function windowLabel({ windowStart, windowEnd, timezone }: Report, today: Day): string {
  const [from, to] = [windowStart, windowEnd].map((instant) => {
    const { day, time } = wallClock(instant, timezone);

    return `${longDayLabel(day, today)} ${time}`;
  });

  return `${from} to ${to}, ${timezone.split('/').at(-1)?.replaceAll('_', ' ')} time`;
}
