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

interface Props {
  prefixes: readonly string[];
  facing: CameraType;
  continuous: boolean;
  onCard: (number: string) => void;
  onFault: (fault: CameraFault) => void;
}

export function LiveView({ prefixes, facing, continuous, onCard, onFault }: Props): ReactElement {
  const { t } = useTranslation();
  const [abilities, setAbilities] = useState<CameraAbilities | null>(null);
  const [torch, setTorch] = useState(false);
  const { sighting, start, see, take } = useCardWatch({ prefixes, continuous, onCard });

  return (
    <View className="flex-1 gap-3 bg-ink p-3">
      <CameraFeed
        facing={facing}
        torch={torch}
        prefixes={prefixes}
        onLooking={(found) => {
          start();
          setAbilities(found);
        }}
        onCodes={see}
        onFault={onFault}
      />
      <AimingFrame sighting={sighting} />
      <SightingCaption
        sighting={sighting}
        starting={abilities === null}
        continuous={continuous}
        onTakeAgain={take}
      />
      <View className="absolute end-3 top-3 gap-2">
        {abilities?.canFlip !== false && (
          <RoundButton
            icon={SwitchCamera}
            label={t(`camera.flip.${facing}`)}
            onPress={flipCamera}
          />
        )}
        {abilities?.hasTorch && (
          <RoundButton
            icon={torch ? FlashlightOff : Flashlight}
            label={t(torch ? 'camera.torchOff' : 'camera.torchOn')}
            onPress={() => setTorch(!torch)}
          />
        )}
      </View>
    </View>
  );
}
