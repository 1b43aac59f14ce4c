import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { PANEL_SHADOW, useFormFactor } from '@/lib/theme';

interface Props extends ViewProps {
  /** No padding, for lists that run to the edge. */
  flush?: boolean;
}

export function Panel({ flush = false, className = '', ...rest }: Props): ReactElement {
  const { tight } = useFormFactor();
  const spacing = flush ? 'overflow-hidden' : tight ? 'gap-2 p-3' : 'gap-3 p-5';
  return (
    <View
      className={`rounded-2xl border border-line bg-paper ${spacing} ${className}`}
      style={PANEL_SHADOW}
      {...rest}
    />
  );
}
