import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

interface Props {
  /** Called for every frame that shows a code. */
  onCode: (text: string) => void;
  /**
   * Whether to read the barcodes on other issuers' cards too. It is off for lots, since a sack has barcodes
   * of its own.
   */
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
    'upc_a',
    'ean8',
    'itf14',
  ],
};

/** What a code holds, the same on every phone, so that a card scanned on one is found on another. */
function textOf({ type, data, raw }: BarcodeScanningResult): string | undefined {
  // Android's `data` is only a summary, such as the name on a contact card. Where there is none, it is the word "null".
  const text = raw ?? data;
  if (text === 'null') return undefined;
  // iOS drops the zero that an EAN-13 starts with, and Android then calls it a UPC-A.
  return type === 'ean13' || type === 'upc_a' ? text.padStart(13, '0') : text;
}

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
        onBarcodeScanned={(result) => {
          const text = textOf(result);
          if (text) onCode(text);
        }}
        onMountError={onUnavailable}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
