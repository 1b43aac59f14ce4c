import type { Numbering } from '@giftcards/rules';
import type { CameraType } from 'expo-camera';
import type { SeenCode } from '@giftcards/decoder';

export type CameraFault = 'noCamera' | 'insecure' | 'notStarted' | 'noDecoder';

export interface CameraAbilities {
  hasTorch: boolean;
  canFlip: boolean;
}

/** What the tablet's and the browser's `CameraFeed` both take. */
export interface CameraFeedProps {
  facing: CameraType;
  torch: boolean;
  numbering: Numbering;
  /** Codes in view can be reported from now on. */
  onLooking: (abilities: CameraAbilities) => void;
  /** The codes of one frame. */
  onCodes: (codes: SeenCode[]) => void;
  onFault: (fault: CameraFault) => void;
}
