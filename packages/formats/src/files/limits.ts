import { refuse } from '@trace/domain/engine/refusals';

export const MAX_ROWS = 100_000;
export const MAX_COLUMNS = 1000;
const MAX_MB = 100;
export const MAX_BYTES = MAX_MB * 1024 * 1024;

export function checkSize(bytes: number): void {
  if (bytes > MAX_BYTES) refuse('file_too_large', { maximum: MAX_MB });
}

export function checkRowCount(rows: number): void {
  if (rows > MAX_ROWS) refuse('file_too_many_rows', { maximum: MAX_ROWS });
}
