import { getDocumentAsync } from 'expo-document-picker';
import { afterDialogs } from './modal-turn';
import { forgetPicked, openPicked } from './read-picked';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  await afterDialogs();
  forgetPicked();
  const picked = await getDocumentAsync({ base64: false }).catch((error: { code?: string }) => {
    // The second tap of a double one, while the first one's picker is opening.
    if (error.code !== 'ERR_PICKING_IN_PROGRESS') throw error;
  });
  const asset = picked?.assets?.[0];
  return asset && { name: asset.name, ...openPicked(asset) };
}
