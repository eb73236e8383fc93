import type { Instant } from '@teamgoals/domain';

/**
 * Respells a time as Postgres writes it in UTC, in a row (`2027-03-12 09:30:00.5+00`) or in JSON
 * (`2027-03-12T09:30:00+00:00`). Going through `Date` took a seventh of the time of reading a list.
 */
export const instantOf = (text: string): Instant =>
  `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, text.indexOf('+')).padEnd(3, '0')}Z`;
