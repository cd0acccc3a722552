import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const readPicked = ({ uri }: DocumentPickerAsset): Promise<ArrayBuffer> => new File(uri).arrayBuffer();
