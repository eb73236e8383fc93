import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { builtFile } from './builtFile';
import { flushPath } from './flushToDisk';

const draftPrefix = 'initialising-';

/**
 * A half-made cluster never opens, so it is made aside and renamed when whole. A child process makes it,
 * because that takes several hundred megabytes which a process does not give back.
 */
export async function initialiseIfMissing(clusterDirectory: string): Promise<void> {
  const parent = dirname(clusterDirectory);

  await removeAbandonedDrafts(parent);
  if (existsSync(clusterDirectory)) return;

  // A new name each time: the child of a killed server may still be writing to its own draft.
  const draft = await mkdtemp(join(parent, draftPrefix));
  await promisify(execFile)(process.execPath, [builtFile('databaseInitialiser'), draft]);

  await rename(draft, clusterDirectory);
  flushPath(parent);
  flushPath(dirname(parent));
}

async function removeAbandonedDrafts(parent: string): Promise<void> {
  const drafts = (await readdir(parent)).filter((name) => name.startsWith(draftPrefix));

  for (const draft of drafts) await rm(join(parent, draft), { recursive: true, force: true, maxRetries: 10 });
}
