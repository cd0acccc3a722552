import type { Screening } from '@trace/domain/eudr/reports';
import type { Lot } from '@trace/domain/lots/records';
import type { PlotGeometry } from '@trace/domain/plots/geometry';
import { massOf, toKg } from '@trace/domain/quantity';
import { refuse } from '@trace/domain/refusals';
import { sql } from 'kysely';
import { enterOrg, readOrg, unseenOrg, type OrgTransaction } from '../database/database.ts';
import { firstLotsOf, plotsOfPurchases, type FirstLot } from '../lots/disclosure.ts';
import { readUpstream, type Upstream } from '../lots/trace.ts';
import { HAS_BOUNDARY } from '../plots/boundary.ts';
import type { Services } from '../services.ts';
import { screenDuePlots, SCREENING, screeningOf, type PackedScreening } from './screenings.ts';

/** As it is, before any disclosure. It must not leave the server. */
export interface SourcePlot {
  id: string;
  ownerId: string;
  ref: string | null;
  area_ha: number;
  country: string;
  producerKey: string;
  producerName?: string;
  /** On the word of a supplier outside the platform. */
  isDeclared: boolean;
  lots: FirstLot[];
  /** Each is read only if it was asked for. */
  geometry: PlotGeometry;
  screening: Screening;
}

/** A lot, and all the ground that it came from. */
export interface Provenance {
  orgId: string;
  lot: Pick<Lot, 'id' | 'code' | 'state' | 'claims'> & { commodity: string; kg: number };
  upstream: Upstream;
  firstLots: FirstLot[];
  plots: SourcePlot[];
}

export interface Wanted {
  geometry?: boolean;
  screening?: boolean;
}

type PackedPlot = [
  lotIds: string[],
  country: string | null,
  producerName: string | null,
  id: string,
  ref: string | null,
  area_ha: number,
  geometry: PlotGeometry,
  screening: PackedScreening,
];

async function readPlotsOf(
  tx: OrgTransaction,
  ownerId: string,
  lots: FirstLot[],
  wanted: Wanted,
): Promise<SourcePlot[]> {
  const byId = new Map(lots.map((lot) => [lot.lotId, lot]));
  const ids = (isBought: boolean): string[] =>
    lots.filter(({ origin }) => Boolean(origin) === isBought).map(({ lotId }) => lotId);
  const columns = sql`plot.id, plot.ref, plot.area_ha,
    ${wanted.geometry ? sql`plot.geometry` : sql`null`}, ${wanted.screening ? SCREENING : sql`null`}`;
  await enterOrg(tx, ownerId);
  const { rows } = await sql<{ packed: string | null }>`
    select json_agg(packed order by id)::text as packed from (
      select plot.id, json_build_array(used.lot_ids, null, null, ${columns}) as packed
      from (${plotsOfPurchases(ownerId, ids(true))}) used,
        lateral (select * from plots where org_id = ${unseenOrg(ownerId)} and id = used.plot_id offset 0) plot
      where ${HAS_BOUNDARY}
      union all
      select plot.id, json_build_array(array[plot.lot_id], plot.country, plot.producer_name, ${columns})
      from supplier_plots plot where org_id = ${ownerId} and lot_id = any(${ids(false)}::uuid[]) and deleted_at is null
    ) found`.execute(tx);

  return (JSON.parse(rows[0]?.packed ?? '[]') as PackedPlot[]).map(
    ([lotIds, country, declaredName, id, ref, area_ha, geometry, screening]) => {
      const own = lotIds.map((lotId) => byId.get(lotId) as FirstLot);
      const { origin, lotId } = own[0] as FirstLot;
      return {
        id,
        ownerId,
        ref,
        area_ha,
        geometry,
        screening: screeningOf(screening),
        lots: own,
        isDeclared: !origin,
        country: (origin?.country ?? country) as string,
        producerKey: origin?.producer_id ?? (declaredName ? `${lotId} ${declaredName}` : id),
        producerName: origin?.producer_name ?? declaredName ?? undefined,
      };
    },
  );
}

async function readWithin(
  tx: OrgTransaction,
  orgId: string,
  lotId: string,
  wanted: Wanted,
): Promise<Provenance> {
  const { qty_g, unit, density, ...lot } =
    (await tx
      .selectFrom('lots')
      .innerJoin('commodities', 'commodities.id', 'lots.commodity_id')
      .select(['lots.id', 'code', 'state', 'claims', 'qty_g', 'lots.unit', 'density', 'name as commodity'])
      .where('lots.org_id', '=', orgId)
      .where('lots.id', '=', lotId)
      .executeTakeFirst()) ?? refuse('no_such_record');
  const upstream = await readUpstream(tx, lotId);
  const firstLots = firstLotsOf(upstream);
  const plots: SourcePlot[][] = [];
  for (const [ownerId, lots] of Map.groupBy(firstLots, (first) => first.orgId))
    plots.push(await readPlotsOf(tx, ownerId, lots, wanted));
  return {
    orgId,
    lot: { ...lot, kg: toKg(massOf({ unit, density }, qty_g)) },
    upstream,
    firstLots,
    plots: plots.flat(),
  };
}

/** Plots that are due for screening get it first, so that no answer rests on an old boundary or old data. */
export async function readProvenance(
  services: Services,
  orgId: string,
  lotId: string,
  wanted: Wanted,
): Promise<Provenance> {
  const read = (): Promise<Provenance> =>
    readOrg(services.db, orgId, (tx) => readWithin(tx, orgId, lotId, wanted));
  const provenance = await read();
  const due = wanted.screening ? provenance.plots.filter(({ screening }) => !screening.screened_on) : [];
  const owners = [...new Set(due.map(({ ownerId }) => ownerId))];
  return owners.length > 0 && (await screenDuePlots(services, owners)) ? read() : provenance;
}
