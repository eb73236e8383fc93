import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer } from '../../../../scripts/buildServer.js';
import { openEmbeddedPostgres } from '../adapters/database/embedded/openEmbeddedPostgres';
import { templateDirectory } from './dataDirectory';

export default async function globalSetup() {
  // Each project that names this file calls it, and they share the first one's work.
  if (process.env.TEST_RUN_DIRECTORY) return;

  await buildServer();

  const runDirectory = await mkdtemp(join(tmpdir(), 'teamgoals-test-'));
  process.env.TEST_RUN_DIRECTORY = runDirectory;

  const template = await openEmbeddedPostgres(templateDirectory(), { onError: console.error });
  await template.close();

  return async () => {
    delete process.env.TEST_RUN_DIRECTORY;
    await rm(runDirectory, { recursive: true, force: true });
  };
}
