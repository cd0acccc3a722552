import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  /** Called for every frame that shows a code. */
  onCode: (text: string) => void;
  /** Also the barcodes of other issuers' cards. A sack has such codes of its own, so lots are read without. */
  readsBarcodes?: boolean;
  /** The camera was refused, or there is none. */
  onUnavailable: () => void;
}

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const ANY_CODE: BarcodeSettings = {
  barcodeTypes: [
    'qr',
    'pdf417',
    'datamatrix',
    'aztec',
    'code128',
    'code39',
    'code93',
    'codabar',
    'ean13',
    'ean8',
    'itf14',
  ],
};

export default function QrCameraView({ onCode, readsBarcodes, onUnavailable }: Props): ReactNode {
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
        barcodeScannerSettings={readsBarcodes ? ANY_CODE : QR_ONLY}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
