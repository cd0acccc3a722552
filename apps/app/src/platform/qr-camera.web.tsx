import { lazy } from 'react';

export const QrCamera = lazy(async () => {
  const [view, { prepareZXingModule }] = await Promise.all([
    import('./qr-camera-view'),
    import('barcode-detector'),
  ]);
  // Left alone, the decoder fetches its binary from a CDN, which fails offline.
  prepareZXingModule({ overrides: { locateFile: () => '/zxing_reader.wasm' } });
  return view;
});
