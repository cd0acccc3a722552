import { followCauses } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { changes, type Follower } from '../engine/follower.ts';
import { plots } from '../farms/plots/records.ts';
import { purchases } from '../ledger/records.ts';
import { plotMisfit } from './purchase.ts';

/** A plot that is given to another producer or commodity no longer fits the purchases that name it. */
export const followNamedPlots: Follower = {
  follow(written, context) {
    for (const write of written.of(plots)) {
      if (!write.before || !changes(write, 'producer_id', 'commodity_id')) continue;
      for (const purchase of context.where(purchases, 'plot_id', write.after.id)) {
        const { id: purchase_id, producer_id, lot_id, deleted_at } = purchase;
        followCauses(
          context,
          context.changeId,
          { purchase_id, producer_id, lot_id },
          context
            .where(exceptions, 'purchase_id', purchase_id)
            .filter(({ kind }) => kind === 'plot_reassigned'),
          !deleted_at && plotMisfit(write.after, purchase) ? [{ kind: 'plot_reassigned', details: {} }] : [],
        );
      }
    }
  },
};
