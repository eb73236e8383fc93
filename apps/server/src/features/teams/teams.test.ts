import { randomUUID } from 'node:crypto';
import { afterEach, expect, test } from 'vitest';
import { serverForFile } from '../../testing/testServer';

const server = serverForFile();

afterEach(() => server.setTime(undefined));

const countsOf = (person) =>
  person.read('member', `id: "${person.id}"`, 'openCount overdueCount doneThisWeekCount');

test('the creator owns the team, and joining twice in any spelling changes nothing', async () => {
  const [owner, member] = [await server.person('Olga'), await server.person('Max')];
  const { inviteCode } = await owner.createTeam();

  await member.mutate('joinTeam', { code: ` ${inviteCode.toLowerCase()} ` });
  for (const person of [member, owner]) await person.mutate('joinTeam', { code: inviteCode });

  expect(await owner.list('members', '', 'displayName role version')).toEqual([
    { displayName: 'Olga', role: 'owner', version: 1 },
    { displayName: 'Max', role: 'member', version: 1 },
  ]);
});

test('creating a team again with the same command id gives the same team', async () => {
  const owner = await server.person();
  const input = { commandId: randomUUID() };

  const [first, second] = await Promise.all([owner.createTeam(input), owner.createTeam(input)]);

  expect(second).toEqual(first);
});

test.each([
  [{ name: 'x'.repeat(61) }, 'Team name can have at most 60 characters'],
  [{ timezone: 'Mars/Olympus' }, 'Give a time zone such as Europe/Berlin'],
  [{ weekStartDay: 7 }, 'Weekdays run from 0 to 6'],
])('a team with %j is refused', async (input, message) => {
  await expect((await server.person()).createTeam(input)).rejects.toMatchObject({
    code: 'BAD_INPUT',
    message,
  });
});

test('guesses at invite codes are limited', async () => {
  const { inviteCode } = await (await server.person()).createTeam();
  const guesser = await server.person();

  for (let guess = 0; guess < 10; guess++) {
    await expect(guesser.mutate('joinTeam', { code: `00000${guess}` })).rejects.toMatchObject({
      code: 'NOT_FOUND',
    });
  }
  await expect(guesser.mutate('joinTeam', { code: inviteCode })).rejects.toMatchObject({
    code: 'RATE_LIMITED',
  });
});

test('a removal replaces the invite code', async () => {
  const { owner, member } = await server.teamOfTwo();
  const { inviteCode } = await owner.read('team', '', 'inviteCode');

  await owner.do('removeMember', { userId: member.id });

  await expect(member.mutate('joinTeam', { code: inviteCode })).rejects.toMatchObject({ code: 'NOT_FOUND' });
});

test('with a week that starts on Saturday, Friday belongs to last week', async () => {
  server.setTime('2027-03-12T22:30:00Z');
  const { member } = await server.teamOfTwo({ weekStartDay: 6 });

  for (const time of ['2027-03-12T22:30:00Z', '2027-03-12T23:30:00Z']) {
    server.setTime(time);
    await member.do('completeItem', { itemId: (await member.do('addItem', { title: time })).id });
  }

  expect(await countsOf(member)).toEqual({ openCount: 0, overdueCount: 0, doneThisWeekCount: 1 });
});

test("counts reach past the first page, and go by the team's day", async () => {
  server.setTime('2027-03-10T18:00:00Z');
  const { member } = await server.teamOfTwo({ timezone: 'Asia/Bangkok' });

  await Promise.all(
    Array.from({ length: 50 }, () => member.do('addItem', { title: 'Today', dueDate: '2027-03-11' })),
  );
  await member.do('addItem', { title: 'Late', dueDate: '2027-03-10' });

  expect(await countsOf(member)).toEqual({ openCount: 51, overdueCount: 1, doneThisWeekCount: 0 });
});

test("a goal gives its progress, its items and the caller's share", async () => {
  const { owner, member } = await server.teamOfTwo();
  const { id: goalId } = await owner.do('addGoal', { title: 'Grow' });
  const goalFor = (person) =>
    person.read('goal', `id: "${goalId}"`, 'progress itemCount doneCount myItemCount myDoneCount');
  await owner.do('addItem', { title: 'Open', goalId });
  await member.do('completeItem', { itemId: (await member.do('addItem', { title: 'Done', goalId })).id });
  expect(await goalFor(member)).toEqual({
    progress: 50,
    itemCount: 2,
    doneCount: 1,
    myItemCount: 1,
    myDoneCount: 1,
  });

  await owner.do('addObjective', { goalId, title: 'Customers', targetValue: 10, currentValue: 5 });
  await owner.do('addObjective', { goalId, title: 'Regions', targetValue: 4, currentValue: 4 });
  expect(await goalFor(owner)).toMatchObject({ progress: 75, myDoneCount: 0 });
});

test('only its own user marks an alert as read, and hears of it', async () => {
  const { owner, member } = await server.teamOfTwo();
  const unreadCount = async () => (await member.graphql('{ me { unreadAlertCount } }')).me.unreadAlertCount;
  await owner.do('addItem', { title: 'Plan', assigneeId: member.id });
  const alertIds = (await member.list('alerts', '', 'id')).map(({ id }) => id);
  const heard = member.subscribe('subscription { inboxChanged }');
  await expect.poll(() => heard.events).toHaveLength(1);

  await owner.do('readAlerts', { alertIds });
  expect(await unreadCount()).toBe(1);

  await member.do('readAlerts', { alertIds });
  expect(await unreadCount()).toBe(0);
  await expect.poll(() => heard.events).toHaveLength(2);
});
