import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { palette } from '@/lib/theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** There is room for the icon only. */
  compact: boolean;
}

export function TitlePill({ compact, ...button }: Props): ReactElement {
  const { icon: Icon, label, onPress } = button;
  if (compact) return <RoundButton {...button} />;
  return (
    <Touchable
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-2 rounded-full bg-accent-tint px-4"
    >
      <Icon color={palette.accent} size={22} />
      <AppText strong colour="accent">
        {label}
      </AppText>
    </Touchable>
  );
}
