import { closeSync, mkdirSync, openSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** fs-native-extensions is pinned to 1.5, which ships no types: 1.6 crashes Node 20 as it loads. */
interface LockLibrary {
  tryLock: (descriptor: number) => boolean;
}

/** Why a data folder cannot be used, in words for the operator. */
export class FolderError extends Error {}

export class FolderInUseError extends FolderError {
  constructor(folder: string) {
    super(`Another giftcards process is using the database in ${folder}.`);
  }
}

/**
 * Takes the data folder for this process alone and returns the way to give it back. The lock is
 * the operating system's own (fcntl, flock or LockFileEx), so it ends with the process, however
 * that ends.
 */
export function lockFolder(folder: string, lockName = 'lock'): () => void {
  // Loaded here, so that a server on PostgreSQL runs where the library has no build.
  const { tryLock } = createRequire(import.meta.url)('fs-native-extensions') as LockLibrary;
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const file = openSync(join(folder, lockName), 'a+', 0o600);
  if (!tryLock(file)) {
    closeSync(file);
    throw new FolderInUseError(folder);
  }
  return () => closeSync(file);
}
