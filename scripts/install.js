import { installDependencies } from './installDependencies.js';
import { exitWithMessage } from './progress.js';

await installDependencies().catch(exitWithMessage);
