import type { LocalDb } from '@trace/device/storage/tables';
import { costOf, effectOf, exactly } from '@trace/domain/money/account';
import type { Payment } from '@trace/domain/money/records';
import { dotted, formatQuantity } from '~/i18n/format';
import { msg } from '~/i18n/t';
import { PAYMENT_KIND_LABELS } from './labels';

/** One line of a producer's account. `amount` is what it added to the sum owed to them. */
export interface Line {
  id: string;
  at: string;
  date: string;
  label: string;
  detail: string;
  amount: string;
  currency: string;
  entry?: Payment;
}

/** Oldest first. */
export async function readStatement(db: LocalDb, producerId: string, locale?: string): Promise<Line[]> {
  const bought = await db.selectFrom('purchases').selectAll().where('producer_id', '=', producerId).execute();
  const entries = await db.selectFrom('payments').selectAll().where('producer_id', '=', producerId).execute();
  const lines: Line[] = [
    ...bought.map((purchase) => ({
      ...purchase,
      entry: undefined,
      label: msg('Purchase'),
      detail: formatQuantity(purchase.net_g, 'kg', locale),
      amount: exactly(costOf(purchase), purchase.currency),
    })),
    ...entries.map((entry) => ({
      ...entry,
      entry,
      label: entry.reverses_id ? msg('Reversal') : PAYMENT_KIND_LABELS[entry.kind],
      detail: dotted(entry.reference, entry.note),
      amount: exactly(effectOf(entry), entry.currency),
    })),
  ];
  return lines.sort((a, b) => a.date.localeCompare(b.date) || a.at.localeCompare(b.at));
}
