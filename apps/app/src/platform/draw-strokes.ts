import type { View } from 'react-native';
import type { ComponentRef } from 'react';

/** Lines drawn by hand, as one SVG path on a sheet of this size. */
export interface Strokes {
  path: string;
  width: number;
  height: number;
}

/** As a JPEG in base64. A phone takes a picture of the view that shows them. */
export function drawStrokes({ width, height }: Strokes, view: ComponentRef<typeof View>): Promise<string> {
  // Required, not imported: the package would have its sources checked by our stricter compiler settings.
  const { captureRef } = require('react-native-view-shot') as {
    captureRef: (view: unknown, options: object) => Promise<string>;
  };
  return captureRef(view, { format: 'jpg', quality: 0.8, result: 'base64', width, height });
}
