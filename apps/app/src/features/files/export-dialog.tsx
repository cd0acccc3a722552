import type { Value } from '@trace/formats/exports/grid';
import { EXPORTS, MEDIA_TYPES, type Format } from '@trace/formats/exports/kinds';
import { isValidElement, useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { msg, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import { Button } from '~/ui/button';
import { Dialog } from '~/ui/dialog';
import { Column } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import type { TableColumn } from '~/ui/table';
import { Text } from '~/ui/text';
import { loadFormats, rowsIn, WRITES_XLSX } from './load-formats';

export type ExportedRecords = 'producers' | 'plots' | 'purchases';

const FORMAT_LABELS: Record<Format, string> = {
  xlsx: msg('Excel (XLSX)'),
  csv: msg('CSV'),
  geojson: msg('GeoJSON'),
  kml: msg('Google Earth (KML)'),
};

/** What a table's cell says: its text, or a badge's word. */
function valueOf(cell: ReactNode): Value {
  if (typeof cell === 'string' || typeof cell === 'number') return cell;
  if (Array.isArray(cell)) return cell.map(valueOf).filter(Boolean).join(' ');
  if (!isValidElement<{ label?: string; children?: ReactNode }>(cell)) return undefined;
  return cell.props.label ? t(cell.props.label) : valueOf(cell.props.children);
}

interface Props<Row> {
  title: string;
  /** Every row of the list, under its filters. */
  readRows: () => Promise<Row[]>;
  columns: readonly TableColumn<Row>[];
  records?: ExportedRecords;
  onClose: () => void;
}

export function ExportDialog<Row extends { id: string }>({
  title,
  readRows,
  columns,
  records,
  onClose,
}: Props<Row>): ReactNode {
  const { db } = useDevice();
  const [writing, setWriting] = useState<Format>();
  const offered: Format[] = records ? EXPORTS[records] : ['xlsx', 'csv'];

  async function write(format: Format): Promise<Uint8Array> {
    const [formats, rows] = await Promise.all([loadFormats(), readRows()]);
    if (records) {
      const held = await formats.loadHeld(formats.IMPORTERS[records].tables, rowsIn(db));
      return formats.writeRecords(
        records,
        format,
        held,
        rows.map(({ id }) => id),
      );
    }
    const lines = rows.map((row) =>
      columns.flatMap((column) =>
        Object.entries<Value>(column.exported?.(row) ?? { [column.title]: valueOf(column.cell(row)) }),
      ),
    );
    const headers = lines[0]?.map(([header]) => header) ?? [];
    return formats.writeGrid(
      title,
      [headers, ...lines.map((line) => line.map(([, value]) => value))],
      format,
    );
  }
  async function save(format: Format): Promise<void> {
    setWriting(format);
    const isSaved = await tryAction(async () =>
      saveFile(`${title}.${format}`, await write(format), MEDIA_TYPES[format]),
    );
    setWriting(undefined);
    if (isSaved) onClose();
  }

  return (
    <Dialog title={t('Export')} onClose={onClose}>
      <Text color="muted">{t('The file holds every row that matches the search and the filters.')}</Text>
      <Column gap={8}>
        {offered
          .filter((format) => format !== 'xlsx' || WRITES_XLSX)
          .map((format) => (
            <Button
              key={format}
              label={t(FORMAT_LABELS[format])}
              busy={writing === format}
              onPress={() => save(format)}
            />
          ))}
      </Column>
    </Dialog>
  );
}
