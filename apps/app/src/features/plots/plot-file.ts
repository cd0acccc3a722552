import type { Device } from '@trace/device/device';
import type { LocalDb } from '@trace/device/storage/tables';
import type { Intent } from '@trace/domain/commands/run';
import { plotCommands } from '@trace/domain/plots/commands';
import { refuse, type Problem } from '@trace/domain/refusals';
import { fold } from '@trace/domain/text';
import { readGeoJsonPlots } from '@trace/formats/plots/geojson';
import type { PlotRow } from '@trace/formats/plots/plot-row';
import { newId } from '~/data/ids';
import type { PickedFile } from '~/platform/pick-file';

const MAX_FILE_MB = 100;

export interface FilePlot extends PlotRow {
  /** The id that it gets when it is added. */
  id: string;
  producer?: { id: string; name: string };
}

/** Plots whose properties name a producer by code come already assigned. */
export async function readPlotFile(db: LocalDb, file: PickedFile): Promise<FilePlot[]> {
  if (file.size > MAX_FILE_MB * 1024 * 1024) refuse('file_too_large', { maximum: MAX_FILE_MB });
  const rows = readGeoJsonPlots(await file.read());
  const members = await db
    .selectFrom('producers')
    .select(['id', 'name', 'code'])
    .where('deleted_at', 'is', null)
    .execute();
  const byCode = new Map(members.map((member) => [fold(member.code), member]));
  return rows.map((row) => {
    const codes = Object.entries(row.properties).filter(([key]) => /producer|farmer|member/i.test(key));
    return Object.assign(row, {
      id: newId(),
      producer: codes.map(([, code]) => byCode.get(fold(code))).find(Boolean),
    });
  });
}

export const isReady = (plot: FilePlot): boolean => plot.problems.length === 0 && plot.producer !== undefined;

/** Adds the plots that are ready, leaving out any that their producer already has. Returns the others. */
export async function addPlots(
  device: Device,
  plots: FilePlot[],
  commodity_id: string,
): Promise<{ added: number; left: FilePlot[] }> {
  const stored = await device.db
    .selectFrom('plots')
    .select(['producer_id', 'geometry'])
    .where('deleted_at', 'is', null)
    .execute();
  const held = new Set(
    stored.map(({ producer_id, geometry }) => JSON.stringify([producer_id, geometry.coordinates])),
  );
  const problems = new Map<string, Problem | undefined>();
  const sent: (Intent & { id: string })[] = [];
  for (const { id, ref, geometry, area_ha, producer } of plots.filter(isReady)) {
    if (held.has(JSON.stringify([producer?.id, geometry?.coordinates])))
      problems.set(id, { code: 'plot_exists', details: {} });
    else
      sent.push({
        id,
        command: plotCommands.create,
        data: { id, ref, geometry, area_ha, commodity_id, producer_id: producer?.id },
      });
  }
  (await device.runAll(sent)).forEach(({ problem }, index) => problems.set(sent[index]?.id ?? '', problem));

  const left = plots.flatMap((plot) => {
    const problem = problems.get(plot.id);
    if (problem) return [{ ...plot, problems: [problem] }];
    return isReady(plot) ? [] : [plot];
  });
  return { added: plots.length - left.length, left };
}
