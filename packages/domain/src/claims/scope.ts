import { commodities } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { changes, type Follower, type Write } from '../engine/follower.ts';
import { refuse } from '../engine/refusals.ts';
import { isCovered } from '../ledger/ingredient.ts';
import { lots } from '../ledger/records.ts';
import { openRework } from '../ledger/reworks.ts';
import { settleLots } from './settle-lots.ts';

const isRescoped = (write: Write<typeof commodities>): boolean =>
  Boolean(write.before) && changes(write, 'eudr_scope', 'is_composite');

/** Refuses an HS code that would take a commodity out of its crop under the regulation, once it has lots. */
function guardCode({ before, after }: Write<typeof commodities>, context: Context): void {
  if (!before || before.hs_code === after.hs_code || !isCovered(before.eudr_scope)) return;
  if (after.eudr_scope === before.eudr_scope) return;
  if (context.isLarge(lots) || context.where(lots, 'commodity_id', after.id).length > 0)
    refuse('hs_code_in_use', { field: 'hs_code', code: before.hs_code ?? '' });
}

/** A new HS code can make an additive of some goods, or stop them being one, in every blend that holds them. */
export const followCodes: Follower = {
  follow(written, context) {
    const rescoped = written.of(commodities).filter(isRescoped);
    if (rescoped.length === 0) return;
    for (const write of rescoped) guardCode(write, context);
    if (context.isLarge(lots)) return openRework(context, { cause: 'scope', stage: 'lots' });
    const ids = rescoped
      .flatMap(({ after }) => context.where(lots, 'commodity_id', after.id))
      .map(({ id }) => id);
    settleLots(context, context, [], ids);
  },
};
