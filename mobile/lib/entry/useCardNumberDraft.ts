import { MAX_CARD_DIGITS, type CardInputRefusal } from '@giftcards/rules';
import { keyStream, type Burst } from '../reader/keyStream';
import { typedDigits } from '../reader/typedOrScanned';
import { useKeyTarget } from '../reader/useKeyTarget';
import { useTill } from '../session/till';
import {
  applyCardBurst,
  extendCardDraft,
  showCardDraft,
  submitCardDraft,
  type CardDraftStep,
} from './cardDraft';
import { useDigitDraft, type DigitDraft } from './useDigitDraft';

export interface CardNumberDraft extends Pick<DigitDraft<CardInputRefusal>, 'fault' | 'keys'> {
  /** Grouped, and masked unless it is one of the program's. */
  shown: string;
  digitCount: number;
  submit: () => void;
  takeScan: (burst: Burst) => void;
}

interface Options {
  onCard: (number: string) => void;
  listening: boolean;
  /** A person has begun to type a number on a real keyboard. */
  onTyping: () => void;
  /** Keys from a reader or keyboard were refused. */
  onMisread?: () => void;
}

export function useCardNumberDraft({
  onCard,
  listening,
  onTyping,
  onMisread,
}: Options): CardNumberDraft {
  const { cardPrefixes } = useTill().program;
  const draft: DigitDraft<CardInputRefusal> = useDigitDraft((digit) =>
    take(extendCardDraft(draft.current(), digit, cardPrefixes)),
  );

  function take(step: CardDraftStep): void {
    if ('digits' in step) return draft.set(step.digits, step.refuse);
    draft.set('');
    onCard(step.number);
  }

  function submit(): void {
    if (draft.current() !== '') take(submitCardDraft(draft.current(), cardPrefixes));
  }

  function onBurst(burst: Burst): void {
    const step = applyCardBurst(draft.current(), burst, cardPrefixes);
    if ('digits' in step) (step.refuse ? onMisread : onTyping)?.();
    take(step);
  }

  const typing = useKeyTarget(
    { onBurst, onErase: draft.keys.onErase, onEnter: submit },
    { enabled: listening, preview: (text) => typedDigits(text) ?? '' },
  );
  const digits = (draft.digits + typing).slice(0, MAX_CARD_DIGITS);

  return {
    shown: showCardDraft(digits, cardPrefixes),
    digitCount: digits.length,
    fault: draft.fault,
    keys: draft.keys,
    submit: () => keyStream.afterBurst(submit),
    takeScan: (burst) => take(submitCardDraft(burst.text, cardPrefixes)),
  };
}
