import { getDocumentAsync } from 'expo-document-picker';
import { afterDialogs } from './modal-turn';
import { readPicked } from './read-picked';

export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export async function pickFile(): Promise<PickedFile | undefined> {
  await afterDialogs();
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  return (
    asset && {
      name: asset.name,
      size: asset.size ?? 0,
      read: async () => new Uint8Array(await readPicked(asset)),
    }
  );
}
