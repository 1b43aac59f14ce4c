import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, RoundButton, Touchable } from '@/components/ui';
import { useStoreTime } from '@/lib/display';
import { useGoBack } from '@/lib/session/navigation';
import { signOut } from '@/lib/session/session';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
import { palette, useFormFactor } from '@/lib/theme';
import { useHardwareBack } from '@/lib/platform/useHardwareBack';

export interface TitleBarProps {
  title: string;
  /** A screen that people start from has Settings and Switch user in place of Back. */
  landing?: boolean;
  onBack?: () => void;
}

function SwitchUser({ compact }: { compact: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = t('common.switchUser');
  if (compact) return <RoundButton icon={UsersRound} label={label} onPress={signOut} />;
  return (
    <Touchable
      onPress={signOut}
      className="min-h-12 flex-row items-center gap-2 rounded-full bg-accent-tint px-4"
    >
      <UsersRound color={palette.accent} size={22} />
      <AppText strong colour="accent">
        {label}
      </AppText>
    </Touchable>
  );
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
  const side = phone ? 'w-12' : 'min-w-40';
  return (
    <View
      role="banner"
      className="min-h-16 flex-row items-center gap-2 border-b border-line px-4 py-1"
    >
      <View className={`${side} items-start`}>
        {landing ? (
          <RoundButton
            icon={Settings}
            label={t('common.settings')}
            onPress={() => router.push('/settings')}
          />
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
