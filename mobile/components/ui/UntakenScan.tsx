import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUntaken } from '@/lib/reader/useKeyTarget';
import { Notice } from './Notice';

/** Says so when a scan comes where no card is wanted. It floats, so that nothing under a finger moves. */
export function UntakenScan(): ReactElement | null {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  if (useUntaken('scans') === null) return null;
  return (
    <View
      className="pointer-events-none absolute w-full max-w-lg self-center px-3"
      style={{ top: top + 4 }}
    >
      <Notice
        tone="caution"
        icon={ScanLine}
        text={t('scan.untaken')}
        advice={t('scan.untakenAdvice')}
      />
    </View>
  );
}
