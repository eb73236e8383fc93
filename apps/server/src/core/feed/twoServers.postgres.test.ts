import { expect, onTestFinished, test } from 'vitest';
import { testDatabase } from '../../testing/testDatabase';
import { TestServer } from '../../testing/testServer';

test('two servers start together on one database, and each hears of writes and removals on the other', async () => {
  const database = await testDatabase();
  const servers = await Promise.all([new TestServer().start(database), new TestServer().start(database)]);
  onTestFinished(() => Promise.all(servers.map((server) => server.stop())));
  const { owner, member, teamId } = await servers[0].teamOfTwo();
  const feed = member.subscribe(
    `subscription { teamFeed(teamId: "${teamId}") { rows { items { title } } } }`,
    { server: servers[1] },
  );
  const inbox = member.subscribe('subscription { inboxChanged }', { server: servers[1] });
  await expect.poll(() => [feed.events, inbox.events.length > 0]).toEqual([[[]], true]);
  const inboxEvents = inbox.events.length;

  await owner.do('addItem', { title: 'Plan', assigneeId: member.id });
  await expect.poll(() => feed.events.flat()).toEqual([{ rows: { items: [{ title: 'Plan' }] } }]);
  await expect.poll(() => inbox.events.length).toBeGreaterThan(inboxEvents);

  await owner.do('removeMember', { userId: member.id });
  await expect.poll(() => feed.errors).toMatchObject([{ extensions: { code: 'NOT_A_MEMBER' } }]);
});
