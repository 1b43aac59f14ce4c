import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PinOffer } from '@/components/auth/PinOffer';
import { SwitchUser } from '@/components/auth/SwitchUser';
import { AppText, RoundButton } from '@/components/ui';
import { useStoreTime } from '@/lib/display';
import { useGoBack } from '@/lib/session/navigation';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
import { useFormFactor } from '@/lib/theme';
import { useHardwareBack } from '@/lib/platform/useHardwareBack';

export interface TitleBarProps {
  title: string;
  /** A screen that people start from has Settings and Switch user in place of Back. */
  landing?: boolean;
  onBack?: () => void;
}

export function TitleBar({ title, landing = false, onBack }: TitleBarProps): ReactElement {
  const { t } = useTranslation();
  const { phone, wide, tight } = useFormFactor();
  const { identity, shift } = useWorkplace();
  const store = useChosenStore();
  const time = useStoreTime();
  const goBack = useGoBack();
  const back = onBack ?? goBack;
  useHardwareBack(() => {
    if (!landing) back();
    return !landing;
  });
  const since =
    shift && (wide || !tight) && t('shift.since', { time: time(shift.openedAt, 'time') });
  const side = phone ? 'w-12' : !wide && tight ? 'min-w-28' : 'min-w-52';
  return (
    <View
      role="banner"
      className="min-h-16 flex-row items-center gap-2 border-b border-line px-4 py-1"
    >
      <View className={`${side} flex-row gap-2`}>
        {landing ? (
          <>
            <RoundButton
              icon={Settings}
              label={t('common.settings')}
              onPress={() => router.push('/settings')}
            />
            {!phone && <PinOffer compact={!wide && tight} />}
          </>
        ) : (
          <RoundButton icon={ChevronLeft} label={t('common.back')} onPress={back} />
        )}
      </View>
      <View className="flex-1">
        <AppText
          role="heading"
          aria-level={1}
          size="lead"
          strong
          numberOfLines={1}
          className="text-center"
        >
          {title}
        </AppText>
        <AppText size="small" colour="ink-muted" numberOfLines={1} className="text-center">
          {[store?.name, identity.user.displayName, since].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View className={`${side} items-end`}>{landing && <SwitchUser compact={phone} />}</View>
    </View>
  );
}
