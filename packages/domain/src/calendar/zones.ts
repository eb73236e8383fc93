import { TZDate } from '@date-fns/tz/date';
import type { Day, Instant } from './days';

// Building a formatter costs about fifty times as much as using one.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  formatters.set(key, formatter);

  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

/** What a calendar and a clock on the wall show in that zone. */
export function wallClock(instant: Instant, timezone: string): { day: Day; time: string } {
  const parts = formatterFor(timezone).formatToParts(new Date(instant));
  const { year, month, day, hour, minute } = Object.fromEntries(parts.map((part) => [part.type, part.value]));

  return { day: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const dayOf = (instant: Instant, timezone: string): Day => wallClock(instant, timezone).day;

/** For the server: it needs zone offsets from Intl, which Hermes does not give. */
export function instantAt(day: Day, hour: number, timezone: string): Instant {
  const date = new Date(day);
  const zoned = new TZDate(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hour, timezone);

  return new Date(zoned.getTime()).toISOString();
}
