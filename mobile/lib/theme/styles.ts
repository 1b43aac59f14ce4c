// On the web, a style that is made once becomes a class; any other is worked out on each draw.
import { StyleSheet } from 'react-native';
import { palette, type Colour } from './palette';

export const { PANEL_SHADOW } = StyleSheet.create({
  PANEL_SHADOW: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.04)' },
});

export const INKS = StyleSheet.create(
  Object.fromEntries(Object.entries(palette).map(([name, color]) => [name, { color }])) as Record<
    Colour,
    { color: string }
  >,
);
