import type { Numbering } from '@giftcards/rules';
import type { CameraType } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RoundButton } from '@/components/ui';
import { CameraFeed } from '@/lib/camera/CameraFeed';
import { flipCamera } from '@/lib/camera/facing';
import type { CameraAbilities, CameraFault } from '@/lib/camera/feed';
import { useCardWatch } from '@/lib/camera/useCardWatch';
import { AimingFrame } from './AimingFrame';
import { SightingCaption } from './SightingCaption';

/** Not an `aspectRatio`, which Yoga would keep in a low pane by narrowing the picture. */
const TALLEST_PICTURE = 3 / 4;

interface Props {
  numbering: Numbering;
  facing: CameraType;
  continuous: boolean;
  onCard: (number: string) => void;
  onFault: (fault: CameraFault) => void;
}

export function LiveView({ numbering, facing, continuous, onCard, onFault }: Props): ReactElement {
  const { t } = useTranslation();
  const [abilities, setAbilities] = useState<CameraAbilities | null>(null);
  const [torch, setTorch] = useState(false);
  const [maxHeight, setMaxHeight] = useState<number>();
  const { sighting, start, see, takeAgain } = useCardWatch({ numbering, continuous }, onCard);

  return (
    <View className="flex-1 gap-2 bg-ink p-3">
      {/* Filling a tall pane would crop away half of what the camera sees and reads. */}
      <View className="absolute inset-0 items-center justify-center">
        <View
          className="h-full w-full"
          style={{ maxHeight }}
          onLayout={({ nativeEvent }) => setMaxHeight(nativeEvent.layout.width * TALLEST_PICTURE)}
        >
          <CameraFeed
            facing={facing}
            torch={torch}
            numbering={numbering}
            onLooking={(found) => {
              start();
              setAbilities(found);
            }}
            onCodes={see}
            onFault={onFault}
          />
        </View>
      </View>
      <View className="z-10 h-12 flex-row justify-end gap-2">
        {abilities?.hasTorch && (
          <RoundButton
            icon={torch ? FlashlightOff : Flashlight}
            label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )}
        {abilities?.canFlip !== false && (
          <RoundButton
            icon={SwitchCamera}
            label={t(`camera.flip.${facing}`)}
            onPress={flipCamera}
          />
        )}
      </View>
      <AimingFrame sighting={sighting} />
      <SightingCaption
        sighting={sighting}
        starting={abilities === null}
        continuous={continuous}
        onTakeAgain={takeAgain}
      />
    </View>
  );
}
