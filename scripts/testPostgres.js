import { installDependencies } from './installDependencies.js';
import { exitWithMessage } from './progress.js';
import { runTool } from './runProgram.js';
import { startTemporaryPostgres } from './temporaryPostgres.js';

await installDependencies().catch(exitWithMessage);
const postgres = await startTemporaryPostgres().catch(exitWithMessage);

// Ctrl-C reaches vitest too. Outliving it lets this script remove the database.
process.on('SIGINT', () => {});

await runTool('vitest', ['run', '--project', 'server', ...process.argv.slice(2)], {
  env: { ...process.env, NODE_ENV: 'test', TEST_DATABASE_URL: postgres.url },
})
  .finally(postgres.stop)
  .catch(exitWithMessage);
