import Constants from 'expo-constants';
import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCameraAccess } from '@/components/camera';
import { PrintButton } from '@/components/receipt/PrintButton';
import { Page } from '@/components/shell/Page';
import { ActionButton, AppText, FactLine, Panes, Scroller } from '@/components/ui';
import { canPairPrinter, pairPrinter } from '@/lib/print/printer';
import { letterhead } from '@/lib/print/receiptSlips';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
import { deviceId } from '@/lib/storage/device';
import { usePreferences } from '@/lib/storage/preferences';
import { PersonTopic } from './PersonTopic';
import { Topic } from './Topic';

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
  const { identity } = useWorkplace();
  const store = useChosenStore();
  return (
    <Topic title={t('settings.tablet')}>
      <View>
        <FactLine label={t('tablets.name')} value={identity.tablet?.name ?? '–'} />
        <FactLine label={t('settings.merchant')} value={identity.merchant.name} />
        <FactLine label={t('settings.store')} value={store?.name ?? '–'} />
        <FactLine label={t('settings.version')} value={Constants.expoConfig?.version ?? '–'} />
        <FactLine label={t('settings.device')} value={deviceId()} />
      </View>
      {identity.role === 'manager' && (
        <ActionButton
          look="outlined"
          label={t('tablets.title')}
          onPress={() => router.push('/tablets')}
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
            <PersonTopic />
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
