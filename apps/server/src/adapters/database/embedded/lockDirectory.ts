import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

export class DatabaseInUseError extends Error {
  override name = 'DatabaseInUseError';

  constructor(directory: string) {
    super(
      `Another process is using the database in ${directory}. Stop it first, or set DATA_DIR to another directory.`,
    );
  }
}

/** The operating system holds the lock, so it ends with the process, however that ends. */
export function lockDirectory(directory: string): { release(): void } {
  // Not a FileHandle, which garbage collection would close.
  const descriptor = openSync(join(directory, 'lock'), 'a', 0o600);

  if (!tryLock(descriptor)) {
    closeSync(descriptor);
    throw new DatabaseInUseError(directory);
  }

  return { release: () => closeSync(descriptor) };
}
