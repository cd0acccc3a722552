import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { afterDialogs } from './modal-turn';

/** Hands a file to the user: through the share sheet on a phone, as a download on the web. */
export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  // Android tells of no end to the other app's reading, so a file stays until the next one and no longer.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, name.replace(/[\\/:]/g, '-'));
  file.create({ overwrite: true });
  await Promise.resolve(file.write(bytes));
  await afterDialogs();
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
