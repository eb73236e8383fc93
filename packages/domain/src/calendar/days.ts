/** A calendar day as `YYYY-MM-DD`. It is never an instant, so no time zone can shift it. */
export type Day = string;

/** A moment as an ISO string in UTC with milliseconds, so that text order is time order. */
export type Instant = string;

export const DAY_IN_MILLISECONDS = 86_400_000;

export const addDays = (day: Day, count: number): Day =>
  new Date(Date.parse(day) + count * DAY_IN_MILLISECONDS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_IN_MILLISECONDS;

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const startOfWeek = (day: Day, weekStartDay: number): Day =>
  addDays(day, -((weekdayOf(day) - weekStartDay + 7) % 7));

export function endOfQuarter(day: Day): Day {
  const date = new Date(day);
  const firstMonthOfNextQuarter = date.getUTCMonth() - (date.getUTCMonth() % 3) + 3;

  return new Date(Date.UTC(date.getUTCFullYear(), firstMonthOfNextQuarter, 0)).toISOString().slice(0, 10);
}
