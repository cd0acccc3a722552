import { refuse } from '@trace/domain/engine/refusals';
import { isLeftOut } from '@trace/domain/eudr/mistakes';
import type { Screening } from '@trace/domain/eudr/reports';
import type { PlotGeometry } from '@trace/domain/farms/plots/geometry';
import { physicalClaimOf } from '@trace/domain/ledger/claimed';
import { relevantIn, type Relevant } from '@trace/domain/ledger/ingredient';
import type { Lot } from '@trace/domain/ledger/records';
import { weightOf } from '@trace/domain/ledger/weight';
import { massOf, toKg } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
import { enterOrg, readOrg, unseenOrg, type OrgTransaction } from '../database/database.ts';
import { HAS_BOUNDARY } from '../farms/boundary.ts';
import {
  ARCHIVED_AT,
  firstLotsOf,
  lotsGrownOn,
  plotsOfPurchases,
  type FirstLot,
  type Harvests,
} from '../ledger/disclosure.ts';
import { readUpstream, type Upstream } from '../ledger/trace.ts';
import type { ForestNeeds } from './datasets.ts';
import { screenDuePlots, screeningFor, screeningOf, type PackedScreening } from './screenings.ts';

/** A plot as its owner has it, before anything is withheld. It must not leave the server. */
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
  /** It was archived as never having been farmed, with a manager's `evidence` or without. */
  mistake: boolean;
  evidence: string | null;
  /** The geometry and the screening are each read only if they were asked for. */
  geometry: PlotGeometry;
  screening: Screening;
}

/** A lot, and all the ground that it came from. */
export interface Provenance {
  orgId: string;
  lot: Pick<Lot, 'id' | 'code' | 'state' | 'claims' | 'certified_share' | 'hold_ids'> &
    Relevant & {
      commodity: string;
      hs_code: string | null;
      kg: number;
      /** The lot's weight when it was made. */
      first_kg: number;
    };
  upstream: Upstream;
  firstLots: FirstLot[];
  plots: SourcePlot[];
  /** The plots that are left out as mistakes. */
  mistakes: SourcePlot[];
}

export interface Wanted {
  geometry?: boolean;
  screening?: boolean;
}

type PackedPlot = [
  harvests: Harvests,
  deleted_at: string | null,
  mistake: boolean,
  evidence: string | null,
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
  readerId: string,
  lots: FirstLot[],
  wanted: Wanted,
): Promise<SourcePlot[]> {
  const known = screeningFor(ownerId, readerId);
  const byId = new Map(lots.map((lot) => [lot.lotId, lot]));
  const ids = (isBought: boolean): string[] =>
    lots.filter(({ origin }) => Boolean(origin) === isBought).map(({ lotId }) => lotId);
  const columns = (screening: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`plot.id, plot.ref, plot.area_ha, ${wanted.geometry ? sql`plot.geometry` : sql`null`}, ${wanted.screening ? known : screening}`;
  // A mistaken plot's screening is always read, since it decides whether the plot is left out.
  const ifMistake = sql`case when plot.mistake then ${known} end`;
  await enterOrg(tx, ownerId);
  const { rows } = await sql<{ packed: string | null }>`
    select json_agg(packed order by id)::text as packed from (
      select plot.id, json_build_array(used.harvests, ${ARCHIVED_AT}, mistake, evidence, null, null, ${columns(ifMistake)}) as packed
      from (${plotsOfPurchases(ownerId, ids(true))}) used,
        lateral (select * from plots where org_id = ${unseenOrg(ownerId)} and id = used.plot_id offset 0) plot
      where ${HAS_BOUNDARY}
      union all
      select plot.id, json_build_array(
        json_build_object(plot.lot_id, null), null, false, null, plot.country, plot.producer_name, ${columns(sql`null`)})
      from supplier_plots plot where org_id = ${ownerId} and lot_id = any(${ids(false)}::uuid[]) and deleted_at is null
    ) found`.execute(tx);

  return (JSON.parse(rows[0]?.packed ?? '[]') as PackedPlot[]).flatMap(
    ([
      harvests,
      deleted_at,
      mistake,
      evidence,
      country,
      declaredName,
      id,
      ref,
      area_ha,
      geometry,
      screening,
    ]) => {
      const own = (mistake ? Object.keys(harvests) : lotsGrownOn({ deleted_at, mistake }, harvests)).map(
        (lotId) => byId.get(lotId) as FirstLot,
      );
      if (own.length === 0) return [];
      const { origin, lotId } = own[0] as FirstLot;
      return {
        id,
        ownerId,
        ref,
        area_ha,
        geometry,
        screening: screeningOf(screening),
        lots: own,
        mistake,
        evidence,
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
  const { qty_g, remaining_g, last_g, unit, density, eudr_scope, held_claim, physical_claim, ...lot } =
    (await tx
      .selectFrom('lots')
      .innerJoin('commodities', 'commodities.id', 'lots.commodity_id')
      .select([
        'lots.id',
        'code',
        'state',
        'claims',
        'certified_share',
        'held_claim',
        'physical_claim',
        'hold_ids',
        'made_by',
        'ingredient',
        'ingredient_share',
        'hs_code',
        'eudr_scope',
        'qty_g',
        'remaining_g',
        'last_g',
        'lots.unit',
        'density',
        'name as commodity',
      ])
      .where('lots.org_id', '=', orgId)
      .where('lots.id', '=', lotId)
      .executeTakeFirst()) ?? refuse('no_such_record');
  const upstream = await readUpstream(tx, lotId);
  const firstLots = firstLotsOf(upstream);
  const plots: SourcePlot[][] = [];
  for (const [ownerId, lots] of Map.groupBy(firstLots, (first) => first.orgId))
    plots.push(await readPlotsOf(tx, ownerId, orgId, lots, wanted));
  const { kept = [], mistakes = [] } = Object.groupBy(plots.flat(), (plot) =>
    isLeftOut(plot, plot.screening) ? 'mistakes' : 'kept',
  );
  return {
    orgId,
    lot: {
      ...lot,
      // The regulation asks about the goods themselves, so a claim that rests on credits is replaced by what
      // is really in them.
      ...physicalClaimOf({ ...lot, held_claim, physical_claim }),
      ...relevantIn(lot, { eudr_scope }),
      first_kg: toKg(massOf({ unit, density }, qty_g)),
      kg: toKg(massOf({ unit, density }, weightOf({ qty_g, remaining_g, last_g }))),
    },
    upstream,
    firstLots,
    plots: kept,
    mistakes,
  };
}

/** Plots that are due for screening get it first, so that no answer rests on an old boundary or old data. */
export async function readProvenance(
  services: ForestNeeds,
  orgId: string,
  lotId: string,
  wanted: Wanted,
): Promise<Provenance> {
  const read = (): Promise<Provenance> =>
    readOrg(services.db, orgId, (tx) => readWithin(tx, orgId, lotId, wanted));
  const provenance = await read();
  const due = [...(wanted.screening ? provenance.plots : []), ...provenance.mistakes].filter(
    ({ screening }) => !screening.screened_on,
  );
  const owners = [...new Set(due.map(({ ownerId }) => ownerId))];
  return owners.length > 0 && (await screenDuePlots(services, owners, orgId)) ? read() : provenance;
}
