import type { KeyValueStore } from '../storage/durable';

type Disk = Omit<KeyValueStore, 'getItem'>;

/** The `clientRef`s whose outcome nobody has seen yet. Nothing else of a request is stored. */
export interface Journal {
  list: () => Promise<string[]>;
  add: (clientRef: string) => Promise<void>;
  remove: (clientRef: string) => Promise<void>;
}

const PREFIX = 'unsettled:';

/** Whether any merchant's request is in doubt on this tablet. */
export async function hasUnsettled(storage: Disk): Promise<boolean> {
  return (await storage.getAllKeys()).some((key) => key.startsWith(PREFIX));
}

/** One key an entry, so that two browser tabs never overwrite each other's. */
export function openJournal(storage: Disk, merchantId: string): Journal {
  const prefix = `${PREFIX}${merchantId}:`;
  return {
    list: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    add: (clientRef) => storage.setItem(prefix + clientRef, '1'),
    remove: (clientRef) => storage.removeItem(prefix + clientRef),
  };
}
