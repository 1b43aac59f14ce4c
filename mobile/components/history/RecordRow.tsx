import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Tag, Touchable } from '@/components/ui';
import type { Tone } from '@/lib/theme';

interface Props {
  title: string;
  /** Each on a line of its own. */
  details?: string[];
  figure: string;
  /** A smaller figure under it. */
  beneath?: string;
  /** The figure no longer counts. */
  struck: boolean;
  tag: { label: string; tone: Tone } | null;
  chosen?: boolean;
  /** Without it, the row is only to be read. */
  onPress?: () => void;
}

/** A row of History, of a batch's cards or of a card's activity. */
export function RecordRow({
  title,
  details = [],
  figure,
  beneath,
  struck,
  tag,
  chosen = false,
  onPress,
}: Props): ReactElement {
  const className = `min-h-16 flex-row items-center gap-3 border-t border-line px-5 py-2 web:focus-visible:-outline-offset-4 ${chosen ? 'bg-accent-tint' : 'bg-paper'}`;
  const heading = (
    <AppText strong numberOfLines={2} className="shrink">
      {title}
    </AppText>
  );
  const content = (
    <>
      <View className="flex-1">
        {tag ? (
          <View className="flex-row flex-wrap items-center gap-x-2">
            {heading}
            <Tag {...tag} />
          </View>
        ) : (
          heading
        )}
        {details.map((detail, line) => (
          <AppText key={line} size="small" colour="ink-muted" numberOfLines={2}>
            {detail}
          </AppText>
        ))}
      </View>
      <View className="items-end">
        <AppText
          size="lead"
          strong
          colour={struck ? 'ink-muted' : 'ink'}
          className={struck ? 'line-through' : ''}
        >
          {figure}
        </AppText>
        {beneath !== undefined && (
          <AppText size="small" colour="ink-muted">
            {beneath}
          </AppText>
        )}
      </View>
    </>
  );
  const frame = { testID: 'transaction-row', className, children: content };
  return onPress ? <Touchable {...frame} onPress={onPress} /> : <View {...frame} />;
}
