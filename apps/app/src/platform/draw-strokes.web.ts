import { PHOTO_TYPE } from '@trace/domain/values/photo-key';
import type { Strokes } from './draw-strokes';

const SCALE = 2;

export function drawStrokes({ path, width, height }: Strokes): Promise<string> {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: width * SCALE,
    height: height * SCALE,
  });
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(SCALE, SCALE);
  Object.assign(pen, { fillStyle: 'white', lineWidth: 2.5, lineCap: 'round', lineJoin: 'round' });
  pen.fillRect(0, 0, width, height);
  pen.stroke(new Path2D(path));
  return Promise.resolve(canvas.toDataURL(PHOTO_TYPE, 0.8).split(',')[1] as string);
}
