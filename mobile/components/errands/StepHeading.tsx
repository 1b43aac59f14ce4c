import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, RoundButton } from '@/components/ui';
import { send } from '@/lib/counter/store';

interface Props {
  title: string;
  /** Without it, the step is the open card's errand. */
  onClose?: () => void;
}

const endErrand = (): void => send({ type: 'errand', errand: null });

/** Names a step that has taken a pane's place, and leads out of it. */
export function StepHeading({ title, onClose = endErrand }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <AppText role="heading" aria-level={2} size="lead" strong className="flex-1">
        {title}
      </AppText>
      <RoundButton icon={X} label={t('afterSale.close')} onPress={onClose} />
    </View>
  );
}
