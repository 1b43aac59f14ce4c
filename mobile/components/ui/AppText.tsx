import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { INKS, type Colour } from '@/lib/theme';

const SIZES = {
  small: 'text-small',
  body: 'text-body',
  lead: 'text-lead',
  title: 'text-title',
  figure: 'text-figure',
  hero: 'text-hero',
};

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  strong?: boolean;
  colour?: Colour;
}

export function AppText({
  size = 'body',
  strong = false,
  colour = 'ink',
  className = '',
  ...rest
}: Props): ReactElement {
  return (
    <Text
      className={`${SIZES[size]} ${strong ? 'font-strong' : 'font-plain'} ${className}`}
      style={INKS[colour]}
      maxFontSizeMultiplier={size === 'figure' || size === 'hero' ? 1.2 : 2}
      {...rest}
    />
  );
}
