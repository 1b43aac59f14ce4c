import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '@/lib/theme';
import { Banners } from './Banners';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps {
  children: ReactNode;
}

/**
 * The frame of every screen behind the session gate. It never scrolls: each `Pane` in it does,
 * above a footer that keeps the main button in view.
 */
export function Page({ children, ...titleBar }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { tight } = useFormFactor();
  useEffect(() => {
    if (Platform.OS === 'web') document.title = titleBar.title;
  }, [titleBar.title]);
  return (
    <View
      className="flex-1 bg-paper"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <TitleBar {...titleBar} />
      <View role="main" className="flex-1 bg-canvas" style={{ paddingBottom: bottom }}>
        <Banners />
        <View
          className={`w-full max-w-[1400px] flex-1 self-center ${tight ? 'gap-2 p-2' : 'gap-4 p-4'}`}
        >
          {children}
        </View>
      </View>
    </View>
  );
}
