import { afterAll, beforeAll, beforeEach, inject } from 'vitest';
import { connectPostgres } from '../../src/database/connection';
import { connectInMemory } from './inMemory';
import type { EventKind } from '../../src/database/eventKinds';
import { startStandIn, type StandIn, type TestMerchant, type TestProgram } from '../standIn';
import { createDatabaseOn } from '../temporaryPostgres';
import { ok, Tablet, tabletOnShift } from './tablet';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** An empty database of the kind that this run is for. */
export async function freshDatabase() {
  const clusterUrl = inject('clusterUrl');
  if (!clusterUrl) return connectInMemory();
  return connectPostgres(await createDatabaseOn(clusterUrl), { serving: true });
}

/** One server for the file, and a new merchant for each test. */
export function useWorld() {
  const world = {
    server: undefined as unknown as StandIn,
    merchant: undefined as unknown as TestMerchant,
    logLines: [] as string[],
    card: (...which: Parameters<TestMerchant['card']>) => world.merchant.card(...which),

    async signedIn(userCode: string, deviceId?: string) {
      const tablet = new Tablet(world.server.url, deviceId);
      await ok(tablet.signIn(world.merchant.login(userCode)));
      return tablet;
    },

    onShift: (userCode = 'clerk1', store?: string) =>
      tabletOnShift(world.server.url, world.merchant.login(userCode), store),

    /** Another user signs in on this tablet, and so is on its shift. */
    async handOver(tablet: Tablet, userCode: string) {
      const next = await world.signedIn(userCode, tablet.deviceId);
      return Object.assign(next, { shiftId: tablet.shiftId });
    },

    /** The merchant's record of events, oldest first. */
    async events(...kinds: EventKind[]) {
      return world.server.database
        .selectFrom('events')
        .innerJoin('merchants', 'merchants.id', 'merchant_id')
        .select(['kind', 'user_id as userId', 'device_id as deviceId', 'details'])
        .where('code', '=', world.merchant.code)
        .where('kind', 'in', kinds)
        .orderBy('seq')
        .execute();
    },

    /** Edits the program as an administrator would. */
    async change(edit: (program: TestProgram) => void) {
      edit(world.merchant.program);
      await world.server.apply(world.merchant.program);
    },
  };

  beforeAll(async () => {
    const logger = {
      level: 'debug',
      stream: { write: (line: string) => world.logLines.push(line) },
    };
    world.server = await startStandIn({ database: await freshDatabase(), program: null, logger });
  });
  beforeEach(async () => {
    world.server.reset();
    world.logLines.length = 0;
    world.merchant = await world.server.addMerchant();
  });
  afterAll(() => world.server.close());
  return world;
}

/** How many answers had each code. */
export function countCodes(answers: { code: string }[]) {
  const counts: Record<string, number> = {};
  for (const { code } of answers) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

export function times<Value>(count: number, make: (index: number) => Value) {
  return Array.from({ length: count }, (_, index) => make(index));
}
