import { maskCard } from '@giftcards/rules';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shell/Page';
import { AppText, FactLine, Notice, Pane, Placeholder } from '@/components/ui';
import type { Scan } from '@/lib/reader/keyTarget';
import { maskScan } from '@/lib/reader/maskScan';
import { tipsFor, type ReaderTip } from '@/lib/reader/readerTips';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';
import { useWorkplace } from '@/lib/session/workplace';

/** A scan whose text is masked, with the length that it had. */
type Trial = Scan & { length: number; tips: ReaderTip[] };

export function ReaderTestScreen(): ReactElement {
  const { t } = useTranslation();
  const { program } = useWorkplace();
  const [trial, setTrial] = useState<Trial | null>(null);
  useKeyTarget({
    onScan: (scan) =>
      setTrial({
        ...scan,
        text: maskScan(scan.text),
        length: scan.text.length,
        tips: tipsFor(scan, program),
      }),
  });
  return (
    <Page title={t('readerTest.title')}>
      <Pane alone>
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
              {trial.text}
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
              <Notice
                text={t(`cardInput.${trial.reading.refuse}`)}
                advice={t(`cardAdvice.${trial.reading.refuse}`, { name: program.name })}
              />
            )}
            {trial.tips.map((tip) => (
              <Notice
                key={tip}
                tone="caution"
                text={t(`readerTest.tips.${tip}`)}
                advice={t(`readerTest.reasons.${tip}`)}
              />
            ))}
            {trial.tips.length === 0 && 'number' in trial.reading && (
              <Notice tone="neutral" text={t('readerTest.fine')} />
            )}
          </>
        )}
      </Pane>
    </Page>
  );
}
