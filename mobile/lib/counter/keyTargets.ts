import { MIN_CARD_DIGITS, type Numbering } from '@giftcards/rules';
import { isMachineFast, type Burst } from '../reader/bursts';
import type { KeyField, KeyTarget, Scan } from '../reader/keyTarget';
import type { AmountEdit } from './amount';
import { isWholePhone, LONGEST_PHONE, longestCard } from './cardEntry';
import type { CounterEvent } from './machine';
import type { Counter } from './state';

/** The shortest product barcode. */
const SCAN_DIGITS = 8;

/** Even a four-digit shelf code is a scan when it comes at a reader's speed, or starts with a zero. */
function isShortScan(keys: Burst): boolean {
  if (/^0\d{3}/.test(keys.text)) return true;
  return (
    isMachineFast(keys) && (keys.ending === 'silence' ? /^\d{6,}$/ : /^\d{4,}$/).test(keys.text)
  );
}

/** A field for an amount of at most `wholeDigits` digits before the point. */
export function amountField(
  wholeDigits: number,
  edit: (edit: AmountEdit) => void,
  save: KeyField['save'],
): KeyField {
  const tooLong = new RegExp(`\\d{${wholeDigits + 1}}`);
  return {
    save,
    showsAll: true,
    accepts: (keys) =>
      /^[-$]?[\d.,]{1,15}$|^[-$]$/.test(keys.text.trim()) &&
      !tooLong.test(keys.text) &&
      !isShortScan(keys),
    write({ text, ending }) {
      if (ending === 'paste') edit({ type: 'clear' });
      edit({ type: 'keys', keys: text.trim() });
    },
    erase: () => edit({ type: 'erase' }),
  };
}

const digitsOf = (text: string): string => text.replace(/\D/g, '');

function couldBeCardNumber(keys: Burst, numbering: Numbering): boolean {
  const most = isMachineFast(keys) ? SCAN_DIGITS - 1 : longestCard(numbering);
  return keys.ending !== 'paste' && digitsOf(keys.text).length <= most;
}

/** "+" with no "1" after it starts another country's code. */
function couldBePhone({ text }: Burst): boolean {
  return digitsOf(text).length <= LONGEST_PHONE && !/\+\s*[02-9]/.test(text);
}

interface Machine {
  current: () => Counter;
  send: (event: CounterEvent) => void;
  numbering: () => Numbering;
}

export type KeyTargets = Record<'amount' | 'number' | 'phone', KeyTarget & { field: KeyField }> & {
  scans: KeyTarget;
};

/** What each state of the counter does with keys. A scan means the same in all of them. */
export function keyTargetsFor({ current, send, numbering }: Machine): KeyTargets {
  function onScan({ reading, text, byReader, corrects }: Scan): void {
    if (corrects) send({ type: 'stack', edit: { type: 'withdraw', number: corrects } });
    if ('number' in reading)
      send({ type: 'present', number: reading.number, via: byReader ? 'reader' : 'typed' });
    else send({ type: 'misread', refuse: reading.refuse, text });
  }

  const saving = (part: 'entry' | 'amount') => (): (() => void) => {
    const to = { [part]: current()[part] };
    return () => send({ type: 'takeBack', to });
  };

  /** `isWhole` says whether digits are a number of their own, and not more of the one in hand. */
  function search(
    fits: (keys: Burst, numbering: Numbering) => boolean,
    isWhole: (digits: string) => boolean,
  ): KeyTargets['number'] {
    const field: KeyField = {
      takesCards: fits === couldBeCardNumber,
      save: saving('entry'),
      accepts: (keys) => /^[\d\s().+-]+$/.test(keys.text) && fits(keys, numbering()),
      write({ text }) {
        const digits = digitsOf(text);
        send({
          type: 'digits',
          digits: isWhole(digits) ? digits : current().entry.digits + digits,
        });
      },
      erase: () => send({ type: 'digits', digits: current().entry.digits.slice(0, -1) }),
    };
    const find = (): void => send({ type: 'find', byKey: true });
    return { onScan, field, onEnter: find, onTab: find };
  }

  return {
    scans: { onScan },
    amount: {
      onScan,
      field: amountField(5, (edit) => send({ type: 'amount', edit }), saving('amount')),
    },
    number: search(couldBeCardNumber, (digits) => digits.length >= MIN_CARD_DIGITS),
    phone: search(couldBePhone, isWholePhone),
  };
}
