import { openDB, type IDBPDatabase } from 'idb';
import type { KeyValueStore } from './durable';

const STORE = 'entries';
/** The first release kept these in `localStorage`, which a browser saves seconds later. */
const MOVED = /^unsettled:/;

async function write(database: IDBPDatabase, key: string, value: string | null): Promise<void> {
  const { store, done } = database.transaction(STORE, 'readwrite', { durability: 'strict' });
  await Promise.all([value === null ? store.delete(key) : store.put(value, key), done]);
}

let opened: Promise<IDBPDatabase> | null = null;

async function open(): Promise<IDBPDatabase> {
  const database = await openDB('giftcards', 1, {
    upgrade: (fresh) => fresh.createObjectStore(STORE),
    terminated: () => void (opened = null),
  });
  for (const key of Object.keys(localStorage).filter((one) => MOVED.test(one))) {
    await write(database, key, localStorage.getItem(key));
    localStorage.removeItem(key);
  }
  return database;
}

function connection(): Promise<IDBPDatabase> {
  return (opened ??= open().catch((error: unknown) => {
    opened = null;
    throw error;
  }));
}

export const durable: KeyValueStore = {
  getAllKeys: async () => (await (await connection()).getAllKeys(STORE)).map(String),
  getItem: async (key) => (await (await connection()).get(STORE, key)) ?? null,
  setItem: async (key, value) => write(await connection(), key, value),
  removeItem: async (key) => write(await connection(), key, null),
};
