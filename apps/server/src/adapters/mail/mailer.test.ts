import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, test } from 'vitest';
import { serverForFile } from '../../testing/testServer';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error('No')),
  async onData(stream, { envelope }, done) {
    received.push({
      from: envelope.mailFrom.address,
      to: envelope.rcptTo.map(({ address }) => address),
      message: await text(stream),
    });
    done();
  },
});

const server = serverForFile(async () => {
  await new Promise((resolve) => smtp.listen(0, '127.0.0.1', resolve));

  return {
    SMTP_URL: `smtp://goals:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    PUBLIC_URL: 'https://goals.example.com',
  };
});

test('codes go by SMTP and stay out of the log, and a relay that is down gets a clear message', async () => {
  const input = { email: 'dana@example.com', password: 'plum orchard lantern', displayName: 'Dana' };

  const { challengeId } = (await server.post('/auth/signup', input)).body;

  expect(received).toMatchObject([{ from: 'no-reply@goals.example.com', to: ['dana@example.com'] }]);
  const code = received[0].message.match(/^Subject: Use code (\d{6})/m)[1];
  expect((await server.post('/auth/confirm', { challengeId, code })).status).toBe(200);
  expect(server.codeFor(input.email)).toBeUndefined();

  await new Promise((resolve) => smtp.close(resolve));
  expect(await server.post('/auth/login', { email: input.email })).toMatchObject({
    status: 503,
    body: { message: expect.stringContaining("The code couldn't be sent") },
  });
});
