import { setTimeout } from 'node:timers/promises';
import type { Database } from '../../database/connection';
import { readCopy } from '../../database/embeddedCopy';
import { FolderInUseError } from '../../database/embeddedLock';
import { openDatabase, prepareDatabase } from '../openDatabase';
import type { DatabaseLocation, OpenOptions } from '../openDatabase';
import { OperatorError } from '../operatorError';
import type { OnProgress, TaskContext } from '../taskContext';
import { findRelay, type Relay } from './relayFile';
import { RelayGone, relayTask } from './taskRelay';
import { tasksOn, type RunTask } from './tasks';

const FOLDER_PATIENCE_MS = 120_000;
const FOLDER_RETRY_MS = 200;

export interface Destination extends OpenOptions {
  location: DatabaseLocation;
  onProgress: OnProgress;
}

/** Tries again for as long as another command has the folder. */
export async function inTurn<Result>(
  onProgress: OnProgress,
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (let waited = 0; ; waited += FOLDER_RETRY_MS) {
    try {
      return await attempt();
    } catch (error) {
      const passing = error instanceof FolderInUseError || error instanceof RelayGone;
      if (!passing || waited >= FOLDER_PATIENCE_MS) throw error;
    }
    if (waited === 0) onProgress('Waiting for another giftcards command to finish');
    await setTimeout(FOLDER_RETRY_MS);
  }
}

function reach<Result>(
  { location, onProgress, ...options }: Destination,
  here: (context: TaskContext) => Promise<Result>,
  besideServer: (relay: Relay, folder: string) => Promise<Result>,
): Promise<Result> {
  return inTurn(onProgress, async () => {
    try {
      const { database, close } = await openDatabase(location, onProgress, options);
      return here({ database, onProgress }).finally(close);
    } catch (error) {
      if (!(error instanceof FolderInUseError && 'folder' in location)) throw error;
      const relay = findRelay(location.folder);
      if (!relay) throw error;
      return besideServer(relay, location.folder);
    }
  });
}

/** For changes. A server that holds the folder makes them. */
export function withTasks<Result>(
  destination: Destination,
  use: (run: RunTask) => Promise<Result>,
): Promise<Result> {
  return reach(
    destination,
    (context) => use(tasksOn(context)),
    (relay) => use((name, input) => relayTask(relay, { name, input }, destination.onProgress)),
  );
}

/** For long reads. A server that holds the folder is left to trade, and a copy is read. */
export function withReader<Result>(
  destination: Destination,
  read: (context: TaskContext) => Promise<Result>,
): Promise<Result> {
  const { onProgress } = destination;
  return reach({ ...destination, onlyReads: true }, read, (_, folder) => {
    onProgress('Copying the data, so that sales need not wait');
    return readCopy(folder, async (database: Database) => {
      await prepareDatabase(database, destination);
      return read({ database, onProgress });
    });
  });
}

/** For work that no server may trade beside. */
export function withDatabaseAlone<Result>(
  destination: Destination,
  use: (context: TaskContext) => Promise<Result>,
): Promise<Result> {
  return reach(destination, use, (_, folder) => {
    throw new OperatorError(`A server is using ${folder}. Stop it first. Nothing was changed.`);
  });
}
