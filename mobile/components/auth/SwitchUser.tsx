import UsersRound from 'lucide-react-native/icons/users-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, TitlePill, Sheet } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { lock } from '@/lib/session/session';

/** Locks at once. Offline it asks first, since only the server can let anyone back in. */
export function SwitchUser({ compact }: { compact: boolean }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <TitlePill
        compact={compact}
        icon={UsersRound}
        label={t('common.switchUser')}
        onPress={online ? lock : () => setAsking(true)}
      />
      {asking && (
        <Sheet
          icon={WifiOff}
          tone="caution"
          title={t('lock.offlineTitle')}
          advice={t('lock.offline')}
          onCancel={() => setAsking(false)}
          footer={<ActionButton large label={t('lock.anyway')} onPress={lock} />}
        />
      )}
    </>
  );
}
