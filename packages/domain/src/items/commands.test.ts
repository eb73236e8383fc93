import { expect, test } from 'vitest';
import { releaseMember } from '../index';
import { testTeam } from '../testing/testTeam';

test('only the assignee, the creator and managers change an item', () => {
  const { owner, manager, member, other } = testTeam();
  const itemId = owner.do('addItem', { title: 'Plan', assigneeId: member.id });

  for (const person of [owner, manager, member])
    expect(person.do('updateItem', { itemId, title: person.id })).toBe(itemId);
  for (const name of ['updateItem', 'startItem', 'completeItem', 'reopenItem']) {
    expect(() => other.do(name, { itemId })).toThrow("You can't change this item");
  }
  expect(() => owner.do('moveItem', { itemId, sortKey: 'a0' })).toThrow("You can't change this item");
});

test('only the creator deletes, and managers once the creator has left', () => {
  const { team, manager, member, other } = testTeam();
  const itemId = other.do('addItem', { title: 'Plan', assigneeId: member.id });

  expect(() => manager.do('deleteItem', { itemId })).toThrow('Only the person who created');
  team.apply((draft) => releaseMember(draft, other.id));
  expect(() => member.do('deleteItem', { itemId })).toThrow('Only the person who created');
  manager.do('deleteItem', { itemId });

  expect(team.all('item')).toEqual([]);
});

test('done wins against whoever had not seen it, and gives way to whoever had', () => {
  const { team, owner, member } = testTeam();
  const itemId = member.do('addItem', { title: 'Plan' });
  const item = () => team.get('item', itemId);

  member.do('completeItem', { itemId });
  const seenByMember = item().completionIds;
  owner.do('completeItem', { itemId });
  member.do('reopenItem', { itemId, seenCompletionIds: seenByMember });
  member.do('startItem', { itemId });
  expect(item()).toMatchObject({ state: 'done', completedAt: team.now });

  member.do('reopenItem', { itemId, seenCompletionIds: item().completionIds });
  expect(item()).toMatchObject({ state: 'open', completedAt: null, completionIds: [] });
});

test('a second completion keeps the first time and tells nobody again', () => {
  const { team, owner, member } = testTeam();
  const itemId = owner.do('addItem', { title: 'Plan', assigneeId: member.id, todayFlag: true });
  const firstTime = team.now;

  member.do('completeItem', { itemId });
  team.now = '2027-03-09T09:00:00.000Z';
  member.do('completeItem', { itemId });

  expect(team.get('item', itemId)).toMatchObject({ completedAt: firstTime, todayFlag: false });
  expect(team.events.filter((event) => event.kind === 'done').map((event) => event.userIds)).toEqual([
    [owner.id],
  ]);
});

test('an edit of an older version is applied, and reported as overtaken', () => {
  const { team, owner, member } = testTeam();
  const itemId = member.do('addItem', { title: 'Plan' });

  expect(owner.run('updateItem', { itemId, baseVersion: 1, dueDate: '2027-03-12' }).overtaken).toBe(false);
  expect(member.run('updateItem', { itemId, baseVersion: 1, title: 'Mine' }).overtaken).toBe(true);
  expect(team.get('item', itemId)).toMatchObject({ title: 'Mine', dueDate: '2027-03-12', version: 3 });
});

test('an item for a goal that was deleted meanwhile is unaligned', () => {
  const { team, owner, member } = testTeam();
  const goalId = owner.do('addGoal', { title: 'Launch' });
  owner.do('deleteGoal', { goalId });

  expect(team.get('item', member.do('addItem', { title: 'Plan', goalId })).goalId).toBeNull();
});

test('ticking every row of the checklist leaves the item open', () => {
  const { team, member } = testTeam();
  const itemId = member.do('addItem', { title: 'Pack' });
  const entryId = member.do('addChecklistEntry', { itemId, text: 'Tent' });

  member.do('updateChecklistEntry', { entryId, checked: true });
  member.do('updateChecklistEntry', { entryId, checked: true });

  expect(team.get('item', itemId)).toMatchObject({ state: 'open', checklistDone: 1, checklistTotal: 1 });
});

test("a leaver's open work goes to the owner for review, and finished work stays theirs", () => {
  const { team, owner, member } = testTeam();
  const goalId = owner.do('addGoal', { title: 'Launch', ownerId: member.id });
  const openId = member.do('addItem', { title: 'Open' });
  const doneId = member.do('completeItem', { itemId: member.do('addItem', { title: 'Done' }) });

  team.apply((draft) => releaseMember(draft, member.id));

  expect(team.get('item', openId)).toMatchObject({ assigneeId: owner.id, needsReview: true });
  expect(team.get('item', doneId)).toMatchObject({ assigneeId: member.id, needsReview: false });
  expect(team.get('goal', goalId)).toMatchObject({ ownerId: owner.id, needsReview: true });
  expect(() => team.apply((draft) => releaseMember(draft, owner.id))).toThrow(
    'Transfer the ownership of Ops first',
  );
});
