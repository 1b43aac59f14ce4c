import { CameraView, type BarcodeSettings } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraFeedProps } from './feed';

// Android reports one code a frame, so asking for UPC or EAN would let one hide the card's code.
const CARD_SYMBOLOGIES: BarcodeSettings = {
  barcodeTypes: ['code128', 'code39', 'itf14', 'codabar', 'qr', 'pdf417', 'datamatrix', 'aztec'],
};

/** The camera with the platform's decoder. `autofocus` stays unset, since "on" locks the focus. */
export function CameraFeed({
  facing,
  torch,
  onLooking,
  onCodes,
  onFault,
}: CameraFeedProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing={facing}
      enableTorch={torch}
      barcodeScannerSettings={CARD_SYMBOLOGIES}
      onCameraReady={() => onLooking({ hasTorch: facing === 'back', canFlip: true })}
      onBarcodeScanned={({ raw, data, type }) => onCodes([{ text: raw ?? data, symbology: type }])}
      onMountError={() => onFault('notStarted')}
    />
  );
}
