import { screeningBlocker, type Flaw, type PlotQuality } from '@trace/domain/eudr/reports';
import { sql } from 'kysely';
import { areOneCrop } from '../base/crops.ts';
import { unseenOrg } from '../database/database.ts';
import { readAs, type Reader } from '../sync/parts.ts';
import type { SentPlot } from './check-shapes.ts';
import { datasetsReadBy, type ForestNeeds } from './datasets.ts';
import { inWorker } from './in-worker.ts';
import { screenDuePlots, screeningFor, screeningOf, type PackedScreening } from './screenings.ts';

type Whose = Pick<Flaw, 'producer_id' | 'producer_name' | 'village'>;
type OwnPlot = SentPlot & Whose & { ref: string | null; screening: PackedScreening };

export async function readPlotQuality(services: ForestNeeds, reader: Reader): Promise<PlotQuality> {
  const { orgId } = reader;
  await screenDuePlots(services, [orgId]);
  const whose = sql`producer.id as producer_id, producer.name as producer_name, producer.village`;
  const [{ rows: plots }, { rows: plotless }] = await readAs(services.db, reader, (tx) =>
    Promise.all([
      sql<OwnPlot>`
        select plot.id, ref, geometry::text, area_ha, west, south, east, north, producer.country, ${whose}, ${screeningFor(orgId, orgId)} as screening
        from plots plot, lateral (select * from producers where org_id = ${unseenOrg(orgId)} and id = plot.producer_id offset 0) producer
        where plot.org_id = ${orgId} and plot.deleted_at is null`.execute(tx),
      sql<Whose & { kg: number }>`
        select ${whose}, bought.grams::float8 / 1000 as kg from (
          select producer_id, sum(net_g) as grams from purchases
          where org_id = ${orgId} and deleted_at is null and plot_id is null and not exists (
            select from plots where org_id = ${orgId} and producer_id = purchases.producer_id
              and ${areOneCrop(orgId, 'plots.commodity_id', 'purchases.commodity_id')} and deleted_at is null)
          group by producer_id
        ) bought, lateral (select * from producers where org_id = ${unseenOrg(orgId)} and id = bought.producer_id offset 0) producer`.execute(
        tx,
      ),
    ]),
  );

  const byId = new Map(plots.map((plot) => [plot.id, plot]));
  const geometryOf = (plot?: OwnPlot): Flaw['geometry'] =>
    plot && (JSON.parse(plot.geometry) as Flaw['geometry']);
  function about(plot_id: string): Omit<Flaw, 'kind'> {
    const plot = byId.get(plot_id) as OwnPlot;
    const { ref, producer_id, producer_name, village } = plot;
    return { plot_id, plot_ref: ref, geometry: geometryOf(plot), producer_id, producer_name, village };
  }
  const shapes = plots.map(({ id, geometry, area_ha, west, south, east, north, country }) => ({
    id,
    geometry,
    area_ha,
    west,
    south,
    east,
    north,
    country,
  }));
  const flaws = (await inWorker('checkShapes', shapes)).map((flaw): Flaw => ({
    ...about(flaw.plot_id),
    ...flaw,
    other_geometry: geometryOf(byId.get(flaw.other_plot_id ?? '')),
    other_producer_name: byId.get(flaw.other_plot_id ?? '')?.producer_name,
  }));
  for (const producer of plotless) flaws.push({ kind: 'no_plot', ...producer });
  const datasets = [...new Set((await datasetsReadBy(services, orgId)).map(({ name }) => name))];
  const screened = { clear: 0, loss: 0, not_screened: 0 };
  for (const plot of plots) {
    const screening = screeningOf(plot.screening);
    const kind = screeningBlocker(screening);
    screened[screening.result] += 1;
    if (kind === 'loss') flaws.push({ kind, ...about(plot.id), ha: screening.loss_ha });
    if (kind === 'protected_area') flaws.push({ kind, ...about(plot.id), ha: screening.protected_ha });
    // With no data at all, that would be every plot.
    if (kind === 'not_screened' && datasets.length > 0) flaws.push({ kind, ...about(plot.id) });
  }
  // In the order of an officer's round.
  const { compare } = new Intl.Collator();
  flaws.sort(
    (a, b) => compare(a.village ?? '', b.village ?? '') || compare(a.producer_name, b.producer_name),
  );
  return { plots: plots.length, screened, datasets, flaws };
}
