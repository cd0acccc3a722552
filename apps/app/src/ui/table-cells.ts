import type { Value } from '@trace/formats/grids/grid';
import { isValidElement, type ReactNode } from 'react';
import { t } from '~/i18n/t';
import type { Cells } from './exported';
import type { TableProps } from './table';

/** What a table's cell says: its text, or a badge's word. */
function valueOf(cell: ReactNode): Value {
  if (typeof cell === 'string' || typeof cell === 'number') return cell;
  if (Array.isArray(cell)) return cell.map(valueOf).filter(Boolean).join(' ');
  if (!isValidElement<{ label?: string; children?: ReactNode }>(cell)) return undefined;
  return cell.props.label ? t(cell.props.label) : valueOf(cell.props.children);
}

/** A row as an export has it, in all of the table's columns. */
export function cellsOf<Row>(columns: TableProps<Row>['columns'], row: Row): Cells {
  const cells: Cells = {};
  for (const { title, cell, exported } of columns.filter((column) => column !== false)) {
    const given = exported ? exported(row) : valueOf(cell(row));
    const isSeveral = typeof given === 'object' && given !== null && !(given instanceof Date);
    Object.assign(cells, isSeveral ? given : { [title]: given });
  }
  return cells;
}
