import { readSettings } from '@trace/device/storage/settings';
import type { LocalDb } from '@trace/device/storage/tables';
import { heldAt } from '@trace/domain/engine/cursor';
import type { Purchase } from '@trace/domain/ledger/records';
import { costOf, effectOf, exactly, total } from '@trace/domain/money/account';
import type { Payment } from '@trace/domain/money/records';
import { compareKeys } from '@trace/domain/values/order';
import { dotted, formatQuantity, shownUnit } from '~/i18n/format';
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

/** What the seasons that this device does not hold have left on the account, as a first line in each currency. */
async function broughtForward(db: LocalDb, producerId: string, lines: readonly Line[]): Promise<Line[]> {
  const { since } = heldAt((await readSettings(db)).seen ?? '') ?? {};
  if (!since) return [];
  const balances = await db
    .selectFrom('accounts')
    .selectAll()
    .where('producer_id', '=', producerId)
    .execute();
  const [date = since] = [since, ...lines.map((line) => line.date)].sort();
  return balances.flatMap(({ id, owed, currency }) => {
    const earlier = total([owed]).minus(
      total(lines.filter((line) => line.currency === currency).map(({ amount }) => amount)),
    );
    const line = { id, at: date, date, label: msg('Brought forward'), detail: '', currency };
    return earlier.eq(0) ? [] : [{ ...line, amount: exactly(earlier, currency) }];
  });
}

function labelOf({ reverses_id, repays_loan, kind, amount }: Payment): string {
  if (reverses_id) return msg('Reversal');
  if (!repays_loan) return PAYMENT_KIND_LABELS[kind];
  return amount.startsWith('-') ? msg('Repaid too much, and given back') : msg('Loan repayment');
}

/** Oldest first. */
export async function readStatement(db: LocalDb, producerId: string, locale?: string): Promise<Line[]> {
  const bought = await db
    .selectFrom('purchases')
    .selectAll()
    .where('producer_id', '=', producerId)
    .where('deleted_at', 'is', null)
    .execute();
  const entries = await db.selectFrom('payments').selectAll().where('producer_id', '=', producerId).execute();
  const lines: Line[] = [
    ...bought.map((purchase) => ({
      ...purchase,
      entry: undefined,
      label: msg('Purchase'),
      detail: formatQuantity(purchase.net_g, shownUnit(purchase), locale),
      amount: exactly(costOf(purchase), purchase.currency),
    })),
    ...entries.map((entry) => ({
      ...entry,
      entry,
      label: labelOf(entry),
      detail: dotted(entry.reference, entry.note),
      amount: exactly(effectOf(entry), entry.currency),
    })),
  ];
  lines.sort((a, b) => compareKeys(a.date, b.date) || compareKeys(a.at, b.at));
  return [...(await broughtForward(db, producerId, lines)), ...lines];
}

/** How a purchase was settled at the scale: what it paid off of loans and of an advance, and the cash handed over with it. */
export function settlementOf(
  lines: readonly Line[],
  purchase: Purchase,
): Record<'repaid' | 'deducted' | 'cash', string> {
  const { id, currency, date } = purchase;
  const account = lines.filter((line) => line.currency === currency);
  const place = account.findIndex((line) => line.id === id);
  const next = account.findIndex((line, index) => index > place && !line.entry);
  const isWithIt = ({ entry }: Line): boolean => entry?.purchase_id === id;
  const isCash = ({ entry }: Line): boolean => entry?.kind === 'payment' && entry.method === 'cash';
  const sumOf = (some: readonly Line[]): ReturnType<typeof total> => total(some.map(({ amount }) => amount));

  const paidAfter = account
    .slice(place, next < 0 ? undefined : next)
    .filter((line) => isCash(line) && !line.entry?.purchase_id && line.date === date);
  const repaid = sumOf(account.filter((line) => isWithIt(line) && line.entry?.repays_loan)).neg();
  const cash = sumOf([...account.filter(isWithIt), ...paidAfter])
    .neg()
    .minus(repaid);
  const debt = sumOf(account.slice(0, place).filter((line) => !isWithIt(line))).neg();
  const unpaid = costOf(purchase).minus(cash).minus(repaid);
  const deducted = debt.lt(unpaid) ? debt : unpaid;
  return {
    repaid: exactly(repaid, currency),
    deducted: exactly(deducted.gt(0) ? deducted : 0, currency),
    cash: exactly(cash, currency),
  };
}
