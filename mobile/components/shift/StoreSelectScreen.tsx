import type { Store } from '@giftcards/rules';
import { router } from 'expo-router';
import StoreIcon from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/shell/Page';
import { ActionButton, ListRow, Notice, Pane, Placeholder, Tag } from '@/components/ui';
import { useChosenStore, useWorkplace } from '@/lib/session/workplace';
import { usePreferences } from '@/lib/storage/preferences';

export function StoreSelectScreen(): ReactElement {
  const { t } = useTranslation();
  const { identity, shift, shiftElsewhere } = useWorkplace();
  const { stores } = identity;
  const chosen = useChosenStore();
  const isManager = identity.role === 'manager';
  const canChoose = (store: Store): boolean =>
    shift ? store.id === shift.storeId : shiftElsewhere === null && (store.active || isManager);

  const prompt = stores.length === 0 ? 'none' : shiftElsewhere === null ? 'prompt' : 'elsewhere';

  function choose(store: Store): void {
    usePreferences.setState({ storeId: store.id });
    router.dismissTo('/shift');
  }

  return (
    <Page title={t('stores.title')} landing={!chosen}>
      <Pane alone>
        <Placeholder
          icon={StoreIcon}
          title={t(`stores.${prompt}`)}
          advice={t(`stores.${prompt}Advice`)}
        />
        {shiftElsewhere !== null && <Notice tone="caution" text={shiftElsewhere} />}
        {shift && <Notice tone="neutral" text={t('stores.locked')} />}
        {stores.map((store) => (
          <ListRow
            key={store.id}
            title={store.name}
            disabled={!canChoose(store)}
            onPress={() => choose(store)}
          >
            {store.id === chosen?.id && <Tag tone="accent" label={t('stores.current')} />}
            {!store.active && <Tag tone="caution" label={t('stores.inactive')} />}
          </ListRow>
        ))}
        {shiftElsewhere !== null && isManager && (
          <ActionButton
            look="outlined"
            label={t('shift.all')}
            onPress={() => router.push('/shifts')}
          />
        )}
      </Pane>
    </Page>
  );
}
