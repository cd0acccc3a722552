import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

/** The picker copies each file into the cache and never deletes it. A list of members would outlive their erasure there. */
export function forgetPicked(): void {
  const copies = new Directory(Paths.cache, 'DocumentPicker');
  if (copies.exists) copies.delete();
}

export function openPicked({ uri }: DocumentPickerAsset): { size: number; read: () => Promise<Uint8Array> } {
  const copy = new File(uri);
  let bytes: Promise<Uint8Array> | undefined;
  // On Android, the size that the picker reports is missing for a file from a cloud drive.
  return { size: copy.size, read: () => (bytes ??= copy.bytes().finally(forgetPicked)) };
}
