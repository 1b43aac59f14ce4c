import KeyRound from 'lucide-react-native/icons/key-round';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TitlePill } from '@/components/ui';
import { useWorkplace } from '@/lib/session/workplace';
import { PinSheet } from './PinSheet';

/** Stands by, in nobody's way, until the person has a PIN. */
export function PinOffer({ compact }: { compact: boolean }): ReactElement {
  const { t } = useTranslation();
  const { hasPin } = useWorkplace().identity;
  const [setting, setSetting] = useState(false);
  return (
    <>
      {!hasPin && (
        <TitlePill
          compact={compact}
          icon={KeyRound}
          label={t('pin.set')}
          onPress={() => setSetting(true)}
        />
      )}
      {setting && <PinSheet onClose={() => setSetting(false)} />}
    </>
  );
}
