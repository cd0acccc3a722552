import type { DocumentPickerAsset } from 'expo-document-picker';

export const readPicked = ({ file }: DocumentPickerAsset): Promise<ArrayBuffer> =>
  (file as File).arrayBuffer();
