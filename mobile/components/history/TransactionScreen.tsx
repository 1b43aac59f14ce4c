import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LandingRedirect } from '@/components/shell/LandingRedirect';
import { Page } from '@/components/shell/Page';
import { Pane } from '@/components/ui';
import { TransactionDetail } from './TransactionDetail';

export function TransactionScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!id) return <LandingRedirect />;
  return (
    <Page title={t('history.detail')}>
      <Pane alone>
        <TransactionDetail id={id} />
      </Pane>
    </Page>
  );
}
