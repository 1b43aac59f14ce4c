/** The part of AsyncStorage that the journal uses. */
export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** The `clientRef`s whose outcome nobody has seen yet. Nothing else of a request is stored. */
export interface Journal {
  list: () => Promise<string[]>;
  add: (clientRef: string) => Promise<void>;
  remove: (clientRef: string) => Promise<void>;
}

/** One key an entry, so that two browser tabs never overwrite each other's. */
export function openJournal(storage: KeyValueStore, merchantId: string): Journal {
  const prefix = `unsettled:${merchantId}:`;
  return {
    list: async () =>
      (await storage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    add: (clientRef) => storage.setItem(prefix + clientRef, '1'),
    remove: (clientRef) => storage.removeItem(prefix + clientRef),
  };
}
