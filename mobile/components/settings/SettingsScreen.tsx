import Constants from 'expo-constants';
import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCameraAccess } from '@/components/camera';
import { PrintButton } from '@/components/receipt/PrintButton';
import { Page } from '@/components/shell/Page';
import { ActionButton, AppText, FactLine, Panel, Panes, Scroller, Sheet } from '@/components/ui';
import { canPairPrinter, pairPrinter } from '@/lib/print/printer';
import { letterhead } from '@/lib/print/receiptSlips';
import { signOut } from '@/lib/session/session';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
import { deviceId } from '@/lib/storage/device';
import { usePreferences } from '@/lib/storage/preferences';

function Topic({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Panel>
      <AppText role="heading" aria-level={2} size="lead" strong>
        {title}
      </AppText>
      {children}
    </Panel>
  );
}

function PrinterTopic(): ReactElement {
  const { t } = useTranslation();
  const printer = usePreferences((preferences) => preferences.printer);
  const testSlip = {
    ...letterhead(useWorkplace(), useChosenStore()?.id ?? ''),
    title: t('settings.testPrint'),
    marks: [],
    sections: [{ lines: [{ label: t('settings.testLine'), value: '0123456789' }] }],
  };
  // Pairing rejects only when the picker is dismissed, which leaves things as they were.
  const pair = (): void => void pairPrinter().catch(() => undefined);
  return (
    <Topic title={t('settings.printer')}>
      <AppText colour="ink-soft">
        {canPairPrinter ? (printer?.name ?? t('settings.noPrinter')) : t('settings.systemPrinter')}
      </AppText>
      {canPairPrinter && <ActionButton look="tinted" label={t('settings.pair')} onPress={pair} />}
      <PrintButton slip={testSlip} label={t('settings.testPrint')} />
    </Topic>
  );
}

function ScanningTopic(): ReactElement {
  const { t } = useTranslation();
  const { status, obstacle, ask, openSettings } = useCameraAccess();
  return (
    <Topic title={t('settings.scanning')}>
      <FactLine
        label={t('settings.camera')}
        value={t(`settings.cameraStatus.${obstacle ?? status}`)}
      />
      {obstacle === null && (status === 'notAsked' || status === 'denied') && (
        <ActionButton look="tinted" label={t('settings.allowCamera')} onPress={ask} />
      )}
      {status === 'blocked' && openSettings && (
        <ActionButton look="tinted" label={t('settings.openSettings')} onPress={openSettings} />
      )}
      <ActionButton
        look="outlined"
        icon={ScanLine}
        label={t('readerTest.title')}
        onPress={() => router.push('/reader-test')}
      />
    </Topic>
  );
}

function TabletTopic(): ReactElement {
  const { t } = useTranslation();
  const { identity, shift, shiftElsewhere } = useWorkplace();
  const store = useChosenStore();
  const [asking, setAsking] = useState(false);
  const shiftOpen = shift !== null || shiftElsewhere !== null;
  return (
    <Topic title={t('settings.tablet')}>
      <View>
        <FactLine
          label={t('settings.user')}
          value={`${identity.user.displayName} · ${t(`settings.role.${identity.role}`)}`}
        />
        <FactLine label={t('settings.merchant')} value={identity.merchant.name} />
        <FactLine label={t('settings.store')} value={store?.name ?? '–'} />
        <FactLine label={t('settings.version')} value={Constants.expoConfig?.version ?? '–'} />
        <FactLine label={t('settings.device')} value={deviceId()} />
      </View>
      <ActionButton
        look="tinted"
        icon={LogOut}
        label={t('settings.signOut')}
        onPress={shiftOpen ? () => setAsking(true) : signOut}
      />
      {asking && (
        <Sheet
          icon={LogOut}
          tone="caution"
          title={t('settings.signOutTitle')}
          advice={t('settings.signOutAdvice')}
          onCancel={() => setAsking(false)}
          footer={<ActionButton large label={t('settings.signOutAnyway')} onPress={signOut} />}
        />
      )}
    </Topic>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page title={t('settings.title')}>
      <Panes
        main="first"
        first={
          <Scroller>
            <TabletTopic />
          </Scroller>
        }
        second={
          <Scroller>
            <PrinterTopic />
            <ScanningTopic />
          </Scroller>
        }
      />
    </Page>
  );
}
