import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OPERATION_ICONS } from '@/components/cards/operationIcons';
import { AppText, IconDisc, Scroller, Touchable } from '@/components/ui';
import { useStoreTime } from '@/lib/display';
import { DESK_ROUTES } from '@/lib/counter/store';
import { useOpenShift } from '@/lib/session/workplace';
import { PANEL_SHADOW, useFormFactor } from '@/lib/theme';

const TILES = [
  { name: 'sell', route: DESK_ROUTES.sell, icon: OPERATION_ICONS.sell },
  { name: 'redeem', route: DESK_ROUTES.redeem, icon: OPERATION_ICONS.redeem },
  { name: 'load', route: DESK_ROUTES.load, icon: OPERATION_ICONS.load },
  { name: 'loyalty', route: DESK_ROUTES.loyalty, icon: OPERATION_ICONS.loyalty },
  { name: 'bulk', route: DESK_ROUTES.bulk, icon: Layers },
  { name: 'history', route: '/history', icon: History },
  { name: 'report', route: '/report', icon: ChartColumn },
  { name: 'shift', route: '/shift', icon: Clock },
] as const;

/** Stacked, the tiles have only the room that the keypad leaves. */
function useIsTight(): boolean {
  const { tight, wide } = useFormFactor();
  return tight || !wide;
}

interface TileProps {
  label: string;
  detail: string;
  icon: LucideIcon;
  route: string;
}

function Tile({ label, detail, icon, route }: TileProps): ReactElement {
  const { phone } = useFormFactor();
  const tight = useIsTight();
  return (
    <Touchable
      aria-label={label}
      onPress={() => router.navigate(route)}
      style={PANEL_SHADOW}
      className={`flex-1 flex-row items-center rounded-2xl border border-line bg-paper ${tight ? 'gap-3 px-3 py-2' : 'gap-4 p-4'}`}
    >
      <IconDisc icon={icon} size={tight ? 44 : 64} />
      <View className="flex-1">
        <AppText size={phone ? 'body' : 'lead'} strong>
          {label}
        </AppText>
        {(!phone || route === '/shift') && (
          <AppText size="small" colour="ink-muted">
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function HomeTiles(): ReactElement {
  const { t } = useTranslation();
  const tight = useIsTight();
  const shift = useOpenShift();
  const time = useStoreTime();
  const opened = t('shift.openedBy', { time: time(shift.openedAt), name: shift.userName });
  const gap = tight ? 'gap-2' : 'gap-4';
  return (
    <Scroller>
      <View role="navigation" className={`grow ${gap}`}>
        {[0, 2, 4, 6].map((start) => (
          <View key={start} className={`grow flex-row ${gap}`}>
            {TILES.slice(start, start + 2).map(({ name, route, icon }) => (
              <Tile
                key={name}
                route={route}
                icon={icon}
                label={t(`home.${name}`)}
                detail={name === 'shift' ? opened : t(`home.detail.${name}`)}
              />
            ))}
          </View>
        ))}
      </View>
    </Scroller>
  );
}
