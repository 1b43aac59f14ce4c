import Store from 'lucide-react-native/icons/store';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui';
import type { CardWork } from '@/lib/entry/cardActions';
import { RewardChoice } from './RewardChoice';
import { VisitAmount } from './VisitAmount';

export function LoyaltyActions({ work }: { work: CardWork }): ReactElement {
  const { t } = useTranslation();
  const [recording, setRecording] = useState(false);
  if (recording) return <VisitAmount work={work} onCancel={() => setRecording(false)} />;
  return (
    <>
      <ActionButton
        large
        look="tinted"
        icon={Store}
        label={t('loyalty.recordVisit')}
        onPress={() => setRecording(true)}
      />
      <RewardChoice work={work} />
    </>
  );
}
