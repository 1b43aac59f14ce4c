import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { Page } from '@/components/shell/Page';
import { Panel } from '@/components/ui';
import { TransactionDetail } from './TransactionDetail';

export function TransactionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <LandingRedirect />;
  return (
    <Page title={t('history.detail')}>
      <Panel className="my-auto w-full max-w-xl self-center">
        <TransactionDetail id={id} />
      </Panel>
    </Page>
  );
}
