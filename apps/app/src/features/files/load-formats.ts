import type { LocalDb, Tables } from '@trace/device/storage/tables';
import type * as Module from './formats';

export type Formats = typeof Module;

export const loadFormats = (): Promise<Formats> => import('./formats');

export const rowsIn =
  (db: LocalDb) =>
  (table: keyof Tables): Promise<unknown[]> =>
    db.selectFrom(table).selectAll().execute();
