import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  /** Called for every frame that shows a code. */
  onCode: (text: string) => void;
  /** The camera was refused, or there is none. */
  onUnavailable: () => void;
}

const QR_ONLY = { barcodeTypes: ['qr' as const] };

export default function QrCameraView({ onCode, onUnavailable }: Props): ReactNode {
  const [isAllowed, setAllowed] = useState(false);
  const giveUp = useEffectEvent(onUnavailable);
  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setAllowed(true) : giveUp()),
      () => giveUp(),
    );
  }, []);
  return (
    isAllowed && (
      <CameraView
        facing="back"
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
