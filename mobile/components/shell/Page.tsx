import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormFactor } from '@/lib/theme';
import { Banners } from './Banners';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface Props extends TitleBarProps {
  /** The page holds a list, which does its own scrolling. */
  fixed?: boolean;
  children: ReactNode;
}

/** The frame of every screen behind the session gate. */
export function Page({ fixed = false, children, ...titleBar }: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { phone } = useFormFactor();
  useEffect(() => {
    if (Platform.OS === 'web') document.title = titleBar.title;
  }, [titleBar.title]);
  const body = `w-full max-w-[1400px] self-center ${phone ? 'gap-2 p-2' : 'gap-4 p-4'}`;
  return (
    <View
      className="flex-1 bg-paper"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <TitleBar {...titleBar} />
      <View role="main" className="flex-1 bg-canvas" style={{ paddingBottom: bottom }}>
        <Banners />
        {fixed ? (
          <View className={`flex-1 ${body}`}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName={`grow ${body}`}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </View>
  );
}
