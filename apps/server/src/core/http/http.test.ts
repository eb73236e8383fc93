import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { printSchema } from 'graphql';
import { expect, test } from 'vitest';
import { readSettings } from '../../settings';
import { emptyDirectory } from '../../testing/dataDirectory';
import { serverForFile } from '../../testing/testServer';
import { schema } from '../graphql/schema';

const server = serverForFile(async (starting) => {
  const webDirectory = await emptyDirectory();
  await mkdir(join(webDirectory, '_expo'));
  await writeFile(join(webDirectory, 'index.html'), '<p>The app</p>');
  await writeFile(join(webDirectory, '_expo/app.js'), 'plain');
  await writeFile(join(webDirectory, '_expo/app.js.br'), brotliCompressSync('compressed ahead'));
  starting.options = { webDirectory };

  return { RATE_LIMIT_PER_MINUTE: '20' };
});

test('the committed schema is the one that is served', async () => {
  await expect(`${printSchema(schema)}\n`).toMatchFileSnapshot('../../../schema.graphql');
});

test("any screen's address gives the page, and bundles come compressed and cached", async () => {
  const page = await fetch(`${server.url}/t/some-team/today`, { headers: { accept: 'text/html' } });
  const bundle = await fetch(`${server.url}/_expo/app.js`, { headers: { 'accept-encoding': 'br' } });

  expect([page.status, await page.text(), page.headers.get('cache-control')]).toEqual([
    200,
    '<p>The app</p>',
    'no-cache',
  ]);
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self';");
  expect([await bundle.text(), bundle.headers.get('cache-control')]).toEqual([
    'compressed ahead',
    expect.stringContaining('immutable'),
  ]);
  expect((await fetch(`${server.url}/_expo/gone.js`)).status).toBe(404);
});

test.each([
  ['a syntax error', '{ me {', {}, /Syntax Error/],
  ['an unknown field', '{ me { passwordHash } }', {}, /Cannot query field "passwordHash"/],
  ['a missing variable', 'query ($id: ID!) { team(teamId: $id) { id } }', {}, /\$id/],
  [
    'a variable of the wrong type',
    'query ($n: Int) { teams(first: $n) { nodes { id } } }',
    { n: 'x' },
    /\$n/,
  ],
  [
    'too many aliases',
    `{ ${Array.from({ length: 31 }, (_, index) => `a${index}: me { id }`)} }`,
    {},
    /Aliases limit/,
  ],
  ['too many tokens', `{ me { ${'id '.repeat(6000)} } }`, {}, /tokens/],
])('%s is named as bad input, the first time and the second', async (_, query, variables, message) => {
  const person = await server.person();

  for (let round = 0; round < 3; round++) {
    await expect(person.graphql(query, variables)).rejects.toMatchObject({
      code: 'BAD_INPUT',
      message: expect.stringMatching(message),
    });
  }
});

test('a body that is too large or is not JSON is refused with a message', async () => {
  const large = await server.post('/graphql', { query: 'x'.repeat(300_000) });
  const broken = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: '{',
  });

  expect([large.status, large.body.errors[0].message]).toEqual([413, 'Request body is too large']);
  expect([broken.status, (await broken.json()).code]).toEqual([400, 'BAD_INPUT']);
});

test('the request limit is per user', async () => {
  const [busy, other] = [await server.person(), await server.person()];
  for (let count = 0; count < 20; count++) await busy.graphql('{ me { id } }');

  await expect(busy.graphql('{ me { id } }')).rejects.toMatchObject({ code: 'RATE_LIMITED', status: 429 });
  expect(await other.graphql('{ me { id } }')).toEqual({ me: { id: other.id } });
});

test('a wrong setting is named, without its value', () => {
  expect(() => readSettings({ PORT: 'eighty', SMTP_URL: 'secret@mail' })).toThrow(
    /^PORT must be a whole number from 0 to 65535\nSMTP_URL must look like smtps:\/\/user:password@host:465$/,
  );
  expect(readSettings({ DATABASE_URL: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 3000 });
});
