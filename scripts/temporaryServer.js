import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { closeSync, openSync } from 'node:fs';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { serverProgram } from './paths.js';

/**
 * The built server on a free port, by default with an embedded database of its own. Its log holds the
 * sign-in codes.
 * @param {{ settings?: Record<string, string>, command?: string[] }} options `command` is what Node runs.
 */
export async function startTemporaryServer({ settings = {}, command = [serverProgram, 'serve'] } = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'teamgoals-server-'));
  const logFile = join(directory, 'log');
  const log = openSync(logFile, 'w');
  const server = spawn(process.execPath, command, {
    env: {
      PATH: process.env.PATH,
      TZ: process.env.TZ,
      PORT: '0',
      DATA_DIR: directory,
      RATE_LIMIT_PER_MINUTE: '100000000',
      ...settings,
    },
    stdio: ['ignore', log, log],
  });
  const exited = once(server, 'exit');
  closeSync(log);

  async function stop() {
    server.kill();
    await exited;
    await rm(directory, { recursive: true, force: true });
  }

  while (server.exitCode === null && server.signalCode === null) {
    const url = (await readFile(logFile, 'utf8')).match(/running at (\S+)/)?.[1];
    if (url) return { url, logFile, pid: server.pid, stop };

    await pause(100);
  }

  throw new Error(`The server did not start:\n${await readFile(logFile, 'utf8')}`);
}
