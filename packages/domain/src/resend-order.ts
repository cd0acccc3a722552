// When a restore has lost the journal too, devices send their work again in whatever order they connect.
import { exceptions, type Exception } from './base/exceptions/records.ts';
import type { Context } from './engine/command.ts';
import { producers } from './farms/producers/records.ts';
import { lots, purchases } from './ledger/records.ts';
import { premiums } from './money/records.ts';
import { idFromName } from './values/ids.ts';

export interface Deed {
  type: string;
  data: Record<string, unknown>;
  /** False for a correction that found its values in place already. */
  isApplied: boolean;
}

/** These set the fields that they are given, whatever was there. An edit names its version, and conflicts instead. */
const OVERWRITING = new Set(['purchase.correct', 'cash.correct', 'lot.correct_receipt']);

const isIdField = (name: string): boolean => name === 'id' || name.endsWith('_id');

/** The record that a change is about. One that makes a record, such as a purchase, is about that record alone. */
export function subjectOf(data: Deed['data']): string | undefined {
  const name = ['id', 'purchase_id', 'lot_id', 'producer_id', ...Object.keys(data)].find(
    (each) => isIdField(each) && data[each],
  );
  return name && (data[name] as string);
}

const about = (resent: Deed, later: readonly Deed[]): Deed[] =>
  later.filter(({ data }) => subjectOf(data) && subjectOf(data) === subjectOf(resent.data));

/** Whether a change that is sent again would put back a value which a later correction had replaced. */
export function isOvertaken(resent: Deed, later: readonly Deed[]): boolean {
  if (!OVERWRITING.has(resent.type)) return false;
  const subject = subjectOf(resent.data);
  const fields = Object.keys(resent.data).filter(
    (name) => name !== 'reason' && resent.data[name] !== subject,
  );
  return about(resent, later).some(
    ({ type, data }) => type === resent.type && fields.some((name) => name in data),
  );
}

function flag(context: Context, key: string, fields: Pick<Exception, 'kind' | 'details'>): void {
  const id = idFromName(`${fields.kind} ${key}`);
  const known = context.get(exceptions, id);
  if (!known) context.insert(exceptions, { id, change_id: context.changeId, ...fields });
  else if (known.state !== 'open') context.update(exceptions, id, { state: 'open', resolution: null });
}

/** Opens an exception for each figure that may differ because this change was applied after the `later` ones. */
export function flagResent(context: Context, resent: Deed, later: readonly Deed[]): void {
  const subject = subjectOf(resent.data);
  if (subject && about(resent, later).some(({ isApplied }) => isApplied)) {
    const purchase = context.get(purchases, subject);
    const named = {
      purchase_id: purchase?.id,
      producer_id: purchase?.producer_id ?? context.get(producers, subject)?.id,
      lot_id: purchase?.lot_id ?? context.get(lots, subject)?.id,
    };
    flag(context, subject, { kind: 'resent_out_of_order', details: {}, ...named });
  }

  const bought = resent.type.startsWith('purchase.') ? context.get(purchases, subject) : undefined;
  for (const deed of [resent, ...later]) {
    const premium = deed.type === 'premium.distribute' && context.get(premiums, deed.data.id as string);
    if (!premium || premium.reversed_on) continue;
    if (deed === resent || premium.commodity_id === bought?.commodity_id) {
      const { amount, currency } = premium;
      flag(context, premium.id, { kind: 'premium_after_restore', details: { amount, currency } });
    }
  }
}
