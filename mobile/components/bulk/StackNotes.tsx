import { MAX_BATCH_CARDS, maskCard } from '@giftcards/rules';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, RoundButton } from '@/components/ui';
import type { Stack } from '@/lib/counter/stack';
import { send } from '@/lib/counter/store';

const PLACES_NAMED = 6;

/** What the last card did to the stack, and the scans that never reached it. */
export function StackNotes({ stack }: { stack: Stack }): ReactElement {
  const { t } = useTranslation();
  const { first, problem, misreadsAfter } = stack;
  const places = [...new Set(misreadsAfter)].slice(-PLACES_NAMED).map((count) => `#${count + 1}`);
  return (
    <>
      {problem !== null ? (
        <Notice
          tone={problem === 'repeated' ? 'caution' : 'danger'}
          text={t(`bulk.problem.${problem}`, { max: MAX_BATCH_CARDS })}
        />
      ) : (
        first !== null && (
          <Notice
            tone="accent"
            text={t('bulk.rangeFrom', { card: maskCard(first.slice(-4)) })}
            advice={t('bulk.rangeFromAdvice')}
          />
        )
      )}
      {misreadsAfter.length > 0 && (
        <Notice
          tone="caution"
          text={t('bulk.misread', { count: misreadsAfter.length })}
          advice={t('bulk.misreadAdvice', { places: places.join(', ') })}
        >
          <RoundButton
            icon={X}
            label={t('common.dismiss')}
            onPress={() => send({ type: 'stack', edit: { type: 'dismissMisreads' } })}
          />
        </Notice>
      )}
    </>
  );
}
