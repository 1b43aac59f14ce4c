import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

interface Props {
  label: string;
  value: string;
  strong?: boolean;
  /** Something that must not be overlooked, such as a variance. */
  flagged?: boolean;
}

export function FactLine({ label, value, strong = false, flagged = false }: Props): ReactElement {
  return (
    <View
      className={`flex-row justify-between gap-4 py-0.5 ${flagged ? '-mx-2 rounded-lg bg-danger-tint px-2' : ''}`}
    >
      <AppText
        strong={strong || flagged}
        colour={flagged ? 'danger' : strong ? 'ink' : 'ink-soft'}
        className="shrink"
      >
        {label}
      </AppText>
      <AppText
        strong={strong || flagged}
        colour={flagged ? 'danger' : 'ink'}
        className="max-w-[65%] shrink-0 text-right"
      >
        {value}
      </AppText>
    </View>
  );
}
