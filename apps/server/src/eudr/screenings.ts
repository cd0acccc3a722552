import type { Screening } from '@trace/domain/eudr/reports';
import type { ScreenedShape } from '@trace/formats/forest/screen';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import { rowsOf } from '../database/database.ts';
import { HAS_BOUNDARY } from '../farms/boundary.ts';
import { listDatasets, unpackDatasets, type ForestNeeds } from './datasets.ts';
import { inWorker } from './in-worker.ts';

const PLOTS_PER_RUN = 20_000;
const ROWS_PER_QUERY = 1000;

/** One at a time, which bounds the memory and keeps two requests from doing the same work. */
const turn = new Mutex();

const HOLDS = sql`found.org_id = plot.org_id and found.plot_id = plot.id
  and found.plot_version = plot.version and found.edition = (select forest_edition())`;

/** What is known of the row named `plot`, as JSON for `screeningOf`. */
export const SCREENING = sql`(
  select json_build_array(found.result, found.loss_ha, found.protected_ha, found.protected_area, found.datasets, found.screened_on, (
    select result from overrules
    where org_id = plot.org_id and plot_id = plot.id and deleted_at is null
      and geometry = plot.geometry and area_ha = plot.area_ha
      and (result = 'loss' or (loss_ha >= found.loss_ha and protected_ha >= found.protected_ha))))
  from screenings found where ${HOLDS})`;

export type PackedScreening =
  [Screening['result'], number, number, string | null, string[], string, Screening['result'] | null] | null;

export function screeningOf(packed: PackedScreening): Screening {
  const [result, loss_ha, protected_ha, protected_area, datasets, screened_on, decided] = packed ?? [
    'not_screened' as const,
    0,
    0,
    null,
    [],
    null,
    null,
  ];
  return {
    result: decided ?? result,
    loss_ha,
    protected_ha,
    protected_area,
    datasets,
    screened_on,
    overruled: decided !== null,
  };
}

type DuePlot = ScreenedShape & { org_id: string; plot_id: string; plot_version: number };

/** Screens each plot that is new, was edited or has not met the present data. Says whether there is any data. */
export function screenDuePlots(services: ForestNeeds, orgIds?: readonly string[]): Promise<boolean> {
  const { db } = services;
  const due = (table: string): ReturnType<typeof sql> => sql`
    select org_id, id as plot_id, version as plot_version, geometry, area_ha from ${sql.table(table)} plot
    where ${orgIds ? sql`org_id = any(${orgIds}::uuid[])` : sql`true`}
      and ${HAS_BOUNDARY} and not exists (select from screenings found where ${HOLDS})`;

  return turn.runExclusive(async () => {
    for (;;) {
      // Before the datasets: if they change in between, the results are of an old edition and are made again.
      const { rows: editions } = await sql<{
        edition: string | null;
      }>`select forest_edition() as edition`.execute(db);
      const [edition, datasets] = [editions[0]?.edition, await listDatasets(services)];
      if (!edition) return false;
      const { rows: plots } =
        await sql<DuePlot>`${due('plots')} union all ${due('supplier_plots')} limit ${PLOTS_PER_RUN}`.execute(
          db,
        );
      if (plots.length === 0) return true;

      const findings = await inWorker('screen', { files: await unpackDatasets(services, datasets), plots });
      const screened_on = new Date().toISOString().slice(0, 10);
      const rows = plots.map(({ org_id, plot_id, plot_version }, index) => ({
        org_id,
        plot_id,
        plot_version,
        edition,
        screened_on,
        ...findings[index],
      }));
      for (let from = 0; from < rows.length; from += ROWS_PER_QUERY) {
        await sql`insert into screenings select * from ${rowsOf('screenings', rows.slice(from, from + ROWS_PER_QUERY))}
          on conflict (org_id, plot_id) do update set
            (plot_version, edition, result, loss_ha, protected_ha, protected_area, datasets, screened_on) =
            (excluded.plot_version, excluded.edition, excluded.result, excluded.loss_ha, excluded.protected_ha,
             excluded.protected_area, excluded.datasets, excluded.screened_on)`.execute(db);
      }
      if (plots.length < PLOTS_PER_RUN) return true;
    }
  });
}
