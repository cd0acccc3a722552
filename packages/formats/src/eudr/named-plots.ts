import { refuse } from '@trace/domain/engine/refusals';
import { readPlotSheet } from '../plots/map-files.ts';
import {
  guessPlotColumns,
  hasPlaces,
  PLOT_FIELDS,
  plotReader,
  type PlotRow,
  type PlotOptions,
} from '../plots/read-plots.ts';
import { RowReader } from '../sheets/row-reader.ts';
import { guessColumns } from '../sheets/sheet.ts';

export type NamedPlot = PlotRow & { name?: string };

/** Like `readPlots`, and gives each shape what stands under one of `names`: its farmer's name, or its reserve's. */
export async function readNamedPlots(
  bytes: Uint8Array,
  fileName: string,
  names: string,
  reading: PlotOptions = {},
): Promise<NamedPlot[]> {
  const sheet = await readPlotSheet(bytes, fileName, PLOT_FIELDS);
  const columns = guessPlotColumns(sheet);
  if (!hasPlaces(sheet, columns)) refuse('not_a_plot_file');
  const named = guessColumns(sheet.headers, [{ key: 'name', label: '', names }]);
  const read = new RowReader(sheet, { ...columns, ...named }, reading);
  const plotOf = plotReader(sheet, read, reading);
  return sheet.rows.map((row, index) => ({ ...plotOf(row, index), name: read.text('name') }));
}
