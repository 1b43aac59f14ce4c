import type { Tablet } from '@giftcards/rules';
import TabletIcon from 'lucide-react-native/icons/tablet';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded } from '@/components/shell/Loaded';
import { StorePage } from '@/components/shell/StorePage';
import { ActionButton, AppText, Panel, Placeholder, Scroller, Tag } from '@/components/ui';
import { useStoreTime } from '@/lib/display';
import { useTablets } from '@/lib/reads/staff';
import { useWorkplace } from '@/lib/session/workplace';
import { RenameSheet, SignOutSheet } from './TabletSheets';

function TabletRow({ tablet, storeId }: { tablet: Tablet; storeId: string }): ReactElement {
  const { t } = useTranslation();
  const time = useStoreTime(storeId);
  const isThis = useWorkplace().identity.tablet?.id === tablet.id;
  const [asking, setAsking] = useState<'rename' | 'signOut' | null>(null);
  const names = tablet.signedIn.map(({ userName: name, locked }) =>
    locked ? t('tablets.locked', { name }) : name,
  );
  const sheet = { tablet, onClose: () => setAsking(null) };
  return (
    <Panel role="group" aria-label={tablet.name} className="flex-row flex-wrap items-center">
      <View className="min-w-48 flex-1">
        <View className="flex-row flex-wrap items-center gap-2">
          <AppText size="lead" strong className="shrink">
            {tablet.name}
          </AppText>
          {isThis && <Tag tone="accent" label={t('stores.current')} />}
        </View>
        <AppText>{names.join(', ') || t('tablets.nobody')}</AppText>
        <AppText size="small" colour="ink-muted">
          {t('tablets.lastSeen', { time: time(tablet.lastSeenAt) })}
        </AppText>
      </View>
      <View className="flex-row gap-2">
        <ActionButton
          look="outlined"
          label={t('tablets.rename')}
          onPress={() => setAsking('rename')}
        />
        <ActionButton
          look="outlined"
          label={t('settings.signOut')}
          disabled={names.length === 0}
          onPress={() => setAsking('signOut')}
        />
      </View>
      {asking === 'rename' && <RenameSheet {...sheet} />}
      {asking === 'signOut' && <SignOutSheet {...sheet} />}
    </Panel>
  );
}

function TabletList({ storeId }: { storeId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Loaded read={useTablets(storeId)}>
      {({ tablets }) => (
        <Scroller>
          {tablets.length === 0 && (
            <Placeholder
              icon={TabletIcon}
              title={t('tablets.none')}
              advice={t('tablets.noneAdvice')}
            />
          )}
          {tablets.map((tablet) => (
            <TabletRow key={tablet.id} tablet={tablet} storeId={storeId} />
          ))}
        </Scroller>
      )}
    </Loaded>
  );
}

export function TabletsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StorePage title={t('tablets.title')}>
      {(storeId) => <TabletList storeId={storeId} />}
    </StorePage>
  );
}
