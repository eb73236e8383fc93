import fc from 'fast-check';
import { expect, test } from 'vitest';
import { byListOrder, isSortKey, placeAt, sortKeyAfter, sortKeyAt } from './order';

const add = (list, id) => [...list, { id, sortKey: sortKeyAfter(list) }];

function drop(list, id, index) {
  const others = list.filter((row) => row.id !== id);
  const moves = placeAt(others, index, id);

  return [...others.filter((row) => !moves.some((move) => move.id === row.id)), ...moves].sort(byListOrder);
}

const idsOf = (list) => list.map((row) => row.id);

test('the order stays as it was left, after a drag, a new item and 200 drops into one gap', () => {
  let list = add(drop(['A', 'B', 'C'].reduce(add, []), 'C', 0), 'D').sort(byListOrder);
  expect(idsOf(list)).toEqual(['C', 'A', 'B', 'D']);

  const dropped = Array.from({ length: 200 }, (_, index) => `drop ${index}`);
  for (const id of dropped) list = drop(list, id, 1);

  expect(idsOf(list)).toEqual(['C', ...dropped.reverse(), 'A', 'B', 'D']);
  expect(list.every((row) => isSortKey(row.sortKey))).toBe(true);
});

test('a drop lands where it was aimed, also among equal keys', () => {
  const keys = fc.array(fc.constantFrom('a0', 'a1', 'a1V', 'a2', sortKeyAt('2027-01-01T00:00:00.000Z')), {
    maxLength: 8,
  });

  fc.assert(
    fc.property(keys, fc.nat(), (sortKeys, aim) => {
      const list = sortKeys.map((sortKey, index) => ({ id: `row ${index}`, sortKey })).sort(byListOrder);
      const index = aim % (list.length + 1);

      expect(idsOf(drop(list, 'dropped', index))).toEqual([
        ...idsOf(list).slice(0, index),
        'dropped',
        ...idsOf(list).slice(index),
      ]);
    }),
    { seed: 1 },
  );
});

test('a later time gives a later key, and a valid one', () => {
  const instant = fc
    .date({ min: new Date(0), max: new Date('2199-01-01'), noInvalidDate: true })
    .map((date) => date.toISOString());

  fc.assert(
    fc.property(instant, instant, (a, b) => isSortKey(sortKeyAt(a)) && a < b === sortKeyAt(a) < sortKeyAt(b)),
    { seed: 1 },
  );
});
