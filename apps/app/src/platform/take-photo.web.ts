import { refuse } from '@trace/domain/engine/refusals';
import { MAX_PHOTO_PIXELS, PHOTO_TYPE } from '@trace/domain/values/photo-key';
import { getDocumentAsync } from 'expo-document-picker';
import type { PhotoSource } from './take-photo';

/** A phone's browser offers its camera in the file picker. */
export const PHOTO_SOURCES: readonly PhotoSource[] = ['files'];

/** Drawing it anew turns it upright, and leaves behind the place and time that a camera writes into it. */
export async function takePhoto(): Promise<string | undefined> {
  const file = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  const picture = await createImageBitmap(file).catch(() => refuse('not_a_photo'));
  const scale = Math.min(1, MAX_PHOTO_PIXELS / Math.max(picture.width, picture.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(picture.width * scale - 0.5) || 1;
  canvas.height = Math.ceil(picture.height * scale - 0.5) || 1;
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  // JPEG has no transparency, and would show it as black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(picture, 0, 0, canvas.width, canvas.height);
  picture.close();
  return canvas.toDataURL(PHOTO_TYPE, 0.8).split(',')[1];
}
