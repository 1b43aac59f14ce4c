import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PasswordSheet } from '@/components/auth/PasswordSheet';
import { PinSheet } from '@/components/auth/PinSheet';
import { ActionButton, Notice, Sheet } from '@/components/ui';
import { signOut } from '@/lib/session/session';
import { useWorkplace } from '@/lib/session/workplace';
import { Topic } from './Topic';

type Secret = 'pin' | 'password';

export function PersonTopic(): ReactElement {
  const { t } = useTranslation();
  const { identity, shift, shiftElsewhere } = useWorkplace();
  const [asking, setAsking] = useState<Secret | 'signOut' | null>(null);
  const [changed, setChanged] = useState<Secret | null>(null);
  const shiftOpen = shift !== null || shiftElsewhere !== null;

  const closing =
    (secret: Secret) =>
    (isChanged: boolean): void => {
      setAsking(null);
      setChanged(isChanged ? secret : null);
    };

  return (
    <Topic title={`${identity.user.displayName} · ${t(`settings.role.${identity.role}`)}`}>
      {changed && <Notice tone="good" text={t(`${changed}.saved`)} />}
      <View className="flex-row gap-2">
        <ActionButton
          look="outlined"
          className="flex-1"
          icon={KeyRound}
          label={t(identity.hasPin ? 'pin.change' : 'pin.set')}
          onPress={() => setAsking('pin')}
        />
        <ActionButton
          look="outlined"
          className="flex-1"
          label={t('password.change')}
          onPress={() => setAsking('password')}
        />
      </View>
      <ActionButton
        look="tinted"
        icon={LogOut}
        label={t('settings.signOut')}
        onPress={shiftOpen ? () => setAsking('signOut') : signOut}
      />
      {asking === 'pin' && <PinSheet onClose={closing('pin')} />}
      {asking === 'password' && <PasswordSheet onClose={closing('password')} />}
      {asking === 'signOut' && (
        <Sheet
          icon={LogOut}
          tone="caution"
          title={t('settings.signOutTitle')}
          advice={t('settings.signOutAdvice')}
          onCancel={() => setAsking(null)}
          footer={<ActionButton large label={t('settings.signOutAnyway')} onPress={signOut} />}
        />
      )}
    </Topic>
  );
}
