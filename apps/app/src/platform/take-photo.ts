import { refuse } from '@trace/domain/engine/refusals';
import { MAX_PHOTO_PIXELS } from '@trace/domain/values/photo-key';
import ImagePicker from 'react-native-image-crop-picker';

export type PhotoSource = 'camera' | 'files';

export const PHOTO_SOURCES: readonly PhotoSource[] = ['camera', 'files'];

const OPTIONS = {
  mediaType: 'photo',
  includeBase64: true,
  forceJpg: true,
  compressImageMaxWidth: MAX_PHOTO_PIXELS,
  compressImageMaxHeight: MAX_PHOTO_PIXELS,
  compressImageQuality: 0.8,
} as const;

/** A JPEG in base64, or nothing if the user backs out. */
export async function takePhoto(source: PhotoSource): Promise<string | undefined> {
  try {
    const { data } = await (source === 'camera'
      ? ImagePicker.openCamera(OPTIONS)
      : ImagePicker.openPicker(OPTIONS));
    void ImagePicker.clean().catch(() => undefined);
    // Every JPEG starts with the same three bytes.
    return data?.startsWith('/9j/') ? data : refuse('not_a_photo');
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return undefined;
    if (code === 'E_NO_CAMERA_PERMISSION' || code === 'E_NO_LIBRARY_PERMISSION') refuse('photo_not_allowed');
    throw error;
  }
}
