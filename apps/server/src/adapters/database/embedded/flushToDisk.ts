import fs from 'node:fs';
import { join } from 'node:path';

// Windows flushes only what is open for writing, and a directory never is.
const onWindows = process.platform === 'win32';

export function flushTree(directory: string): void {
  for (const name of fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })) {
    flushPath(join(directory, name));
  }

  flushPath(directory);
}

export function flushPath(path: string): void {
  const descriptor = fs.openSync(path, fs.statSync(path).isDirectory() ? 'r' : 'r+');

  try {
    flushDescriptor(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export function flushDescriptor(descriptor: number): void {
  if (onWindows && fs.fstatSync(descriptor).isDirectory()) return;

  fs.fsyncSync(descriptor);
}
