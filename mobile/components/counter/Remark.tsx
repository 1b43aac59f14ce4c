import { maskCard } from '@giftcards/rules';
import type { ReactElement } from 'react';
import { Notice, Wobble, type NoticeProps } from '@/components/ui';
import type { CounterNotice } from '@/lib/counter/state';
import { useCounter } from '@/lib/counter/store';
import { i18n } from '@/lib/i18n';
import { describeLink } from '@/lib/print/receiptFacts';
import { useWorkplace } from '@/lib/session/workplace';

const { t } = i18n;

function wordsFor(notice: CounterNotice, name: string, isSeeking: boolean): NoticeProps {
  switch (notice.kind) {
    case 'misread':
      return {
        text: t(`cardInput.${notice.refuse}`),
        advice: isSeeking ? t(`cardAdvice.${notice.refuse}`, { name }) : t('scan.ignored'),
      };
    case 'badPhone':
      return { text: t('entry.phoneInvalid') };
    case 'again':
      return {
        tone: notice.differs ? 'danger' : 'accent',
        text: t(notice.differs ? 'entry.differs' : 'entry.again'),
        advice: t('entry.againAdvice'),
      };
    case 'linked':
      return { tone: 'good', text: describeLink(notice.link) };
    case 'refused':
      return { text: notice.message, advice: t('writes.nothingChanged') };
    case 'held':
      return {
        tone: 'caution',
        text: t(`scan.${notice.why}`, { card: maskCard(notice.number.slice(-4)) }),
        advice: t(`scan.${notice.why}Advice`),
      };
  }
}

/**
 * The line above the main button: what the last event had to say, or else `usual`. It keeps its
 * height, so that no key moves under a finger.
 */
export function Remark({ usual }: { usual?: NoticeProps }): ReactElement | null {
  const { name } = useWorkplace().program;
  const notice = useCounter((counter) => counter.notice);
  const isSeeking = useCounter(({ card, result, stack }) => !card && !result && !stack.pricing);
  const words = notice ? wordsFor(notice, name, isSeeking) : usual;
  if (!words) return null;
  return (
    <Wobble cause={notice}>
      <Notice steady {...words} />
    </Wobble>
  );
}
