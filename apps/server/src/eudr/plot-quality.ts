import { screeningBlocker, type Flaw, type PlotQuality, type Screening } from '@trace/domain/eudr/reports';
import { sum } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { areOneCrop } from '../base/crops.ts';
import { ownRows, unseenOrg, type OrgTransaction } from '../database/database.ts';
import { readAs, type Reader } from '../sync/parts.ts';
import { datasetsReadBy, type ForestNeeds } from './datasets.ts';
import { screenDuePlots, screeningFor, screeningOf, type PackedScreening } from './screenings.ts';
import { checkDueShapes } from './shape-flaws.ts';
type Whose = Pick<Flaw, 'producer_id' | 'producer_name' | 'village'>;
type Described = Whose & Pick<Flaw, 'plot_id' | 'plot_ref' | 'geometry'>;
type Found = Pick<Flaw, 'kind' | 'other_plot_id' | 'ha'> & { plot_id: string };

const WHOSE = sql`producer.id as producer_id, producer.name as producer_name, producer.village`;

/** The organization's plots, grouped by the result of their screening. */
async function readScreenings(
  tx: OrgTransaction,
  orgId: string,
): Promise<{ screening: Screening; ids: string[] }[]> {
  const { rows } = await sql<{ packed: string | null; ids: string }>`
    select packed, string_agg(id::text, ',') as ids from (
      select id, ${screeningFor(orgId, orgId)}::text as packed from ${ownRows(orgId, 'plots', 'plot')} where deleted_at is null offset 0
    ) screened group by packed`.execute(tx);
  return rows.map(({ packed, ids }) => ({
    screening: screeningOf(JSON.parse(packed ?? 'null') as PackedScreening),
    ids: ids.split(','),
  }));
}

async function readPlotless(tx: OrgTransaction, orgId: string): Promise<Flaw[]> {
  const { rows } = await sql<Flaw>`
    select 'no_plot' as kind, ${WHOSE}, bought.grams::float8 / 1000 as kg from (
      select producer_id, sum(net_g) as grams from purchases
      where org_id = ${orgId} and deleted_at is null and plot_id is null and not exists (
        select from plots where org_id = ${orgId} and producer_id = purchases.producer_id
          and ${areOneCrop(orgId, 'plots.commodity_id', 'purchases.commodity_id')} and deleted_at is null)
      group by producer_id
    ) bought, lateral (select * from producers where org_id = ${unseenOrg(orgId)} and id = bought.producer_id offset 0) producer`.execute(
    tx,
  );
  return rows;
}

/** Adds each plot's boundary and producer. A flaw that names a plot which the reader may not see is left out. */
async function describe(tx: OrgTransaction, orgId: string, found: readonly Found[]): Promise<Flaw[]> {
  const ids = [
    ...new Set(found.flatMap(({ plot_id, other_plot_id }) => [plot_id, other_plot_id ?? plot_id])),
  ];
  const { rows } = await sql<Described>`
    select plot.id as plot_id, ref as plot_ref, geometry, ${WHOSE} from unnest(${ids}::uuid[]) as wanted (id),
      lateral (select * from plots where org_id = ${unseenOrg(orgId)} and id = wanted.id and deleted_at is null offset 0) plot,
      lateral (select * from producers where org_id = ${unseenOrg(orgId)} and id = plot.producer_id offset 0) producer`.execute(
    tx,
  );
  const byId = new Map(rows.map((plot) => [plot.plot_id, plot]));
  return found.flatMap((flaw) => {
    const [plot, other] = [byId.get(flaw.plot_id), byId.get(flaw.other_plot_id)];
    if (!plot || (flaw.other_plot_id && !other)) return [];
    return { ...plot, ...flaw, other_geometry: other?.geometry, other_producer_name: other?.producer_name };
  });
}

/** Where a tile is missing, every plot is not screened, so the caller may want only `mostUnscreened` of those listed. */
export async function readPlotQuality(
  services: ForestNeeds,
  reader: Reader,
  mostUnscreened = Infinity,
): Promise<PlotQuality> {
  const { orgId } = reader;
  await Promise.all([screenDuePlots(services, [orgId]), checkDueShapes(services.db, orgId)]);
  const datasets = [...new Set((await datasetsReadBy(services, orgId)).map(({ name }) => name))];
  const screened = { clear: 0, loss: 0, not_screened: 0 };

  const flaws = await readAs(services.db, reader, async (tx) => {
    const stored = await sql<{ flaw: Found }>`
      select jsonb_strip_nulls(to_jsonb(shape_flaws) - 'org_id') as flaw from shape_flaws
      where org_id = ${orgId} order by kind, plot_id`.execute(tx);
    const [found, unscreened] = [stored.rows.map(({ flaw }) => flaw), [] as string[][]];
    for (const { screening, ids } of await readScreenings(tx, orgId)) {
      const kind = screeningBlocker(screening);
      screened[screening.result] += ids.length;
      if (kind === 'not_screened') unscreened.push(ids);
      else if (kind === 'loss' || kind === 'protected_area')
        for (const plot_id of ids)
          found.push({ kind, plot_id, ha: kind === 'loss' ? screening.loss_ha : screening.protected_ha });
    }
    // Without any forest data, no plot is listed as not screened, since that would be all of them.
    for (const plot_id of unscreened.flat().slice(0, datasets.length > 0 ? mostUnscreened : 0))
      found.push({ kind: 'not_screened', plot_id });
    return [...(await describe(tx, orgId, found)), ...(await readPlotless(tx, orgId))];
  });

  // In the order of an officer's round.
  const { compare } = new Intl.Collator();
  flaws.sort(
    (a, b) => compare(a.village ?? '', b.village ?? '') || compare(a.producer_name, b.producer_name),
  );
  return { plots: sum(Object.values(screened), Number), screened, datasets, flaws };
}
