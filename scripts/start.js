import { launch } from './launch.js';

await launch(['serve', ...process.argv.slice(2)]);
