import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 350;

/** Briefly covers its parent, so that a second tap meant for Confirm lands on no button here. */
export function TapGuard(): ReactElement | null {
  const [guarding, setGuarding] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  // A tablet drops a view that draws nothing, unless it is told not to.
  return guarding ? <View collapsable={false} className="absolute inset-0" /> : null;
}
