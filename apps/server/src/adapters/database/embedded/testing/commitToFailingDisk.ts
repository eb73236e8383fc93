// A process that commits while every flush fails, and prints the outcome.
import fs from 'node:fs';
import { openEngine } from '../openEngine';

function finish(outcome: string): never {
  fs.writeSync(1, outcome);
  process.exit(0);
}

const engine = await openEngine(process.argv[2], (error) => finish(error.message));

fs.fsyncSync = () => {
  throw Object.assign(new Error('The disk failed'), { code: 'EIO' });
};

await engine.exec('create table notes (body text)');
finish('Acknowledged');
