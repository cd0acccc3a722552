import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { Platform } from 'react-native';
import type * as Module from './formats';

export type Formats = typeof Module;

export const loadFormats = (): Promise<Formats> => import('./formats');

/** The XLSX writer builds a Blob from bytes, which React Native cannot. */
export const WRITES_XLSX = Platform.OS === 'web';

export const rowsIn =
  (db: LocalDb) =>
  (table: keyof Tables): Promise<unknown[]> =>
    db.selectFrom(table).selectAll().execute();
