import { launch } from './launch.js';

await launch(process.argv.slice(2));
