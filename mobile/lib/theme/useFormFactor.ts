import { useWindowDimensions } from 'react-native';

export interface FormFactor {
  /** Two panes fit side by side. */
  wide: boolean;
  phone: boolean;
}

export function useFormFactor(): FormFactor {
  const { width } = useWindowDimensions();
  return { wide: width >= 960, phone: width < 640 };
}
