import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/lib/theme';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

interface Props {
  icon: LucideIcon;
  title: string;
  advice?: string;
  tone?: Tone;
  /** What to do next: buttons, stacked. */
  children?: ReactNode;
}

/** What a pane shows when it is empty, waiting or failed. */
export function Placeholder({ icon, title, advice, tone, children }: Props): ReactElement {
  return (
    <View className="grow items-center justify-center gap-3 p-4">
      <IconDisc icon={icon} tone={tone} size={64} />
      <View role={tone === 'danger' ? 'alert' : undefined} className="max-w-md gap-1">
        <AppText size="lead" strong className="text-center">
          {title}
        </AppText>
        {advice !== undefined && (
          <AppText colour="ink-muted" className="text-center">
            {advice}
          </AppText>
        )}
      </View>
      {children ? <View className="mt-2 w-full max-w-sm gap-2">{children}</View> : null}
    </View>
  );
}
