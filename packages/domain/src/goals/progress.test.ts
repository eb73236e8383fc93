import { expect, test } from 'vitest';
import { goalProgress, objectiveProgress, readNumber, timeGone, wholePercent } from '../index';

const measure = (startValue, targetValue, currentValue) => ({ startValue, targetValue, currentValue });
const active = { frozenProgress: null };

test.each([
  [200, 0, 100, 50],
  [200, 0, 250, 0],
  [200, 0, -5, 100],
  [1000, 500, 900, 20],
  [1000, 500, 800, 40],
  [-10, 10, 0, 50],
  [5, 5, 5, 100],
  [5, 5, 4, 0],
])('from %d to %d, %d is %d%%', (start, target, current, percent) => {
  expect(objectiveProgress(measure(start, target, current))).toBe(percent);
});

test('a goal is the mean of its objectives, else the share of its items, else 0', () => {
  const items = { itemCount: 4, doneCount: 1 };

  expect(goalProgress(active, [measure(0, 10, 5), measure(0, 4, 4)], items)).toBe(75);
  expect(goalProgress(active, [], items)).toBe(25);
  expect(goalProgress(active, [], { itemCount: 0, doneCount: 0 })).toBe(0);
});

test.each([
  [1, 3, 33],
  [29, 100, 29],
  [999, 1000, 99],
  [1000, 1000, 100],
])('%d of %d shows as %d%%', (doneCount, itemCount, percent) => {
  expect(wholePercent(goalProgress(active, [], { itemCount, doneCount }))).toBe(percent);
});

test('time gone counts whole days, and stays between 0 and 100', () => {
  const goal = { startDate: '2027-03-01', endDate: '2027-03-10' };

  expect(['2027-02-01', '2027-03-05', '2027-03-10', '2027-04-01'].map((day) => timeGone(goal, day))).toEqual([
    0, 50, 100, 100,
  ]);
});

test.each([
  ['5,5', ',', 5.5],
  ['5,5', '.', 5.5],
  ['5.5', ',', 5.5],
  ['1,500', '.', 1500],
  ['1,500', ',', 1.5],
  ['1.500', ',', 1500],
  ['0,125', '.', 0.125],
  ['1.234.567,8', '.', 1234567.8],
  [' 12 000 ', '.', 12000],
  ['−3', '.', -3],
  ['１２', '.', 12],
  ['', '.', Number.NaN],
  ['-', '.', Number.NaN],
  ['1,2,3', '.', Number.NaN],
  ['Infinity', '.', Number.NaN],
  ['0x10', '.', Number.NaN],
])('"%s", where the decimal mark is "%s", reads as %d', (typed, mark, value) => {
  expect(readNumber(typed, mark)).toBe(value);
});
