import { kinOf, reformed } from '../base/crops/forms.ts';
import { followCauses } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { commodities } from '../base/organizations/records.ts';
import type { Context } from '../engine/command.ts';
import { changes, type Follower, type Written } from '../engine/follower.ts';
import { plots } from '../farms/plots/records.ts';
import { purchases, type Purchase } from '../ledger/records.ts';
import { plotMisfit } from './purchase.ts';

/** The purchases whose plots may fit now, or no longer, since a commodity has joined or left a crop. */
function regrouped(written: Written, context: Context): Purchase[] {
  const moved = reformed(written).filter((write) => changes(write, 'crop_id'));
  if (moved.length === 0) return [];
  const cropIds = moved.flatMap(({ before, after }) => [after.id, before?.crop_id ?? after.id]);
  return [...new Set(cropIds.flatMap((id) => kinOf(context.all(commodities), id)))]
    .flatMap((id) => context.where(purchases, 'commodity_id', id))
    .filter(({ plot_id }) => plot_id);
}

/** A plot that is given to another producer or crop no longer fits the purchases that name it. */
export const followNamedPlots: Follower = {
  follow(written, context) {
    const named = written
      .of(plots)
      .filter((write) => write.before && changes(write, 'producer_id', 'commodity_id'))
      .flatMap(({ after }) => context.where(purchases, 'plot_id', after.id));
    for (const purchase of [...named, ...regrouped(written, context)]) {
      const { id: purchase_id, producer_id, lot_id, plot_id, deleted_at } = purchase;
      const plot = context.get(plots, plot_id);
      const isMisfit = plot && !deleted_at && plotMisfit(context.all(commodities), plot, purchase);
      followCauses(
        context,
        context.changeId,
        { purchase_id, producer_id, lot_id },
        context
          .where(exceptions, 'purchase_id', purchase_id)
          .filter(({ kind }) => kind === 'plot_reassigned'),
        isMisfit ? [{ kind: 'plot_reassigned', details: {} }] : [],
      );
    }
  },
};
