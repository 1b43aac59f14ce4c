import { CameraView } from 'expo-camera';
import { useEffectEvent, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { abilitiesOf, faultOf, superviseStream } from './browserStream';
import type { CameraFault, CameraFeedProps } from './feed';
import type { SeenCode } from '@giftcards/decoder';
import { scanVideo } from './videoScanner';

const FILL = { position: 'absolute', inset: 0 } as const;

/**
 * expo-camera runs the camera, and our worker reads its picture. Given no `onBarcodeScanned`,
 * expo-camera never starts its own web decoder, which comes from a CDN and blocks the screen.
 */
export function CameraFeed(props: CameraFeedProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const numbering = useEffectEvent(() => props.numbering);
  const reportCodes = useEffectEvent((codes: SeenCode[]) => props.onCodes(codes));
  const reportFault = useEffectEvent((fault: CameraFault) => props.onFault(fault));
  const reportLooking = useEffectEvent(props.onLooking);

  // A layout effect, so that it is in place before expo-camera's own effect opens the stream.
  useLayoutEffect(() => {
    const video = frame.current?.querySelector('video');
    if (!video) return;
    const release = superviseStream(() => reportFault('notStarted'));
    const stop = scanVideo(video, {
      numbering: () => numbering(),
      onStarted: () => void abilitiesOf(video).then((abilities) => reportLooking(abilities)),
      onCodes: (codes) => reportCodes(codes),
      onBroken: () => reportFault('noDecoder'),
    });
    return () => {
      stop();
      release();
    };
  }, []);

  return (
    <div ref={frame} style={FILL} aria-hidden>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing={props.facing}
        enableTorch={props.torch}
        // In a browser, unlike on a tablet, it is "off" that locks the focus.
        autofocus="on"
        onMountError={(error) => props.onFault(faultOf(error))}
      />
    </div>
  );
}
