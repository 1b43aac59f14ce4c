import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { ActionButton, AppText, IconDisc } from '@/components/ui';
import { flipCamera } from '@/lib/camera/facing';
import type { CameraFault } from '@/lib/camera/feed';
import { recheckCameraAccess, useCameraAccess } from '@/lib/camera/useCameraAccess';

type Problem = CameraFault | 'notAsked' | 'denied' | 'blocked';
type Remedy = 'allow' | 'settings' | 'askAgain' | 'retry' | 'otherCamera';

/** Below this the buttons need the icon's room. */
const ICON_FROM_HEIGHT = 330;

const REMEDIES: Record<Problem | 'blockedInBrowser', Remedy[]> = {
  notAsked: ['allow'],
  denied: ['allow', 'settings'],
  blocked: ['settings'],
  blockedInBrowser: ['askAgain'],
  noCamera: ['retry'],
  insecure: [],
  // The remembered side may be the one that is missing or broken.
  notStarted: ['retry', 'otherCamera'],
  noDecoder: ['retry'],
};

interface Props {
  problem: Problem;
  onRetry: () => void;
  onTypeInstead: () => void;
}

/** Why the camera is not scanning, what may mend it, and the way on without it. */
export function CameraProblem({ problem, onRetry, onTypeInstead }: Props): ReactElement {
  const { t } = useTranslation();
  const { ask, openSettings } = useCameraAccess();
  const [height, setHeight] = useState(0);
  const state = problem === 'blocked' && !openSettings ? 'blockedInBrowser' : problem;
  const isInvitation = state === 'notAsked';

  const actions: Record<Remedy, () => void> = {
    allow: ask,
    askAgain: ask,
    settings: () => openSettings?.(),
    retry: () => {
      recheckCameraAccess();
      onRetry();
    },
    otherCamera: () => {
      flipCamera();
      onRetry();
    },
  };

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      contentContainerClassName="grow items-center justify-center gap-3 p-3"
    >
      {height >= ICON_FROM_HEIGHT && (
        <IconDisc
          icon={isInvitation ? Camera : CameraOff}
          tone={isInvitation ? 'accent' : 'caution'}
          size={64}
        />
      )}
      <View role={isInvitation ? undefined : 'alert'} className="max-w-md gap-1">
        <AppText size="lead" strong className="text-center">
          {t(`camera.states.${state}.title`)}
        </AppText>
        <AppText size="small" colour="ink-muted" className="text-center">
          {t(`camera.states.${state}.advice`)}
        </AppText>
      </View>
      <View className="w-full max-w-sm flex-row flex-wrap gap-2">
        {REMEDIES[state].map((remedy, place) => (
          <ActionButton
            key={remedy}
            look={place === 0 ? 'filled' : 'outlined'}
            label={t(`camera.remedies.${remedy}`)}
            onPress={actions[remedy]}
            className="grow"
          />
        ))}
        <ActionButton
          look="outlined"
          label={t('camera.typeInstead')}
          onPress={onTypeInstead}
          className="grow"
        />
      </View>
    </ScrollView>
  );
}
