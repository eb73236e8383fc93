import { afterEach, expect, test, vi } from 'vitest';
import {
  addDays,
  dayOf,
  endOfQuarter,
  instantAt,
  isOverdue,
  planToday,
  startOfWeek,
  weekdayOf,
} from '../index';
import { testTeam } from '../testing/testTeam';

afterEach(() => vi.unstubAllEnvs());

test.each(['America/Los_Angeles', 'Pacific/Kiritimati', 'UTC'])(
  'days are the same on a device in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);

    expect(weekdayOf('2027-03-12')).toBe(5);
    expect(addDays('2027-03-13', 2)).toBe('2027-03-15');
    expect(startOfWeek('2027-03-12', 6)).toBe('2027-03-06');
    expect(startOfWeek('2027-03-13', 6)).toBe('2027-03-13');
    expect(endOfQuarter('2027-10-01')).toBe('2027-12-31');
    expect(instantAt('2027-03-14', 18, 'Europe/Berlin')).toBe('2027-03-14T17:00:00.000Z');
  },
);

test('in Bangkok at 18:00 UTC on 10 March, the 10th is overdue and the 11th is today', () => {
  const { team, member } = testTeam({ timezone: 'Asia/Bangkok' });
  for (const dueDate of ['2027-03-10', '2027-03-11', '2027-03-12'])
    member.do('addItem', { title: dueDate, dueDate });

  const today = dayOf('2027-03-10T18:00:00.000Z', 'Asia/Bangkok');
  const plan = planToday(team.all('item'), today, 'Asia/Bangkok');

  expect(plan.overdue.map((item) => item.title)).toEqual(['2027-03-10']);
  expect(plan.today.map((item) => item.title)).toEqual(['2027-03-11']);
  expect(isOverdue({ state: 'done', dueDate: '2027-03-01' }, today)).toBe(false);
});

test("a completed item stays on Today until the team's midnight", () => {
  const { team, member } = testTeam({ now: '2027-03-10T16:59:00.000Z' });
  member.do('completeItem', { itemId: member.do('addItem', { title: 'Late finish', todayFlag: true }) });

  expect(planToday(team.all('item'), '2027-03-10', 'Asia/Bangkok').done).toHaveLength(1);
  expect(planToday(team.all('item'), '2027-03-11', 'Asia/Bangkok')).toEqual({
    overdue: [],
    today: [],
    done: [],
  });
});
