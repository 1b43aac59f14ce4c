import { missing, REFUSAL_STATUS, type Refusal, type Verdict } from '@giftcards/rules';

/** Thrown to answer a request with a refusal. It rolls back any transaction on its way out. */
export class Refused extends Error {
  readonly status: number;

  constructor(
    readonly refusal: Refusal,
    readonly retryAfterSeconds?: number,
  ) {
    super(refusal.message);
    this.status = REFUSAL_STATUS[refusal.code];
  }
}

export function orRefuse<Value>(verdict: Verdict<Value>): Value {
  if (!verdict.ok) throw new Refused(verdict.refusal);
  return verdict.value;
}

export function notFound(thing: string): Refused {
  return new Refused(missing(thing));
}

export function forbidden(message: string): Refusal {
  return { code: 'forbidden', message };
}

export function invalidField(field: string, problem: string): Refusal {
  return { code: 'invalid_request', message: `${field} ${problem}.` };
}

/** Thrown when a write cannot have its turn. Nothing is stored, and the tablet sends it again. */
export class Busy extends Error {}
