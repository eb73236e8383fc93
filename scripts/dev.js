import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { endWithParent } from './endWithParent.js';
import { expoEnvironment } from './expoEnvironment.js';
import { installDependencies } from './installDependencies.js';
import { appDirectory, serverProgram } from './paths.js';
import { exitWithMessage } from './progress.js';
import { toolFile } from './runProgram.js';

const serverPort = process.env.PORT ?? '3000';
const metroPort = process.env.RCT_METRO_PORT ?? '8081';

// Both on localhost, so that the browser counts the sign-in cookie as same-site.
const serverUrl = `http://localhost:${serverPort}`;
const appOrigin = `http://localhost:${metroPort}`;

endWithParent();
await installDependencies().catch(exitWithMessage);
const { watchServer } = await import('./buildServer.js');

/** @type {import('node:child_process').ChildProcess | undefined} */
let server;
let quitting = false;

const watcher = await watchServer(restartServer);
const metro = spawn(
  process.execPath,
  [toolFile('expo', appDirectory), 'start', '--web', '--port', metroPort],
  {
    cwd: appDirectory,
    stdio: 'inherit',
    env: { ...expoEnvironment, EXPO_PUBLIC_SERVER_URL: serverUrl },
  },
);

// In a terminal Metro reads the keyboard, so Ctrl-C may show only as its exit.
await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(metro, 'exit')]);
process.exitCode = metro.exitCode ?? 0;
await quit();

async function restartServer() {
  // The old server must let go of the port and the database first.
  await stop(server);
  if (quitting) return;

  server = spawn(process.execPath, [serverProgram, 'serve', ...process.argv.slice(2)], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, PORT: serverPort, APP_ORIGIN: appOrigin },
  });
}

async function quit() {
  quitting = true;

  // npm passes on the signal that the terminal has already sent.
  process.on('SIGINT', () => {});
  await Promise.all([stop(server), stop(metro)]);

  // Not awaited, because Ctrl-C may have ended esbuild's process already.
  watcher.stop().catch(() => {});
}

/** @param {import('node:child_process').ChildProcess | undefined} child */
async function stop(child) {
  if (child?.kill()) await once(child, 'exit');
}
