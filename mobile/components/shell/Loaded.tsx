import CircleAlert from 'lucide-react-native/icons/circle-alert';
import History from 'lucide-react-native/icons/history';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, Notice, Placeholder, Spinner } from '@/components/ui';
import { useOnline } from '@/lib/api/connection';
import { useStoreTime } from '@/lib/display';
import type { Read } from '@/lib/reads/read';

/** Says when a copy from the cache was read. */
export function StaleMark({ read }: { read: Read<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const time = useStoreTime();
  if (read.staleSince === null) return null;
  return (
    <Notice
      tone="caution"
      icon={History}
      text={t('reads.stale', { time: time(read.staleSince) })}
    />
  );
}

/** Why a read has no data: it is loading, was refused, or cannot be reached. */
export function NotLoaded({ read }: { read: Read<unknown> }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  if (read.refusal)
    return <Placeholder icon={CircleAlert} tone="danger" title={read.refusal.message} />;
  if (!read.unreachable) return <Spinner />;
  return (
    <Placeholder
      icon={WifiOff}
      tone="caution"
      title={t(online ? 'reads.failing' : 'reads.unreachable')}
      advice={t(online ? 'reads.failingAdvice' : 'reads.unreachableAdvice')}
    >
      {online && <ActionButton look="outlined" label={t('common.retry')} onPress={read.retry} />}
    </Placeholder>
  );
}

interface Props<Data> {
  read: Read<Data>;
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({ read, children }: Props<Data>): ReactElement {
  if (read.data === undefined) return <NotLoaded read={read} />;
  return (
    <>
      <StaleMark read={read} />
      {children(read.data)}
    </>
  );
}
