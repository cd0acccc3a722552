import type { LocalDb } from '@trace/device/storage/tables';
import type { Export } from '@trace/formats/exports/run';
import { t } from '~/i18n/t';
import { loadFormats } from '~/platform/load-formats';
import { storedIn } from './stored';

export const writeExport = async (db: LocalDb, wanted: Export): Promise<Uint8Array> =>
  (await loadFormats()).writeExport({ ...wanted, translate: t }, storedIn(db));
