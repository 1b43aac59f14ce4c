import type { LucideIcon } from 'lucide-react-native';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Gift from 'lucide-react-native/icons/gift';
import Star from 'lucide-react-native/icons/star';
import Wallet from 'lucide-react-native/icons/wallet';
import type { DeskAction } from '@/lib/counter/state';

export const OPERATION_ICONS: Record<DeskAction, LucideIcon> = {
  sell: Gift,
  load: CirclePlus,
  redeem: Wallet,
  loyalty: Star,
};
