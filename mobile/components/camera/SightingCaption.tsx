import { maskCard } from '@giftcards/rules';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton, AppText, Notice } from '@/components/ui';
import type { Sighting } from '@/lib/camera/cardWatch';
import { useSharesScreen } from '@/lib/camera/useSharesScreen';

interface Props {
  sighting: Sighting | null;
  starting: boolean;
  continuous: boolean;
  onTakeAgain: (number: string) => void;
}

function Words({ sighting, starting, continuous, onTakeAgain }: Props): ReactElement {
  const { t } = useTranslation();
  const sharesScreen = useSharesScreen();
  if (sighting === null && sharesScreen)
    return <Notice tone="caution" text={t('camera.shared')} advice={t('camera.sharedAdvice')} />;
  if (sighting === null) {
    const aim = continuous ? 'camera.aimEach' : 'camera.aim';
    return (
      <View className="self-center rounded-full bg-ink px-4 py-2">
        <AppText size="small" colour="paper" className="text-center">
          {t(starting ? 'camera.starting' : aim)}
        </AppText>
      </View>
    );
  }
  if (sighting.kind === 'foreign') return <Notice text={t('cardInput.not_in_program')} />;
  if (sighting.kind === 'several') return <Notice tone="caution" text={t('camera.several')} />;

  const card = maskCard(sighting.number.slice(-4));
  if (sighting.kind === 'taken')
    return <Notice tone="good" icon={Check} text={t('camera.taken', { card })} />;
  return (
    <ActionButton
      look="outlined"
      label={t('camera.again', { card })}
      onPress={() => onTakeAgain(sighting.number)}
    />
  );
}

/** The line under the aiming frame. It keeps its height, so that the frame stays still. */
export function SightingCaption(props: Props): ReactElement {
  return (
    <View className="min-h-14 w-full max-w-sm justify-center self-center">
      <Words {...props} />
    </View>
  );
}
