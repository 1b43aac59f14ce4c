import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { palette } from '@/lib/theme';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  run?: string;
}

export function RoundButton({ icon: Icon, label, onPress, disabled, run }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      run={run}
      className={`h-12 w-12 items-center justify-center rounded-full ${disabled ? 'bg-well' : 'bg-accent-tint'}`}
    >
      <Icon color={disabled ? palette['line-strong'] : palette.accent} size={22} />
    </Touchable>
  );
}
