import type { LocalDb, Tables } from '@trace/device/storage/tables';
import { doubtWeight } from '@trace/domain/buying/unusual-weight';
import { holdsFor, resultOf, sampledBefore, type Sampled } from '@trace/domain/exchange/quality';
import type { QualityResult } from '@trace/domain/ledger/shipping';
import { compareKeys } from '@trace/domain/values/order';
import { toGrams, toKg } from '@trace/domain/values/quantity';
import { useLocal, type Local } from '~/data/queries';
import { selectShipments } from '~/features/ledger/shipment-rows';
import { confirmFigure } from '~/features/ledger/weight-questions';
import { readForm } from '~/features/surveys/queries';
import { formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';

export const useStandardFamilies = (): Local<{ value: string; label: string }[]> =>
  useLocal(['standard families'], (db) =>
    db
      .selectFrom('standards')
      .select(['family_id as value', 'name as label'])
      .where('state', '!=', 'draft')
      .where('inspects', '=', 'producers')
      .groupBy('family_id')
      .execute(),
  );

const COMPARED = 50;

export async function confirmIntake(
  db: LocalDb,
  { commodity_id, qty }: { commodity_id: string; qty: number },
): Promise<boolean> {
  const recent = await db
    .selectFrom('lots')
    .select(['qty_g', 'unit'])
    .where('commodity_id', '=', commodity_id)
    .where('made_by', '=', 'intake')
    .orderBy('made_at', 'desc')
    .limit(COMPARED)
    .execute();
  const doubt = doubtWeight(
    qty,
    qty,
    recent.map(({ qty_g }) => toKg(qty_g)),
  );
  // A trader's first loads may be of any size, so the user is asked only when there are earlier intakes to
  // compare with.
  if (!doubt || doubt.kind === 'tare' || !doubt.usual_kg) return true;
  const say = (kg: number): string => formatQuantity(toGrams(kg), recent[0]?.unit);
  return confirmFigure(say(qty), t('Recent intakes weigh about {{usual}}.', { usual: say(doubt.usual_kg) }));
}

export interface Shown extends QualityResult {
  /** The lot or the seller that the result comes from, if it is not this lot's own. */
  source?: string;
  href?: string;
}

/**
 * The quality results of a lot, of the lots that it was split off, and those that their seller sent along.
 */
export async function readResults(db: LocalDb, lotId: string, timeZone: string): Promise<Shown[]> {
  const found: Shown[] = [];
  for (let next: Sampled | undefined = { lot_id: lotId }; next;) {
    const sampled: Sampled = next;
    const lot = await db
      .selectFrom('lots')
      .selectAll()
      .where('id', '=', sampled.lot_id)
      .where('made_by', 'in', ['split', 'receipt'])
      .executeTakeFirst();
    const filled = await db
      .selectFrom('submissions')
      .selectAll()
      .where('lot_id', '=', sampled.lot_id)
      .orderBy('created_at', 'desc')
      .execute();
    for (const submission of filled.filter((each) => holdsFor(sampled, each))) {
      const form = await readForm(db, submission.form_id);
      const source = sampled.until && t('Before it was split off');
      if (form) found.push({ ...resultOf(form, submission), source, href: `/submissions/${submission.id}` });
    }
    if (lot?.made_by === 'receipt') {
      const bought = await selectShipments(db)
        .where('shipments.lot_id', '=', lot.sources[0]?.lot_id ?? '')
        .where('shipments.received_lot_id', '=', lot.id)
        .executeTakeFirst();
      for (const result of bought?.quality ?? [])
        found.push({ ...result, source: t('From {{partner}}', { partner: bought?.partner }) });
    }
    next = lot && sampledBefore(lot, timeZone);
  }
  return found.sort((a, b) => compareKeys(b.date, a.date));
}

export const useSupplierPlots = (lotId: string): Local<Pick<Tables['supplier_plots'], 'id' | 'geometry'>[]> =>
  useLocal(['supplier plots', lotId], (db) =>
    db
      .selectFrom('supplier_plots')
      .select(['id', 'geometry'])
      .where('lot_id', '=', lotId)
      .where('deleted_at', 'is', null)
      .execute(),
  );

export const useSupplierCertificate = (lotId: string): Local<Tables['supplier_certificates']> =>
  useLocal(['supplier certificate', lotId], (db) =>
    db.selectFrom('supplier_certificates').selectAll().where('lot_id', '=', lotId).executeTakeFirst(),
  );
