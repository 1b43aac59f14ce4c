import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type ScrollView } from 'react-native';

/** Scrolls a form to its end when the keyboard opens, so that its button is not covered. */
export function useKeepEndInView(): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', () => scroller.current?.scrollToEnd());
    return () => shown.remove();
  }, []);
  return scroller;
}
