import { randomUUID } from 'node:crypto';
import { calls } from '../../lib/api/calls';
import { exchange } from '../../lib/api/http';
import { openJournal } from '../../lib/writes/journal';
import { createWriter } from '../../lib/writes/writer';

const PROXY_PAGE = { kind: 'answer', status: 502, body: '<h1>Bad gateway</h1>' };
const THROTTLED = {
  kind: 'answer',
  status: 429,
  body: { code: 'too_many_attempts', message: 'Wait.' },
};

/** The faults that strike a change's attempts in turn, and whether the change should then land. */
export const MISHAPS = {
  none: { lands: true },
  sentTwice: { lands: true },
  lostRequest: { faults: [{ kind: 'dropRequest' }], lands: true },
  lostReplies: { faults: [{ kind: 'dropReply' }, { kind: 'dropReply' }], lands: true },
  proxyError: { faults: [{ ...PROXY_PAGE, afterCommit: true }], lands: true },
  lostReplyThenThrottled: { faults: [{ kind: 'dropReply' }, THROTTLED], lands: true },
  lostRequestThenThrottled: { faults: [{ kind: 'dropRequest' }, THROTTLED], lands: false },
  killedAfterCommit: { faults: [{ kind: 'hold', afterCommit: true }], killed: true, lands: true },
  killedBeforeArrival: { faults: [{ kind: 'hold' }], killed: true, lands: false },
};

/** The app's own HTTP client, journal and writer, on a tablet where things go wrong. */
export class UnluckyTablet {
  deviceId = randomUUID();
  disk = new Map();
  shiftId = '';
  sendingTwice = false;

  constructor(server, merchant) {
    Object.assign(this, { server, merchant });
  }

  send = (call) =>
    exchange({ address: this.server.url, token: this.token, timeoutMs: 60_000 }, call);

  async read(call) {
    const answer = await this.send(call);
    if (answer.kind !== 'ok') throw new Error(`${call.path}: ${JSON.stringify(answer)}`);
    return answer.value;
  }

  async signIn(userCode) {
    this.identity = await this.read(
      calls.signIn({ ...this.merchant.login(userCode), deviceId: this.deviceId }),
    );
    this.token = this.identity.token;
    this.launch();
  }

  /** A new run of the app. Whatever the last one was waiting for never reaches it. */
  launch() {
    this.run?.abort();
    const { signal } = (this.run = new AbortController());
    const storage = {
      getAllKeys: async () => [...this.disk.keys()],
      setItem: async (key, value) => void this.disk.set(key, value),
      removeItem: async (key) => void this.disk.delete(key),
    };
    const send = async (call) => {
      const [answer] = await Promise.all([this.send(call), this.sendingTwice && this.send(call)]);
      return signal.aborted ? new Promise(() => {}) : answer;
    };
    const journal = openJournal(storage, this.identity.merchant.id);
    this.writer = createWriter({
      send,
      journal,
      signal,
      mintRef: randomUUID,
      onPhase() {},
      pauseMs: 1,
    });
  }

  async make(change, mishap = 'none') {
    const { faults = [], killed } = MISHAPS[mishap];
    const armed = faults.map((fault) =>
      this.server.fault({ method: 'POST', path: change.path }, fault),
    );
    this.sendingTwice = mishap === 'sentTwice';
    let outcome = this.writer.submit(change);
    if (killed) {
      await armed[0].struck;
      this.launch();
      outcome = await this.writer.recover();
      await armed[0].release();
    }
    outcome = await outcome;
    await this.writer.acknowledge();
    return outcome;
  }
}
