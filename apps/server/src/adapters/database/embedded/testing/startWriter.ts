import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const writerFile = fileURLToPath(new URL('writer.ts', import.meta.url));

export function startWriter(directory: string) {
  const writer = spawn(process.execPath, ['--import', 'tsx', writerFile, directory], {
    stdio: ['ignore', 'pipe', 'inherit'],
    detached: true,
  });
  const closed = once(writer, 'close');

  const acknowledged: number[] = [];
  createInterface(writer.stdout).on('line', (line) => acknowledged.push(Number(line)));

  /** Kills the writer's whole process group, as a power cut would. */
  const kill = async () => {
    if (writer.pid && writer.exitCode === null && !writer.signalCode) process.kill(-writer.pid, 'SIGKILL');
    await closed;
  };
  onTestFinished(kill);

  return { acknowledged, kill };
}
