import type { DocumentPickerAsset } from 'expo-document-picker';

/** A browser makes no copy. */
export const forgetPicked = (): void => undefined;

export function openPicked(asset: DocumentPickerAsset): { size: number; read: () => Promise<Uint8Array> } {
  const file = asset.file as File;
  return { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) };
}
