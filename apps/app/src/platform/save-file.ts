import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a file to the user: through the share sheet on a phone, as a download on the web. */
export async function saveFile(name: string, bytes: Uint8Array, type: string): Promise<void> {
  const file = new File(Paths.cache, name.replace(/[\\/:]/g, '-'));
  file.create({ overwrite: true });
  await Promise.resolve(file.write(bytes));
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
}
