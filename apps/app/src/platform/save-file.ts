import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { afterDialogs } from './modal-turn';

/** Hands a file to the user: through the share sheet on a phone, as a download on the web. */
export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  // Android does not say when the receiving app has finished reading the file. So each file stays until the
  // next one is saved.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name.replace(/[\\/:]/g, '-'));
  file.create({ overwrite: true });
  await Promise.resolve(file.write(bytes));
  await afterDialogs();
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
