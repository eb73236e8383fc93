import { prepare } from './prepare.js';
import { exitWithMessage } from './progress.js';

await prepare({ webApp: true }).catch(exitWithMessage);
