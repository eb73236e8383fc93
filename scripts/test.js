import { installDependencies } from './installDependencies.js';
import { appDirectory } from './paths.js';
import { exitWithMessage } from './progress.js';
import { runTool } from './runProgram.js';

await installDependencies().catch(exitWithMessage);

const env = { ...process.env, NODE_ENV: 'test' };
/** @type {string[]} */
const failed = [];

await runTool('vitest', ['run'], { env }).catch(() => failed.push('vitest'));
await runTool('jest', [], { env, cwd: appDirectory }).catch(() => failed.push('jest'));

if (failed.length > 0) exitWithMessage(new Error(`Tests failed in ${failed.join(' and ')}.`));
