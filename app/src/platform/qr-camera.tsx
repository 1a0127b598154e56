import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { mayUseCamera } from './pick-photo';

export interface QrCameraProps {
  /** Called for each frame that shows a code, until the camera is unmounted. */
  onCode: (text: string) => void;
  /** The person said no, or there is no camera. */
  onUnavailable: () => void;
}

/** The back camera's view, filling its parent. */
export function QrCamera({ onCode, onUnavailable }: QrCameraProps): ReactElement | null {
  const [allowed, setAllowed] = useState(false);
  const answer = useEffectEvent((granted: boolean) =>
    granted ? setAllowed(true) : onUnavailable(),
  );
  useEffect(() => {
    mayUseCamera().then(answer, () => answer(false));
  }, []);
  return allowed ? (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ raw, data }) => onCode(raw ?? data)}
      onMountError={onUnavailable}
    />
  ) : null;
}
