import { MAX_BATCH_CARDS, maskCard } from '@giftcards/rules';
import Layers from 'lucide-react-native/icons/layers';
import X from 'lucide-react-native/icons/x';
import { useReducer, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardEntry } from '@/components/cards/CardEntry';
import { AmountPad } from '@/components/gift/AmountPad';
import { Page } from '@/components/shell/Page';
import { ActionButton, Notice, Panel, RoundButton, Segments, Sheet } from '@/components/ui';
import { editBulkCards, NO_BULK_CARDS } from '@/lib/entry/bulkCards';
import { loadHint, loadPresets, planBatch } from '@/lib/entry/plans';
import { keyStream } from '@/lib/reader/keyStream';
import { useBatchPreview } from '@/lib/reads/queries';
import { useGoBack } from '@/lib/session/navigation';
import { useOpenShift, useTill } from '@/lib/session/till';
import { useChange } from '@/lib/writes/useChange';
import { BulkList } from './BulkList';

const MODES = ['list', 'range'] as const;

export function BulkSellScreen(): ReactElement {
  const { t } = useTranslation();
  const { program } = useTill();
  const shiftId = useOpenShift().id;
  const goBack = useGoBack();
  const change = useChange();
  const [{ mode, numbers, first, problem, misreadsAfter }, edit] = useReducer(
    editBulkCards,
    NO_BULK_CARDS,
  );
  const [pricing, setPricing] = useState(false);
  const [discard, setDiscard] = useState<{ next: () => void } | null>(null);
  // A card that can be sold takes any amount within the limits, so one preview serves them all.
  const preview = useBatchPreview({ cardNumbers: numbers, amountEach: program.minLoad });
  const hasCards = numbers.length > 0;
  const afterAsking = (next: () => void) => (): void => (hasCards ? setDiscard({ next }) : next());

  const control = pricing ? (
    <Panel className="grow">
      {change.refusal !== null && (
        <Notice text={change.refusal} advice={t('writes.nothingChanged')} />
      )}
      <AmountPad
        label={t('amount.label.bulk')}
        hint={loadHint(program)}
        presets={loadPresets(program)}
        plan={(cents) =>
          planBatch({ program, shiftId, cardNumbers: numbers, preview: preview.data }, cents)
        }
        change={change}
      />
    </Panel>
  ) : (
    <>
      <Segments
        label={t('bulk.mode')}
        options={MODES.map((value) => ({ value, label: t(`bulk.${value}`) }))}
        value={mode}
        onChange={(chosen) => edit({ type: 'mode', mode: chosen })}
      />
      <CardEntry
        continuous
        onMisread={() => edit({ type: 'misread' })}
        label={t(mode === 'list' ? 'bulk.next' : first === null ? 'bulk.first' : 'bulk.last')}
        onCard={(number) => edit({ type: 'present', number })}
      />
    </>
  );

  const notes = !pricing && (
    <>
      {first !== null && (
        <Notice
          tone="accent"
          text={t('bulk.rangeFrom', { card: maskCard(first.slice(-4)) })}
          advice={t('bulk.rangeFromAdvice')}
        />
      )}
      {problem !== null && (
        <Notice
          tone={problem === 'repeated' ? 'caution' : 'danger'}
          text={t(`bulk.problem.${problem}`, { max: MAX_BATCH_CARDS })}
        />
      )}
      {change.blocked !== null && <Notice text={change.blocked} />}
    </>
  );

  const misreads = misreadsAfter.length > 0 && (
    <Notice
      tone="caution"
      text={t('bulk.misread', { count: misreadsAfter.length })}
      advice={t('bulk.misreadAdvice', {
        places: [...new Set(misreadsAfter)].map((count) => `#${count + 1}`).join(', '),
      })}
    >
      <RoundButton
        icon={X}
        label={t('common.dismiss')}
        onPress={() => edit({ type: 'dismissMisreads' })}
      />
    </Notice>
  );

  const buttons = pricing ? (
    <ActionButton
      look="outlined"
      className="flex-1"
      label={t('bulk.toCards')}
      onPress={() => setPricing(false)}
    />
  ) : (
    <>
      <ActionButton
        look="outlined"
        label={t('bulk.startOver')}
        disabled={!hasCards && first === null}
        onPress={afterAsking(() => edit({ type: 'startOver' }))}
      />
      <ActionButton
        large
        className="flex-1"
        label={t('bulk.toAmount')}
        disabled={!hasCards}
        onPress={() => keyStream.afterBurst(() => setPricing(true))}
      />
    </>
  );

  return (
    <Page fixed title={t('bulk.title')} onBack={afterAsking(goBack)}>
      <BulkList
        numbers={numbers}
        preview={preview}
        emptyAdvice={t(mode === 'list' ? 'bulk.emptyList' : 'bulk.emptyRange')}
        onRemove={pricing ? undefined : edit}
        control={control}
        notes={
          <>
            {notes}
            {misreads}
          </>
        }
        buttons={buttons}
      />
      {discard && (
        <Sheet
          icon={Layers}
          tone="caution"
          title={t('bulk.leaveTitle')}
          advice={t('bulk.leaveAdvice')}
          cancelLabel={t('bulk.stay')}
          onCancel={() => setDiscard(null)}
        >
          <ActionButton
            look="danger"
            label={t('bulk.leave')}
            onPress={() => {
              setDiscard(null);
              discard.next();
            }}
          />
        </Sheet>
      )}
    </Page>
  );
}
