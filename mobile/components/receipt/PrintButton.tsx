import Printer from 'lucide-react-native/icons/printer';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Sheet } from '@/components/ui';
import { asksIfPrinted, pairPrinter } from '@/lib/print/printer';
import { forgetPrint, printOnRecord, useWasPrinted } from '@/lib/print/printOnRecord';
import type { Slip } from '@/lib/print/slip';
import { usePreferences } from '@/lib/storage/preferences';

interface Props {
  /** A function is called at each print, and rejects if it cannot read what the slip says. */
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
  const [status, setStatus] = useState<'idle' | 'printing' | 'failed' | 'unread' | 'unsure'>(
    atOnce ? 'printing' : 'idle',
  );
  const isPaired = usePreferences(({ printer }) => printer !== null);
  const [lastSent, setLastSent] = useState<Slip | null>(null);
  const known = typeof slip === 'function' ? lastSent : slip;
  const wasPrinted = useWasPrinted(known);

  function sendSlip(ready: Slip): void {
    printOnRecord(ready, reprint).then(
      () => {
        setLastSent(ready);
        setStatus('idle');
      },
      () => setStatus('failed'),
    );
  }

  function send(): void {
    if (typeof slip === 'function') slip().then(sendSlip, () => setStatus('unread'));
    else sendSlip(slip);
  }

  function print(): void {
    setStatus('printing');
    send();
  }

  function printOriginal(): void {
    if (known) forgetPrint(known);
    print();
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
        label={label ?? t(reprint || wasPrinted ? 'print.reprint' : 'print.print')}
        busy={status === 'printing'}
        className={className}
        onPress={asksIfPrinted && wasPrinted && !reprint ? () => setStatus('unsure') : print}
      />
      {status === 'unsure' && (
        <Sheet
          icon={Printer}
          title={t('print.unsure')}
          onCancel={() => setStatus('idle')}
          footer={
            <>
              <ActionButton label={t('print.cameOut')} onPress={print} />
              <ActionButton look="tinted" label={t('print.neverCame')} onPress={printOriginal} />
            </>
          }
        />
      )}
      {(status === 'failed' || status === 'unread') && (
        <Sheet
          icon={Printer}
          tone="caution"
          title={t('print.failed')}
          advice={t(`print.${status}Advice`)}
          cancelLabel={t('print.skip')}
          onCancel={() => setStatus('idle')}
          footer={
            <>
              <ActionButton label={t('print.retry')} onPress={print} />
              {isPaired && status === 'failed' && (
                <ActionButton look="tinted" label={t('settings.pair')} onPress={printElsewhere} />
              )}
            </>
          }
        />
      )}
    </>
  );
}
