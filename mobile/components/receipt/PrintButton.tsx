import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Sheet } from '@/components/ui';
import { pairPrinter, printSlip } from '@/lib/print/printer';
import { asReprint } from '@/lib/print/receiptSlips';
import type { Slip } from '@/lib/print/slip';
import { usePreferences } from '@/lib/storage/preferences';

interface Props {
  /** A function is asked at the moment of printing. */
  slip: Slip | (() => Promise<Slip>);
  /** The original has been offered already, so every copy is marked. */
  reprint?: boolean;
  /** Prints once without being pressed. */
  atOnce?: boolean;
  label?: string;
  className?: string;
}

/** Prints, and offers a retry or a skip if nothing came out. It never touches a transaction. */
export function PrintButton({
  slip,
  reprint = false,
  atOnce = false,
  label,
  className,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'idle' | 'printing' | 'failed'>(
    atOnce ? 'printing' : 'idle',
  );
  const [printed, setPrinted] = useState(false);
  const isPaired = usePreferences(({ printer }) => printer !== null);
  const isCopy = reprint || printed;

  function send(): void {
    Promise.resolve(typeof slip === 'function' ? slip() : slip)
      .then((ready) => printSlip(isCopy ? asReprint(ready) : ready))
      .then(
        () => {
          setPrinted(true);
          setStatus('idle');
        },
        () => setStatus('failed'),
      );
  }

  function print(): void {
    setStatus('printing');
    send();
  }

  function printElsewhere(): void {
    setStatus('printing');
    pairPrinter().then(send, () => setStatus('failed'));
  }

  const sendUnasked = useEffectEvent(send);
  useEffect(() => {
    if (atOnce) sendUnasked();
  }, [atOnce]);

  return (
    <>
      <ActionButton
        look="outlined"
        icon={Printer}
        label={label ?? t(isCopy ? 'print.reprint' : 'print.print')}
        busy={status === 'printing'}
        className={className}
        onPress={print}
      />
      {status === 'failed' && (
        <Sheet
          icon={Printer}
          tone="caution"
          title={t('print.failed')}
          advice={t('print.failedAdvice')}
          cancelLabel={t('print.skip')}
          onCancel={() => setStatus('idle')}
        >
          <ActionButton label={t('print.retry')} onPress={print} />
          {isPaired && (
            <ActionButton look="tinted" label={t('settings.pair')} onPress={printElsewhere} />
          )}
        </Sheet>
      )}
    </>
  );
}
