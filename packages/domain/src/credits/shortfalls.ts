import { closeException } from '../base/exceptions/causes.ts';
import { exceptions, type Exception } from '../base/exceptions/records.ts';
import type { Books, Context } from '../engine/command.ts';
import { storeVerdict } from '../engine/follower.ts';
import { lots, shipments } from '../ledger/records.ts';
import { standards } from '../standards/records.ts';
import { claimName } from '../standards/schemes.ts';
import { idFromName } from '../values/ids.ts';
import { toKg } from '../values/quantity.ts';
import { isEnough } from './balance.ts';
import type { CreditEntry } from './records.ts';
import { rulingVersions } from './versions.ts';

/** By standard, the grams that a sale was stated with and did not get. */
export const lackingIn = ({ kind, deleted_at, amounts, covered }: CreditEntry): [string, number][] =>
  Object.entries(kind === 'sale' && !deleted_at ? amounts : {}).flatMap(
    ([family, wanted_g]): [string, number][] =>
      isEnough(wanted_g, covered[family] ?? 0) ? [] : [[family, wanted_g - (covered[family] ?? 0)]],
  );

function keepException(
  books: Books,
  change_id: string,
  id: string,
  cause: Pick<Exception, 'kind' | 'details' | 'lot_id'> | undefined,
): void {
  const stored = books.get(exceptions, id);
  if (!cause) return stored && closeException(books, stored);
  if (!stored) return void books.insert(exceptions, { id, change_id, ...cause });
  const isWorse = Number(cause.details.short_kg) > Number(stored.details.short_kg);
  if (stored.cause_gone || isWorse)
    books.update(exceptions, id, { ...cause, state: 'open', cause_gone: false, resolution: null });
  else if (stored.state === 'open') storeVerdict(books, exceptions, stored, cause);
}

/** Keeps an exception open with the seller, and with a buyer on the platform, for as long as a sale lacks credits. */
export function reportShortfall(context: Context, seller: Books, sale: CreditEntry): void {
  const [lacking] = lackingIn(sale).sort(([, a], [, b]) => b - a);
  const sent = seller.where(shipments, 'lot_id', sale.lot_id).filter(({ direction }) => direction === 'out');
  const standard = lacking && rulingVersions(seller.all(standards)).get(lacking[0]);
  // The shortfall is given in kilograms of the goods as they were sold, as on both sides' papers, and not of
  // their ingredient.
  const details = lacking && {
    code: sale.lot_code,
    standard: claimName(standard ?? { name: '' }),
    short_kg: toKg(Math.ceil(lacking[1] / (seller.get(lots, sale.lot_id)?.ingredient_share ?? 1) - 1e-3)),
  };
  const standing = sent.find(({ state }) => state === 'sent' || state === 'received');
  const own =
    details &&
    ({
      kind: 'credits_short',
      lot_id: sale.lot_id,
      details,
    } as const);
  keepException(seller, context.changeId, idFromName(`credits ${sale.id}`), own);
  for (const partnerId of new Set(sent.map(({ partner_org_id }) => partner_org_id))) {
    const buyer = seller.otherOrganization(partnerId);
    const theirs =
      details && standing?.partner_org_id === partnerId
        ? ({ kind: 'claim_not_covered', lot_id: null, details } as const)
        : undefined;
    if (buyer) keepException(buyer, context.changeId, idFromName(`credits bought ${sale.id}`), theirs);
  }
}
