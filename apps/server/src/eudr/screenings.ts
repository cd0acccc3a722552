import type { Screening } from '@trace/domain/eudr/reports';
import type { ScreenedShape } from '@trace/formats/forest/screen';
import { Mutex } from 'async-mutex';
import { sql, type RawBuilder } from 'kysely';
import { rowsOf } from '../database/database.ts';
import { HAS_BOUNDARY } from '../farms/boundary.ts';
import { datasetsReadBy, listDatasets, unpackDatasets, type ForestNeeds } from './datasets.ts';
import { inWorker } from './in-worker.ts';

const PLOTS_PER_RUN = 20_000;
const ROWS_PER_QUERY = 1000;

/** One at a time, which bounds the memory and keeps two requests from doing the same work. */
const turn = new Mutex();

/**
 * Stands in `reader_id` for a screening against the operator's data. One against an organization's own data
 * has that organization's id.
 */
const OPERATOR = '00000000-0000-0000-0000-000000000000';

/** The present edition of a reader's forest data, or null while it has none. */
const editionOf = (readerId: string): RawBuilder<string | null> =>
  readerId === OPERATOR ? sql`(select forest_edition())` : sql`(select forest_edition(${readerId}::uuid))`;

const holdsFor = (readerIds: readonly string[]): RawBuilder<unknown> => sql`
  found.org_id = plot.org_id and found.plot_id = plot.id and found.plot_version = plot.version
  and (${sql.join(
    readerIds.map((id) => sql`(reader_id = ${id} and edition = ${editionOf(id)})`),
    sql` or `,
  )})`;

/**
 * What `readerId` knows of the row named `plot`, as JSON for `screeningOf`. The operator's data, the reader's
 * and the plot owner's all count, and the worst finding holds. It is null until the plot has been screened
 * against all of them.
 */
export function screeningFor(ownerId: string, readerId: string): RawBuilder<unknown> {
  const readerIds = [...new Set([OPERATOR, readerId, ownerId])];
  const isOwners = sql`(reader_id = ${ownerId} and ${ownerId !== readerId})`;
  return sql`(
    select case when count(*) over () = num_nonnulls(${sql.join(readerIds.map(editionOf))})
      then json_build_array(found.result, found.loss_ha, found.protected_ha, found.protected_area, found.datasets, found.screened_on, (
        select result from overrules
        where org_id = plot.org_id and plot_id = plot.id and deleted_at is null
          and geometry = plot.geometry and area_ha = plot.area_ha
          and (result = 'loss' or (loss_ha >= found.loss_ha and protected_ha >= found.protected_ha))), ${isOwners}) end
    from screenings found where ${holdsFor(readerIds)}
    order by result = 'not_screened', loss_ha desc, protected_ha desc, ${isOwners}, reader_id limit 1)`;
}

export type PackedScreening =
  | [
      Screening['result'],
      number,
      number,
      string | null,
      string[],
      string,
      Screening['result'] | null,
      boolean,
    ]
  | null;

export function screeningOf(packed: PackedScreening): Screening {
  const [result, loss_ha, protected_ha, protected_area, datasets, screened_on, decided, by_owners_data] =
    packed ?? ['not_screened' as const, 0, 0, null, [], null, null, false];
  return {
    result: decided ?? result,
    loss_ha,
    protected_ha,
    protected_area,
    datasets,
    screened_on,
    overruled: decided !== null,
    by_owners_data,
  };
}

type DuePlot = ScreenedShape & { org_id: string; plot_id: string; plot_version: number };

/** Screens each plot that is new, was edited or has not met this reader's present data. Says whether there is any data. */
async function screenWith(
  services: ForestNeeds,
  reader_id: string,
  orgIds?: readonly string[],
): Promise<boolean> {
  const { db } = services;
  const due = (table: string): RawBuilder<unknown> => sql`
    select org_id, id as plot_id, version as plot_version, geometry, area_ha from ${sql.table(table)} plot
    where ${orgIds ? sql`org_id = any(${orgIds}::uuid[])` : sql`true`}
      and ${HAS_BOUNDARY} and not exists (select from screenings found where ${holdsFor([reader_id])})`;
  for (;;) {
    // The edition is read before the datasets. If they change in between, the results bear an old edition and
    // are made again.
    const { rows: editions } = await sql<{
      edition: string | null;
    }>`select ${editionOf(reader_id)} as edition`.execute(db);
    const edition = editions[0]?.edition;
    if (!edition) return false;
    const datasets = await (reader_id === OPERATOR
      ? listDatasets(services)
      : datasetsReadBy(services, reader_id));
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
      reader_id,
      edition,
      screened_on,
      ...findings[index],
    }));
    for (let from = 0; from < rows.length; from += ROWS_PER_QUERY) {
      await sql`insert into screenings select * from ${rowsOf('screenings', rows.slice(from, from + ROWS_PER_QUERY))}
        on conflict (org_id, plot_id, reader_id) do update set
          (plot_version, edition, result, loss_ha, protected_ha, protected_area, datasets, screened_on) =
          (excluded.plot_version, excluded.edition, excluded.result, excluded.loss_ha, excluded.protected_ha,
           excluded.protected_area, excluded.datasets, excluded.screened_on)`.execute(db);
    }
    if (plots.length < PLOTS_PER_RUN) return true;
  }
}

/** Brings the plots of some organizations, or of all, up to date with the operator's data, their own and a reader's. */
export function screenDuePlots(
  services: ForestNeeds,
  orgIds?: readonly string[],
  readerId?: string,
): Promise<boolean> {
  return turn.runExclusive(async () => {
    const found = [await screenWith(services, OPERATOR, orgIds)];
    for (const { org_id } of await services.db
      .selectFrom('forest_datasets')
      .select('org_id')
      .distinct()
      .execute()) {
      if (org_id && org_id === readerId) found.push(await screenWith(services, org_id, orgIds));
      else if (org_id && (orgIds?.includes(org_id) ?? true))
        found.push(await screenWith(services, org_id, [org_id]));
    }
    return found.includes(true);
  });
}
