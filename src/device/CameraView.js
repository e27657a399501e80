import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { View } from 'react-native';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';

import { toUri } from './filePaths';
import { lifecycle } from './lifecycle';

// The device is undefined both while cameras are being listed and when there is none.
const DISCOVERY_TIMEOUT_MS = 5000;

/** @param {import('./types').CameraViewProps} props */
export function CameraView({
  ref,
  isFlashOn = false,
  onReady,
  onError,
  style,
}) {
  const device = useCameraDevice('back');
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => lifecycle.subscribe(setIsForeground), []);

  const reportMissingCamera = useEffectEvent(() =>
    onError(new Error('the phone has no back camera')),
  );
  useEffect(() => {
    const timer = device
      ? undefined
      : setTimeout(() => reportMissingCamera(), DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const flashMode = isFlashOn && device.hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode },
        {},
      );
      return { uri: toUri(filePath), mimeType: 'image/jpeg' };
    },
  }));

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isForeground}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onError}
    />
  );
}
