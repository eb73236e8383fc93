import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { rootDirectory } from './paths.js';

/**
 * Runs a program to its end, and rejects unless it succeeds.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 */
export async function runProgram(program, args, options) {
  const child = spawn(program, args, { cwd: rootDirectory, stdio: 'inherit', ...options });
  const [code, signal] = await once(child, 'exit');

  if (code !== 0)
    throw new Error(`${[program, ...args].join(' ')} failed (${signal ?? `exit code ${code}`}).`);
}

/**
 * Runs the command that an installed package is named after.
 * @param {string} name
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions & { cwd?: string }} [options]
 */
export function runTool(name, args, options) {
  return runProgram(process.execPath, [toolFile(name, options?.cwd), ...args], options);
}

/**
 * @param {string} name
 * @param {string} [workspace] The directory whose package.json asks for the tool.
 */
export function toolFile(name, workspace = rootDirectory) {
  const require = createRequire(join(workspace, 'package.json'));
  const manifest = require.resolve(`${name}/package.json`);
  /** @type {{ bin: string | Record<string, string> }} */
  const { bin } = require(manifest);

  return join(dirname(manifest), typeof bin === 'string' ? bin : String(bin[name]));
}
