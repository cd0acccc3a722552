import { isOrigin, traceUpstream, type TracedLot } from '@trace/device/ledger/trace';
import { listOf } from '@trace/device/storage/replica';
import type { LocalDb } from '@trace/device/storage/tables';
import { assessHarvest, type Assessment, type ClaimFacts } from '@trace/domain/claims/assess';
import type { Ingredient } from '@trace/domain/claims/breakdown';
import type { QuotaRecords } from '@trace/domain/claims/quota';
import { entryOf } from '@trace/domain/claims/window';
import { input } from '@trace/domain/engine/input';
import { heldClaimOf } from '@trace/domain/ledger/claimed';
import type { ClaimChange } from '@trace/domain/ledger/records';
import { useLocal, type Local } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { selectLots, type LotRow, type LotsQuery } from '~/features/ledger/lot-rows';

async function readQuotaRecords(db: LocalDb, producerId: string): Promise<QuotaRecords> {
  const plots = await db
    .selectFrom('plots')
    .select(['commodity_id', 'area_ha', 'created_at', 'deleted_at', 'mistake'])
    .where('producer_id', '=', producerId)
    .execute();
  const purchases = await db
    .selectFrom('purchases')
    .selectAll()
    .where('producer_id', '=', producerId)
    .where('deleted_at', 'is', null)
    .execute();
  return {
    forms: await db.selectFrom('commodities').select(['id', 'crop_id', 'crop_factor']).execute(),
    seasons: await db.selectFrom('seasons').selectAll().execute(),
    rules: await db.selectFrom('harvest_rules').selectAll().execute(),
    estimates: await db.selectFrom('estimates').selectAll().where('producer_id', '=', producerId).execute(),
    plots: () => plots,
    purchases: () => purchases,
  };
}

export const useQuotaRecords = (producerId: string): Local<QuotaRecords> =>
  useLocal(['quota', producerId], (db) => readQuotaRecords(db, producerId));

export const useClaimFacts = (producerId: string | null | undefined): Local<ClaimFacts> =>
  useLocal(['claim facts', producerId], async (db) => ({
    history: await db
      .selectFrom('standings')
      .selectAll()
      .where('producer_id', '=', producerId ?? '')
      .execute(),
    certificates: await db.selectFrom('certificates').selectAll().execute(),
  }));

/** What a harvest of that day would earn, if it were recorded now. */
export function useHarvestVerdict(
  producerId: string | null | undefined,
  day?: string | null,
): Assessment['verdict'] | undefined {
  const facts = useClaimFacts(producerId);
  const today = useToday();
  const { user } = useWorkplace();
  const date = day && input.day.safeParse(day).success ? day : today;
  return facts
    ? assessHarvest(facts, { date, entry: entryOf(date, today, user.roles), arrived_on: today })
    : undefined;
}

export type Changed = LotRow & Pick<ClaimChange, 'was'>;

export const selectChanged = (db: LocalDb): LotsQuery<Changed> =>
  selectLots(db)
    .where('lots.id', 'in', db.selectFrom('claim_changes').select('id'))
    .innerJoin('claim_changes', 'claim_changes.id', 'lots.id')
    .select('was')
    .orderBy('claim_changes.at', 'desc')
    .orderBy('lots.code') as never;

/** The changed lots whose labels or papers are still out there, and that the user can see to. */
export const selectDue = (db: LocalDb, facilityIds: string[]): LotsQuery<Changed> =>
  selectChanged(db)
    .where('lots.id', 'in', db.selectFrom('claim_changes').select('id').where('state', '=', 'open'))
    .where((lot) => lot.or([lot('remaining_g', '>', 0), lot('lots.state', '=', 'dispatched')]))
    .where((lot) => lot.or([lot('facility_id', 'in', facilityIds), lot('to_facility', 'in', facilityIds)]));

export type Named = Ingredient & { title: string; code: string };

export async function readIngredients(db: LocalDb, lotId: string): Promise<Named[]> {
  const { lots: traced, shares } = await traceUpstream(db, lotId);
  const firsts = await db
    .selectFrom('lots')
    .leftJoin('purchases', 'purchases.lot_id', 'lots.id')
    .select([
      'lots.id',
      'lots.certified_share',
      'lots.claims',
      'held_claim',
      'made_by',
      'full_claim',
      'denials',
    ])
    .where('lots.id', 'in', listOf([...traced.values()].filter(isOrigin).map(({ id }) => id)))
    .execute();
  return firsts.map(({ id, made_by, full_claim, denials, ...claimed }) => {
    const { code, producer_name, supplier } = traced.get(id) as TracedLot;
    const purchase = made_by === 'purchase' ? { full_claim, denials } : undefined;
    return {
      ...heldClaimOf(claimed),
      lot_id: id,
      share: shares.get(id) ?? 0,
      purchase,
      code,
      title: sayProducer(producer_name) ?? supplier ?? code,
    };
  });
}
