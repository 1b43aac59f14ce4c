import type { Numbering } from '@giftcards/rules';
import { useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFacing } from '@/lib/camera/facing';
import type { CameraFault } from '@/lib/camera/feed';
import { useCameraAccess } from '@/lib/camera/useCameraAccess';
import { useIsForeground } from '@/lib/camera/useIsForeground';
import { useKeysAre } from '@/lib/reader/useKeyTarget';
import { CameraProblem } from './CameraProblem';
import { LiveView } from './LiveView';

interface Props {
  numbering: Numbering;
  onCard: (number: string) => void;
  onTypeInstead: () => void;
  /** Takes card after card without a pause, and several at once. */
  continuous?: boolean;
}

function CameraOrProblem({ onTypeInstead, continuous = false, ...rest }: Props): ReactElement {
  const { status, obstacle } = useCameraAccess();
  const { facing } = useFacing();
  const [fault, setFault] = useState<CameraFault | null>(null);

  if (status === 'unknown') return <View className="flex-1 bg-ink" />;
  const problem = obstacle ?? (status === 'granted' ? fault : status);
  if (problem) {
    return (
      <CameraProblem
        problem={problem}
        onRetry={() => setFault(null)}
        onTypeInstead={onTypeInstead}
      />
    );
  }
  // The key closes one camera before the other opens.
  return (
    <LiveView key={facing} facing={facing} continuous={continuous} onFault={setFault} {...rest} />
  );
}

/** Reads cards with the camera, which it holds only while its screen is in front, under no sheet. */
export function Viewfinder(props: Props): ReactElement {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isCovered = useKeysAre('covered');
  return (
    <View className="flex-1 overflow-hidden rounded-2xl bg-canvas">
      {isFocused && isForeground && !isCovered && <CameraOrProblem {...props} />}
    </View>
  );
}
