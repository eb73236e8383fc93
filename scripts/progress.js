/**
 * Sends a child's output to stderr, because stdout belongs to the program that is about to run.
 * @type {import('node:child_process').StdioOptions}
 */
export const outputAsProgress = ['ignore', 2, 2];

/**
 * @param {string} description
 * @param {() => Promise<void>} step
 */
export async function withProgress(description, step) {
  const started = performance.now();
  console.error(`${description}…`);

  await step();
  console.error(`Done in ${Math.round((performance.now() - started) / 1000)} s.\n`);
}

/**
 * Ends the script when a step fails. The step has printed its own details, so a stack would only bury them.
 * @param {Error} error
 * @returns {never}
 */
export function exitWithMessage(error) {
  console.error(`\n${error.message}`);
  process.exit(1);
}
