import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { rootDirectory } from './paths.js';
import { outputAsProgress, withProgress } from './progress.js';
import { runProgram } from './runProgram.js';

export async function installDependencies() {
  if (dependenciesAreCurrent()) return;

  // The build tools are development dependencies, which NODE_ENV=production would leave out.
  const args = ['ci', '--include=dev', '--include=optional', '--no-audit', '--no-fund', '--loglevel=error'];

  await withProgress('Installing dependencies', () =>
    runProgram('npm', args, { stdio: outputAsProgress, shell: process.platform === 'win32' }),
  );
}

/** npm lists what it installed when an install completes, so one made by hand counts and a broken-off one does not. */
function dependenciesAreCurrent() {
  const installedList = join(rootDirectory, 'node_modules/.package-lock.json');
  if (!existsSync(installedList)) return false;

  const installed = packagesIn(installedList);
  const wanted = Object.entries(packagesIn(join(rootDirectory, 'package-lock.json')));

  return wanted
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) =>
      installed[path] ? installed[path].version === version : optional,
    );
}

/**
 * @param {string} lockfile
 * @returns {Record<string, { version?: string, optional?: boolean }>}
 */
function packagesIn(lockfile) {
  return JSON.parse(readFileSync(lockfile, 'utf8')).packages;
}
