import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/lib/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  onPress: () => void;
  disabled?: boolean;
  /** Tags or figures at the end of the row. */
  children?: ReactNode;
}

/** A bordered choice that leads somewhere. */
export function ListRow({
  title,
  detail,
  onPress,
  disabled = false,
  children,
}: Props): ReactElement {
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      className={`min-h-[72px] flex-row items-center gap-3 rounded-2xl border border-line px-4 py-2 ${disabled ? 'bg-well' : 'bg-paper'}`}
    >
      <View className="flex-1">
        <AppText size="lead" strong colour={disabled ? 'ink-muted' : 'ink'}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText size="small" colour="ink-muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
      {!disabled && <ChevronRight color={palette['ink-muted']} size={22} />}
    </Touchable>
  );
}
