import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, FactLine, Tag } from '@/components/ui';
import type { Slip } from '@/lib/print/slip';

function Note({ text }: { text: string | null | undefined }): ReactElement | null {
  return text ? (
    <AppText size="small" colour="ink-muted" className="text-center">
      {text}
    </AppText>
  ) : null;
}

/** A slip on screen, line for line as it prints. */
export function SlipView({ slip }: { slip: Slip }): ReactElement {
  return (
    <View role="article" aria-label={slip.title} className="w-full max-w-xl self-center">
      <View className="items-center gap-1 pb-3">
        <AppText role="heading" aria-level={2} size="lead" strong className="text-center">
          {slip.title}
        </AppText>
        <Note text={[slip.heading, slip.subheading].filter(Boolean).join(' · ')} />
        <Note text={slip.address} />
        {slip.marks.length > 0 && (
          <View className="flex-row flex-wrap justify-center gap-2">
            {slip.marks.map((mark) => (
              <Tag key={mark} tone="caution" label={mark} />
            ))}
          </View>
        )}
      </View>
      {slip.sections.map(({ title, lines, text }, section) => (
        <View key={section} className="border-t border-line-firm py-2 web:border-dashed">
          {title !== undefined && (
            <AppText strong className="py-0.5">
              {title}
            </AppText>
          )}
          {lines.map((line, at) => (
            <FactLine key={at} {...line} />
          ))}
          {text !== undefined && <AppText colour="ink-soft">{text}</AppText>}
        </View>
      ))}
      <Note text={slip.footer} />
    </View>
  );
}
