import { correctPurchase } from '@trace/domain/buying/corrections';
import type { recordPurchase } from '@trace/domain/buying/purchase';
import { present } from '@trace/domain/engine/present';
import { IMPORT_REASON } from '@trace/domain/imports/kinds';
import type { Difference } from '@trace/domain/imports/records';
import { setPurchasePaid } from '@trace/domain/imports/set-paid';
import { purchases, type Purchase } from '@trace/domain/ledger/records';
import { msg } from '@trace/domain/values/text';
import type { z } from 'zod';
import type { RowReader } from '../sheets/row-reader.ts';
import { changeOf } from './changes.ts';
import type { RowChange } from './importer.ts';
import { unpadded } from './named-producers.ts';
import { nameKey } from './names.ts';

export type SaleData = Partial<z.input<typeof recordPurchase.schema>>;

/** What a producer's account rests on. The app may have corrected these since, so a file changes them only when told to. */
const TERMS = [
  'producer_id',
  'facility_id',
  'commodity_id',
  'date',
  'net_kg',
  'price_per_kg',
  'currency',
] as const;

export const changesTerms = (differences: readonly Difference[]): boolean =>
  differences.some(({ field }) => (TERMS as readonly string[]).includes(field));

/**
 * The fields in which a row differs from the stored purchase. A default that stands in for an empty cell is
 * no difference.
 */
export function differencesFrom(read: RowReader, stored: Purchase, data: SaleData): Difference[] {
  const was: Record<string, unknown> = {
    ...present(purchases, stored),
    price_per_kg: String(Number(stored.price_per_kg)),
  };
  const said = {
    ...Object.fromEntries(TERMS.map((field) => [field, data[field]])),
    facility_id: read.text('facility') && data.facility_id,
    gross_kg: read.text('gross_kg') || stored.gross_g === stored.net_g ? data.gross_kg : undefined,
    grade: nameKey(data.grade ?? '') === nameKey(stored.grade ?? '') ? undefined : data.grade,
    plot_id: data.plot_id ?? undefined,
    receipt_no:
      unpadded(data.receipt_no ?? '') === unpadded(stored.receipt_no ?? '') ? undefined : data.receipt_no,
    paid: data.paid || undefined,
  };
  return Object.entries(said)
    .filter(([field, becomes]) => becomes !== undefined && becomes !== was[field])
    .map(([field, becomes]) => ({ field, was: was[field], becomes }));
}

/** The commands that make the purchase what the row's differences say. */
export function correctionsOf(
  read: RowReader,
  stored: Purchase,
  data: SaleData,
  newId: () => string,
): RowChange[] {
  const { differences = [], notes } = read.row;
  if (data.paid === false && stored.paid)
    notes.push(msg('It is recorded as paid, and stays so. To change that, reverse its payment.'));
  // If the file says that the purchase is paid, the payment is corrected along with the amount.
  if (data.paid && stored.paid && changesTerms(differences))
    differences.push({ field: 'paid', was: true, becomes: true });
  const { paid, ...corrected } = Object.fromEntries(
    differences.map(({ field, becomes }) => [field, becomes]),
  );
  const purchase_id = stored.id;
  return [
    ...(Object.keys(corrected).length > 0
      ? [changeOf(read, correctPurchase, { purchase_id, reason: IMPORT_REASON, ...corrected })]
      : []),
    ...(paid ? [changeOf(read, setPurchasePaid, { id: newId(), purchase_id, paid })] : []),
  ];
}
