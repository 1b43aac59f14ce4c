import { deepStrictEqual } from 'node:assert';
import { randomUUID } from 'node:crypto';
import { refusalSchema } from '@giftcards/rules';
import type { Batch, BatchVoid, Card, CardReply, Program, Shift } from '@giftcards/rules';
import type {
  IdentityReply,
  SignInReply,
  Transaction,
  TransactionPageReply,
} from '@giftcards/rules';
import { z } from 'zod';
import { ENDPOINTS } from '../../src/routes';
import { PASSWORD } from './merchants';

export interface Answer<Body = Record<string, unknown>> {
  status: number;
  body: Body;
  headers: Headers;
  /** "ok", or the refusal's code. */
  code: string;
  message?: string;
}

export function endpointOf(method: string, path: string) {
  const pattern = (route: string) => new RegExp(`^${route.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
  return ENDPOINTS.find((route) => route.method === method && pattern(route.path).test(path));
}

/** The body of a success; any other answer fails the test. */
export async function ok<Body>(call: Promise<Answer<Body>>) {
  const { status, body } = await call;
  if (status !== 200) throw new Error(`Expected 200, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** A plain HTTP client that holds every reply to its wire schema, with no field to spare. */
export class Tablet {
  token = '';
  shiftId = '';
  identity!: SignInReply;

  constructor(
    public url: string,
    readonly deviceId: string = randomUUID(),
  ) {}

  async call<Body>(method: string, path: string, body?: unknown): Promise<Answer<Body>> {
    const response = await fetch(this.url + path, {
      method,
      headers: { 'content-type': 'application/json', authorization: `Bearer ${this.token}` },
      body: JSON.stringify(body),
    });
    const { status, headers } = response;
    const reply = await response.json();
    if (status < 500) {
      const schema = status === 200 ? endpointOf(method, path)!.reply : refusalSchema;
      deepStrictEqual(reply, z.parse(schema, reply));
    }
    const { code = 'ok', message } = reply as Partial<Answer>;
    return { status, headers, code: status === 200 ? 'ok' : code, message, body: reply as Body };
  }

  get = <Body = Record<string, unknown>>(path: string) => this.call<Body>('GET', path);
  post = <Body = Record<string, unknown>>(path: string, body: unknown = {}) =>
    this.call<Body>('POST', path, body);

  /** A write with a fresh `clientRef`, on this tablet's shift, unless `fields` says otherwise. */
  write = <Body>(path: string, fields: object) =>
    this.post<Body>(path, { clientRef: randomUUID(), shiftId: this.shiftId, ...fields });

  async signIn(login: object) {
    const request = { deviceId: this.deviceId, ...login };
    const answer = await this.post<SignInReply>('/auth/sign-in', request);
    if (answer.status === 200) [this.identity, this.token] = [answer.body, answer.body.token];
    return answer;
  }

  lock = () => this.post('/auth/lock');
  unlock = (secret: object) => this.post<IdentityReply>('/auth/unlock', secret);
  setPin = (pin: string, password = PASSWORD) => this.post('/auth/pin', { password, pin });

  storeId = (code: string) => this.identity.stores.find((store) => store.code === code)!.id;

  async open(store = this.identity.stores[0]!.code, fields = {}) {
    const request = { storeId: this.storeId(store), ...fields };
    const answer = await this.write<Shift>('/shifts/open', request);
    if (answer.status === 200) this.shiftId = answer.body.id;
    return answer;
  }

  close = (shiftId = this.shiftId, fields: object = { posGiftSales: 0, posGiftRedeems: 0 }) =>
    this.write<Shift>(`/shifts/${shiftId}/close`, fields);

  book = (fields: object) => this.write<Transaction>('/transactions', fields);
  private onCard =
    (type: string) =>
    (cardNumber: string, amount: number, fields = {}) =>
      this.book({ type, cardNumber, amount, ...fields });
  sell = this.onCard('sell');
  load = this.onCard('load');
  redeem = this.onCard('redeem');
  visit = this.onCard('visit');
  reward = (cardNumber: string, rewardId: string) =>
    this.book({ type: 'rewardRedeem', cardNumber, rewardId });
  void = ({ id }: { id: string }, fields = {}) =>
    this.book({ type: 'void', voidsTxnId: id, reason: 'Entered in error', ...fields });
  refund = ({ id }: { id: string }, amount: number, fields = {}) =>
    this.book({ type: 'refund', refundsTxnId: id, amount, reason: 'Returned', ...fields });
  cashOut = this.onCard('cashOut');
  replace = (cardNumber: string, newCardNumber: string, fields = {}) =>
    this.book({ type: 'replace', cardNumber, newCardNumber, reason: 'Lost', ...fields });
  link = (number: string, phone: string | null, fields = {}) =>
    this.write<Card>(`/cards/${number}/phone`, { phone, ...fields });
  batch = (cardNumbers: string[], amountEach: number, fields = {}) =>
    this.write<Batch>('/batches', { cardNumbers, amountEach, ...fields });
  voidBatch = ({ id }: { id: string }, fields = {}) =>
    this.write<BatchVoid>(`/batches/${id}/void`, { reason: 'Order cancelled', ...fields });
  settle = (clientRef: string) => this.post(`/requests/${clientRef}/settle`);

  card = (number: string) => ok(this.get<CardReply>(`/cards/${number}`));
  shift = (id = this.shiftId) => ok(this.get<Shift>(`/shifts/${id}`));
  program = () => ok(this.get<Program>('/program'));

  /** Every page of a shift's history. */
  async history(shiftId = this.shiftId, filter = '') {
    const all: TransactionPageReply['transactions'] = [];
    for (let cursor: string | null = ''; cursor !== null;) {
      const path: string = `/transactions?shiftId=${shiftId}${filter}${cursor && `&cursor=${cursor}`}`;
      const page = await ok(this.get<TransactionPageReply>(path));
      all.push(...page.transactions);
      cursor = page.nextCursor;
    }
    return all;
  }
}

/** A new tablet, signed in, with a shift open at `store` or at the user's first. */
export async function tabletOnShift(url: string, login: object, store?: string) {
  const tablet = new Tablet(url);
  await ok(tablet.signIn(login));
  await ok(tablet.open(store));
  return tablet;
}
