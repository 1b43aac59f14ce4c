import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconDisc } from '@/components/ui';
import type { Sighting } from '@/lib/camera/cardWatch';
import { palette, type Colour } from '@/lib/theme';

const CORNERS = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
];
const COLOURS: Record<Sighting['kind'], Colour> = {
  taken: 'good',
  lingering: 'paper',
  foreign: 'danger',
  several: 'caution',
};
/** Dims everything outside the frame, so that white corners show against a white card. */
const DIMMED_AROUND = { boxShadow: `0 0 0 1000px ${palette.scrim}` };

/** Where to hold the card. A guide only: a code anywhere in the picture is read. */
export function AimingFrame({ sighting }: { sighting: Sighting | null }): ReactElement {
  const borderColor = palette[sighting ? COLOURS[sighting.kind] : 'paper'];
  return (
    <View aria-hidden className="pointer-events-none flex-1 items-center justify-center px-4">
      <View
        className="h-full max-h-72 w-full max-w-md items-center justify-center rounded-2xl"
        style={DIMMED_AROUND}
      >
        {CORNERS.map((corner) => (
          <View key={corner} className={`absolute h-10 w-10 ${corner}`} style={{ borderColor }} />
        ))}
        {sighting?.kind === 'taken' && <IconDisc icon={Check} tone="good" size={72} />}
      </View>
    </View>
  );
}
