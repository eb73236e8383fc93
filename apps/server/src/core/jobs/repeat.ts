import type { Logger } from 'pino';

/** Runs a task now and then after each pause. The function that it returns stops that, and waits for a run. */
export function repeat(
  pauseMilliseconds: number,
  log: Logger,
  task: () => Promise<void>,
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  let running = run();

  async function run(): Promise<void> {
    await task().catch((error) => log.error({ err: error }, 'A recurring task failed; it will run again'));
    timer = setTimeout(() => {
      running = run();
    }, pauseMilliseconds);
  }

  return async () => {
    await running;
    clearTimeout(timer);
  };
}
