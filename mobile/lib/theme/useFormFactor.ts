import { useWindowDimensions } from 'react-native';

export interface FormFactor {
  /** Two panes fit side by side. */
  wide: boolean;
  phone: boolean;
  /** A small tablet or a phone, where a keypad and its button fit only if drawn closer. */
  tight: boolean;
}

export function useFormFactor(): FormFactor {
  const { width, height } = useWindowDimensions();
  const wide = width >= 960;
  return { wide, phone: width < 560, tight: height < (wide ? 740 : 1100) };
}
