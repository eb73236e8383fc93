import { defineConfig } from 'vitest/config';

// One copy of graphql: its CommonJS build, which Mercurius loads too.
const resolve = { alias: [{ find: /^graphql$/, replacement: 'graphql/index.js' }] };
const withServer = {
  globalSetup: 'apps/server/src/testing/globalSetup.ts',
  testTimeout: 60_000,
  expect: { poll: { timeout: 10_000 } },
  hookTimeout: 120_000,
};

// Only one process can open the embedded database, so tests of several run on PostgreSQL alone.
const needPostgres = process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'];

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'domain', include: ['packages/domain/src/**/*.test.ts'] } },
      { resolve, test: { name: 'sync', include: ['packages/sync/src/**/*.test.ts'], ...withServer } },
      {
        resolve,
        test: {
          name: 'server',
          include: ['apps/server/src/**/*.test.ts'],
          exclude: needPostgres,
          ...withServer,
        },
      },
    ],
  },
});
