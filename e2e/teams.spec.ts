import { teamOfTwo } from './support/apiUser';
import { expect, test } from './support/test';

async function memberOfTwoTeams(server) {
  const { owner, member } = await teamOfTwo(server);
  const sales = await owner.do('createTeam', { teamId: undefined, name: 'Sales' }, 'id inviteCode');
  await member.do('joinTeam', { teamId: undefined, code: sales.inviteCode });
  await member.do('addItem', { title: 'For Ops', todayFlag: true });
  await owner.do('addItem', { teamId: sales.id, title: 'For Sales', assigneeId: member.id, todayFlag: true });

  return member;
}

test('each team has its own lists, and the app reopens on the last one', async ({ device, server }) => {
  const max = await (await device()).enter(await memberOfTwoTeams(server));
  await expect.poll(() => max.titles()).toEqual(['For Ops']);

  await max.press('Ops, switch team');
  await max.press('Sales');
  await expect.poll(() => max.titles()).toEqual(['For Sales']);

  await max.page.goto('/');
  await expect.poll(() => max.titles()).toEqual(['For Sales']);
});

test('an alert opens its item in the team that it came from, and Back returns', async ({
  device,
  server,
}) => {
  const max = await (await device()).enter(await memberOfTwoTeams(server));
  await max.go('Inbox');

  await max.press(/^For Sales/);
  await expect(max.byRole('textbox', 'Title')).toHaveValue('For Sales');

  await max.press(max.byRole('link', 'Back'));
  await expect(max.text('Nothing unread')).toBeVisible();
  await max.go('Today');
  await expect.poll(() => max.titles()).toEqual(['For Ops']);
});

test('Back from the team picker returns to the team', async ({ device, server }) => {
  const max = await (await device()).enter(await memberOfTwoTeams(server));

  await max.press('Ops, switch team');
  await max.press(max.byRole('link', 'Back'));

  await expect.poll(() => max.titles()).toEqual(['For Ops']);
});
