import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Sheet } from '@/components/ui';
import { useWorkplace } from '@/lib/session/workplace';
import { SignInForm } from './SignInForm';

interface Props {
  /** The same person signs in again, before their session runs out. */
  renewing?: boolean;
  label?: string;
}

/** Signs someone in over the current screen, so that they land on the action in hand. */
export function HandOverButton({ renewing = false, label }: Props): ReactElement {
  const { t } = useTranslation();
  const { merchant, user } = useWorkplace().identity;
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  const purpose = renewing ? 'renew' : 'handOver';
  return (
    <>
      <ActionButton
        look={renewing ? 'outlined' : 'tinted'}
        icon={ShieldCheck}
        label={label ?? t(`${purpose}.button`)}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet
          icon={ShieldCheck}
          title={t(`${purpose}.title`)}
          advice={t(`${purpose}.advice`)}
          onCancel={close}
        >
          <SignInForm
            merchantCode={merchant.code}
            userCode={renewing ? user.userCode : ''}
            onSignedIn={close}
          />
        </Sheet>
      )}
    </>
  );
}
