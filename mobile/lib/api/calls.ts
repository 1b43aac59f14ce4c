import * as wire from '@giftcards/rules';
import { z } from 'zod';
import type { Call } from './http';

type Unreferenced<Request> = Request extends unknown ? Omit<Request, 'clientRef'> : never;

/** A change, which the writer gives its `clientRef`. */
export interface Change<Value> extends Call<Value> {
  body: object;
}

export type TransactionDraft = Unreferenced<wire.TransactionRequest>;

const part = encodeURIComponent;

function query(path: string, fields: Record<string, string | null | undefined>): string {
  const pairs = Object.entries(fields).flatMap(([name, value]) =>
    value ? `${name}=${part(value)}` : [],
  );
  return `${path}?${pairs.join('&')}`;
}

const get = <Value>(path: string, schema: z.ZodType<Value>): Call<Value> => ({ path, schema });
const post = <Value>(path: string, body: object, schema: z.ZodType<Value>): Change<Value> => ({
  path,
  body,
  schema,
});

/** Every route that the app calls, apart from changes. */
export const calls = {
  health: () => get('/health', z.object({})),
  signIn: (body: wire.SignInRequest) => post('/auth/sign-in', body, wire.signInReply),
  signOut: () => post('/auth/sign-out', {}, z.unknown()),
  lock: () => post('/auth/lock', {}, z.unknown()),
  unlock: (body: wire.UnlockRequest) => post('/auth/unlock', body, wire.identityReply),
  setPin: (body: wire.PinRequest) => post('/auth/pin', body, z.unknown()),
  changePassword: (body: wire.PasswordRequest) => post('/auth/password', body, z.unknown()),
  approvers: (storeId: string) => get(query('/approvers', { storeId }), wire.approversReply),
  tablets: (storeId: string) => get(query('/tablets', { storeId }), wire.tabletsReply),
  renameTablet: (id: string, name: string) =>
    post(`/tablets/${part(id)}/name`, { name }, z.unknown()),
  signOutTablet: (id: string) => post(`/tablets/${part(id)}/sign-out`, {}, z.unknown()),
  identity: () => get('/auth/session', wire.identityReply),
  program: () => get('/program', wire.programSchema),
  currentShift: () => get('/shifts/current', wire.currentShiftReply),
  shift: (id: string) => get(`/shifts/${part(id)}`, wire.shiftSchema),
  shifts: (storeId: string, cursor: string | null) =>
    get(query('/shifts', { storeId, cursor }), wire.shiftPageReply),
  storeDay: (storeId: string, date: string) =>
    get(`/stores/${part(storeId)}/days/${date}`, wire.storeDayReply),
  card: (number: string) => get(`/cards/${number}`, wire.cardReply),
  cardTransactions: (number: string, cursor: string | null) =>
    get(query(`/cards/${number}/transactions`, { cursor }), wire.activityPageReply),
  referenced: (reference: string) =>
    get(query('/transactions', { reference }), wire.transactionPageReply),
  accounts: (phone: string) => get(query('/accounts', { phone }), wire.accountsReply),
  transaction: (id: string) => get(`/transactions/${part(id)}`, wire.transactionReply),
  transactions: (shiftId: string, type: wire.TransactionType | null, cursor: string | null) =>
    get(
      query('/transactions', { shiftId, type, batches: 'folded', cursor }),
      wire.transactionPageReply,
    ),
  batch: (id: string) => get(`/batches/${part(id)}`, wire.batchReply),
  batchVoid: (id: string) => get(`/batch-voids/${part(id)}`, wire.batchVoidSchema),
  batchPreview: (body: wire.BatchPreviewRequest) =>
    post('/batches/preview', body, wire.batchPreviewSchema),
  settle: (clientRef: string) => post(`/requests/${clientRef}/settle`, {}, wire.settleReply),
};

/** What a change came to. Its shape tells its kind, as the tablet keeps nothing of the request. */
export const writeResultSchema = z.union([
  wire.transactionSchema.transform((transaction) => ({
    kind: 'transaction' as const,
    transaction,
  })),
  wire.batchSchema.transform((batch) => ({ kind: 'batch' as const, batch })),
  wire.batchVoidSchema.transform((batchVoid) => ({ kind: 'batchVoid' as const, batchVoid })),
  wire.shiftSchema.transform((shift) => ({ kind: 'shift' as const, shift })),
  wire.cardSchema.transform(({ number, phoneLast4 = null }) => ({
    kind: 'link' as const,
    link: { cardLast4: number.slice(-4), phoneLast4 },
  })),
]);

export type WriteResult = z.infer<typeof writeResultSchema>;
/** A change that has a receipt. */
export type Booked = Exclude<WriteResult, { kind: 'shift' | 'link' }>;
export type PhoneLink = Extract<WriteResult, { kind: 'link' }>['link'];

export const changes = {
  openShift: (body: Unreferenced<wire.OpenShiftRequest>) =>
    post('/shifts/open', body, writeResultSchema),
  closeShift: (id: string, body: Unreferenced<wire.CloseShiftRequest>) =>
    post(`/shifts/${part(id)}/close`, body, writeResultSchema),
  transact: (body: TransactionDraft) => post('/transactions', body, writeResultSchema),
  linkPhone: (number: string, body: Unreferenced<wire.PhoneLinkRequest>) =>
    post(`/cards/${number}/phone`, body, writeResultSchema),
  sellBatch: (body: Unreferenced<wire.BatchRequest>) => post('/batches', body, writeResultSchema),
  voidBatch: (id: string, body: Unreferenced<wire.BatchVoidRequest>) =>
    post(`/batches/${part(id)}/void`, body, writeResultSchema),
};
