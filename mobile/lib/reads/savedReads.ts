import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, hydrate, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import { noteServerTime, serverClockLead } from '../api/serverClock';
import { useSession, type Workplace } from '../session/workplace';
import { fingerprint } from '../storage/device';
import { readClient } from './readClient';

const STORAGE_KEY = 'cache';
const FORMAT = 1;
const SAVE_DELAY_MS = 500;
const SAVED_READS = 60;
const SAVED_PAGES = 2;

interface Snapshot {
  format: number;
  /** The fingerprint of the token that read all this. */
  owner: string;
  /** Under the name that the first release stored it by. */
  till: Workplace;
  clockLead: number;
  reads: DehydratedState;
}

export function firstPages(data: unknown): unknown {
  if (typeof data !== 'object' || data === null || !('pages' in data)) return data;
  const { pages, pageParams } = data as InfiniteData<unknown>;
  return { pages: pages.slice(0, SAVED_PAGES), pageParams: pageParams.slice(0, SAVED_PAGES) };
}

async function saveCache(): Promise<void> {
  const { token, workplace } = useSession.getState();
  if (!token || !workplace) return AsyncStorage.removeItem(STORAGE_KEY);
  const { queries } = dehydrate(readClient, {
    // A read is stored only if it says so, which keeps full card numbers off the disk.
    shouldDehydrateQuery: ({ meta, state }) => meta?.stored === true && state.data !== undefined,
    serializeData: firstPages,
  });
  const newest = queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(0, SAVED_READS)
    .map((query) => ({
      ...query,
      // A copy whose refresh failed is still a good copy.
      state: { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null },
    }));
  const reads = { mutations: [], queries: newest };
  const snapshot: Snapshot = {
    format: FORMAT,
    owner: fingerprint(token),
    till: workplace,
    clockLead: serverClockLead(),
    reads,
  };
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(snapshot));
}

/** Loads what this session saved before a restart, and returns its workplace; null if there is none. */
export async function restoreCache(token: string): Promise<Workplace | null> {
  const snapshot = JSON.parse(
    (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
  ) as Snapshot | null;
  if (snapshot?.format !== FORMAT || snapshot.owner !== fingerprint(token)) return null;
  noteServerTime(Date.now() + snapshot.clockLead);
  hydrate(readClient, snapshot.reads);
  return snapshot.till;
}

/** Ties the reads to the session: saved while it lasts, and gone when it ends or is locked. */
export function keepCacheSaved(onError: (error: unknown) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const saveNow = (): void => {
    clearTimeout(timer);
    timer = undefined;
    saveCache().catch(onError);
  };
  const saveSoon = (): void => void (timer ??= setTimeout(saveNow, SAVE_DELAY_MS));
  saveNow();
  const stops = [
    useSession.subscribe((now, before) => {
      if (now.token === null) readClient.clear();
      // The session and the shift decide which screen a restart opens on.
      if (now.token === before.token && now.workplace?.shift?.id === before.workplace?.shift?.id)
        saveSoon();
      else saveNow();
    }),
    readClient.getQueryCache().subscribe((event) => event.type === 'updated' && saveSoon()),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Drops every cached read, and keeps the session. */
export function discardCache(): Promise<void> {
  readClient.clear();
  return saveCache();
}
