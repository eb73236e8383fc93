import { open } from 'node:fs/promises';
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
export async function lockDirectory(directory: string): Promise<{ release(): Promise<void> }> {
  const file = await open(join(directory, 'lock'), 'a', 0o600);

  if (!tryLock(file.fd)) {
    await file.close();
    throw new DatabaseInUseError(directory);
  }

  return { release: () => file.close() };
}
