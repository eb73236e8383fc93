import { expect, test } from 'vitest';
import { testTeam } from '../testing/testTeam';

function teamWithObjective() {
  const people = testTeam();
  const goalId = people.owner.do('addGoal', { title: 'Launch' });
  const objectiveId = people.owner.do('addObjective', {
    goalId,
    title: 'Users',
    targetValue: 10,
    ownerId: people.member.id,
  });

  return {
    ...people,
    goalId,
    objectiveId,
    value: () => people.team.get('objective', objectiveId).currentValue,
  };
}

test("an objective's owner changes its value and nothing else", () => {
  const { member, other, goalId, objectiveId, value } = teamWithObjective();

  member.do('checkIn', { objectiveId, value: 4 });

  expect(value()).toBe(4);
  expect(() => other.do('checkIn', { objectiveId, value: 5 })).toThrow(
    "Only managers and the objective's owner",
  );
  expect(() => member.do('updateObjective', { objectiveId, targetValue: 4 })).toThrow('Only managers');
  expect(() => member.do('updateGoal', { goalId, title: 'Mine' })).toThrow('Only managers');
  expect(() => member.do('checkIn', { objectiveId, value: Number.POSITIVE_INFINITY })).toThrow(
    'Value must be a number',
  );
});

test('an older check-in that arrives late joins the history and leaves the value', () => {
  const { team, owner, member, objectiveId, value } = teamWithObjective();

  owner.do('checkIn', { objectiveId, value: 7 });
  member.do('checkIn', { objectiveId, value: 3, baseVersion: 1, madeAt: '2027-03-08T08:00:00Z' });

  expect(value()).toBe(7);
  expect(team.all('checkIn').map((checkIn) => checkIn.value)).toEqual([7, 3]);
});

test('a wrong device clock neither loses a check-in nor blocks later ones', () => {
  const { owner, member, objectiveId, value } = teamWithObjective();

  owner.do('checkIn', { objectiveId, value: 1, madeAt: '2099-01-01T00:00:00Z' });
  member.do('checkIn', { objectiveId, value: 2, baseVersion: 2, madeAt: '2001-01-01T00:00:00Z' });
  expect(value()).toBe(2);

  owner.do('checkIn', { objectiveId, value: 3 });
  expect(value()).toBe(3);
});

test('achieving a goal freezes its progress until it is active again', () => {
  const { team, owner, goalId, objectiveId } = teamWithObjective();
  const frozen = () => team.get('goal', goalId).frozenProgress;
  owner.do('checkIn', { objectiveId, value: 8 });

  owner.do('updateGoal', { goalId, state: 'achieved' });
  owner.do('checkIn', { objectiveId, value: 1 });
  owner.do('updateGoal', { goalId, state: 'archived' });
  expect(frozen()).toBe(80);

  owner.do('updateGoal', { goalId, state: 'active' });
  expect(frozen()).toBeNull();
});

test('a goal cannot end before it starts, also by a change to one date', () => {
  const { owner, goalId } = teamWithObjective();

  expect(() => owner.do('addGoal', { title: 'x', startDate: '2027-03-02', endDate: '2027-03-01' })).toThrow(
    "can't be before",
  );
  expect(() => owner.do('updateGoal', { goalId, startDate: '2028-01-01' })).toThrow("can't be before");
});

test('deleting a goal unlinks its items and takes its objectives', () => {
  const { team, owner, member, goalId, objectiveId } = teamWithObjective();
  const itemId = member.do('addItem', { title: 'Plan', goalId });
  member.do('checkIn', { objectiveId, value: 4 });

  owner.do('deleteGoal', { goalId });

  expect(team.get('item', itemId).goalId).toBeNull();
  expect([...team.all('goal'), ...team.all('objective'), ...team.all('checkIn')]).toEqual([]);
});
