/** Every refusal's code, with its HTTP status. */
export const REFUSAL_STATUS = {
  invalid_request: 400,
  invalid_credentials: 401,
  session_ended: 401,
  session_locked: 401,
  account_disabled: 403,
  program_not_active: 403,
  forbidden: 403,
  approval_required: 403,
  approval_refused: 403,
  card_not_in_program: 404,
  not_found: 404,
  card_frozen: 409,
  card_not_active: 409,
  card_already_active: 409,
  wrong_card_kind: 409,
  amount_out_of_range: 409,
  max_balance_exceeded: 409,
  insufficient_balance: 409,
  insufficient_points: 409,
  reward_unavailable: 409,
  no_open_shift: 409,
  shift_already_open: 409,
  shift_closed: 409,
  pos_total_required: 409,
  already_voided: 409,
  void_window_passed: 409,
  void_not_allowed: 409,
  void_blocked_by_later_activity: 409,
  request_cancelled: 409,
  figures_changed: 409,
  refund_not_allowed: 409,
  too_many_cards: 409,
  too_large: 413,
  too_many_attempts: 429,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** `message` is a sentence for a clerk, shown as written. */
export interface Refusal {
  code: RefusalCode;
  message: string;
}

/** What a rule decides: the value it allows, or why not. */
export type Verdict<Value> = { ok: true; value: Value } | { ok: false; refusal: Refusal };

export function allow<Value>(value: Value): Verdict<Value> {
  return { ok: true, value };
}

export function deny(refusal: Refusal): Verdict<never> {
  return { ok: false, refusal };
}

/** Whether a reply is a write's first result, which the server keeps for its `clientRef`. */
export function isKeptStatus(status: number): boolean {
  return status === 200 || status === 404 || status === 409;
}

export const CARD_NOT_IN_PROGRAM: Refusal = {
  code: 'card_not_in_program',
  message: 'Card not in this program',
};

export const CARD_FROZEN: Refusal = {
  code: 'card_frozen',
  message: 'Card frozen – contact program administrator',
};

export function frozenRefusal(card: { replacedByLast4?: string | null }): Refusal {
  if (!card.replacedByLast4) return CARD_FROZEN;
  const message = `This card was replaced by the card ending ${card.replacedByLast4}.`;
  return { code: 'card_frozen', message };
}

export const NEEDS_APPROVAL: Refusal = {
  code: 'approval_required',
  message: 'A manager must approve this.',
};

export const MANAGERS_ONLY: Refusal = { code: 'forbidden', message: 'Only a manager can do this.' };

export function missing(thing: string): Refusal {
  return { code: 'not_found', message: `This ${thing} was not found.` };
}
