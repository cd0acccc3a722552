import type { LocalDb } from '@trace/device/storage/tables';
import { exactly } from '@trace/domain/money/account';
import type { Money } from '@trace/domain/money/cash-boxes';
import type { Payment } from '@trace/domain/money/records';
import { inOpenRuns } from '@trace/domain/money/runs';
import { formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { confirm } from '~/ui/overlays';

/** An amount this many times the usual one is questioned, since one digit too many gives this factor. */
const FAR = 10;

const ask = (title: string, text: string): Promise<boolean> =>
  confirm({ title, text, yes: t('Save anyway'), no: t('Check it') });

/** Questions an amount that is far above every recent one of its kind, and says whether to save. */
export async function isAmountMeant(
  { amount, currency }: Money,
  recent: readonly Pick<Money, 'amount'>[],
): Promise<boolean> {
  const most = Math.max(0, ...recent.map((each) => Math.abs(Number(each.amount))));
  if (most === 0 || Number(amount) < most * FAR) return true;
  return ask(
    t('Is {{amount}} right?', { amount: formatMoney(amount, currency) }),
    t('The largest of the recent ones was {{amount}}.', { amount: formatMoney(String(most), currency) }),
  );
}

/** Questions a payment of more than is owed, or of what a provider is about to pay, and says whether to save. */
export async function isPaymentMeant(
  db: LocalDb,
  entry: Money & Pick<Payment, 'producer_id' | 'kind'>,
): Promise<boolean> {
  const { producer_id, amount, currency } = entry;
  if (entry.kind !== 'payment') {
    const recent = db.selectFrom('payments').select('amount').where('currency', '=', currency);
    return isAmountMeant(entry, await recent.orderBy('at', 'desc').limit(50).execute());
  }
  const accounts = await db
    .selectFrom('accounts')
    .selectAll()
    .where('producer_id', '=', producer_id)
    .execute();
  const lines = await db
    .selectFrom('payment_run_lines')
    .selectAll()
    .where('producer_id', '=', producer_id)
    .execute();
  const owed = accounts.find((each) => each.currency === currency)?.owed ?? '0';
  const waiting = inOpenRuns(lines, currency);
  if (waiting.plus(amount).lte(owed)) return true;
  const title = t('Is {{amount}} right?', { amount: formatMoney(amount, currency) });
  return waiting.gt(0)
    ? ask(
        title,
        t('A payment run is about to pay them {{amount}}. They would be paid twice.', {
          amount: formatMoney(exactly(waiting, currency), currency),
        }),
      )
    : ask(
        title,
        t('They are owed {{amount}}. If it is money that they will work off, save it as an advance.', {
          amount: formatMoney(owed.startsWith('-') ? '0' : owed, currency),
        }),
      );
}

/** Questions a count that differs from the book, and says whether to save. */
export async function isCountMeant({ amount, currency }: Money, inHand: readonly Money[]): Promise<boolean> {
  const expected = inHand.find((each) => each.currency === currency)?.amount ?? '0';
  if (Number(amount) === Number(expected)) return true;
  return ask(
    t('Is {{amount}} right?', { amount: formatMoney(amount, currency) }),
    t('The book has {{amount}}. A manager is told of the difference.', {
      amount: formatMoney(expected, currency),
    }),
  );
}
