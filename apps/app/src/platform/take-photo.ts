import { refuse } from '@trace/domain/engine/refusals';
import { MAX_PHOTO_PIXELS } from '@trace/domain/values/photo-key';
import { Directory } from 'expo-file-system';
import ImagePicker from 'react-native-image-crop-picker';
import { afterDialogs } from './modal-turn';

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

/** The app's own folder on Android, and never the user's gallery. */
const OWN_PICTURES = /^.*\/Android\/data\/[^/]+\/files\/Pictures\//;

/**
 * The database has the one copy that an erasure can reach. On Android the picker also leaves the camera's picture
 * and the reduced one in a folder that its `clean` does not empty. It makes that folder again when it needs it.
 */
async function removeCopies(path: string): Promise<void> {
  const folder = OWN_PICTURES.exec(path)?.[0];
  if (folder) new Directory(folder).delete();
  await ImagePicker.clean();
}

/** A JPEG in base64, or nothing if the user backs out. */
export async function takePhoto(source: PhotoSource): Promise<string | undefined> {
  await afterDialogs();
  try {
    const { data, path } = await (source === 'camera'
      ? ImagePicker.openCamera(OPTIONS)
      : ImagePicker.openPicker(OPTIONS));
    // What cannot be removed now goes with the next photo.
    await removeCopies(path).catch(() => undefined);
    // Every JPEG starts with the same three bytes.
    return data?.startsWith('/9j/') ? data : refuse('not_a_photo');
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return undefined;
    if (code === 'E_NO_CAMERA_PERMISSION' || code === 'E_NO_LIBRARY_PERMISSION') refuse('photo_not_allowed');
    throw error;
  }
}
