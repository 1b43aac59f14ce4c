import { maskCard, readCardInput, type CardInputReading } from '@giftcards/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardFault } from '@/components/cards/CardFault';
import { Page } from '@/components/shell/Page';
import { AppText, FactLine, Notice, Panel, Placeholder } from '@/components/ui';
import type { Burst } from '@/lib/reader/keyStream';
import { maskScan } from '@/lib/reader/maskScan';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useTill } from '@/lib/session/till';

interface Trial {
  masked: string;
  length: number;
  ending: Burst['ending'];
  reading: CardInputReading;
}

export function ReaderTestScreen(): ReactElement {
  const { t } = useTranslation();
  const { cardPrefixes } = useTill().program;
  const [trial, setTrial] = useState<Trial | null>(null);
  useKeyTarget({
    onBurst: ({ text, ending }) =>
      setTrial({
        masked: maskScan(text),
        length: text.length,
        ending,
        reading: readCardInput(text, cardPrefixes),
      }),
  });
  return (
    <Page title={t('readerTest.title')}>
      <Panel className="my-auto w-full max-w-xl self-center">
        <Placeholder
          icon={ScanLine}
          title={t('readerTest.prompt')}
          advice={t('readerTest.promptAdvice')}
        />
        {trial && (
          <>
            <AppText size="small" colour="ink-muted">
              {t('readerTest.delivered')}
            </AppText>
            <AppText strong className="rounded-xl bg-well p-3">
              {trial.masked}
            </AppText>
            <FactLine label={t('readerTest.length')} value={String(trial.length)} />
            <FactLine
              label={t('readerTest.ending')}
              value={t(`readerTest.endings.${trial.ending}`)}
            />
            {'number' in trial.reading ? (
              <Notice
                tone="good"
                icon={CircleCheck}
                text={t('readerTest.understood', {
                  card: maskCard(trial.reading.number.slice(-4)),
                })}
              />
            ) : (
              <CardFault fault={trial.reading} />
            )}
          </>
        )}
      </Panel>
    </Page>
  );
}
