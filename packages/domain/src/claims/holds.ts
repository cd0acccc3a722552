import { isSameCrop } from '../base/crops/forms.ts';
import type { View } from '../engine/command.ts';
import { plots } from '../farms/plots/records.ts';
import { holdsOf } from '../ledger/claimed.ts';
import { recalls, type Lot, type Purchase, type Recall } from '../ledger/records.ts';

type Source = Pick<Purchase, 'lot_id' | 'producer_id' | 'plot_id' | 'commodity_id'>;

/** Whether a harvest may have come from any of its producer's plots, as it names none or one that was not theirs. */
function isOfAnyPlot(view: View, { producer_id, plot_id }: Source): boolean {
  const plot = view.get(plots, plot_id);
  return !plot || plot.mistake || plot.producer_id !== producer_id;
}

export const isOfRecalledFarm = (view: View, recall: Recall, purchase: Source): boolean =>
  recall.producer_id === purchase.producer_id ||
  (recall.plot_id !== null && recall.plot_id === purchase.plot_id) ||
  (recall.plot_producer_id === purchase.producer_id &&
    isSameCrop(view, purchase.commodity_id, recall.plot_commodity_id) &&
    isOfAnyPlot(view, purchase));

type Batched = Pick<Lot, 'id' | 'batch' | 'commodity_id' | 'made_by'>;

/** A batch begins where it was packed or came in. A part that is split off gets its holds from there. */
export const beginsRecalledBatch = (recall: Recall, lot: Batched): boolean =>
  recall.batch !== null &&
  recall.batch === lot.batch &&
  lot.made_by !== 'split' &&
  (recall.commodity_id ?? lot.commodity_id) === lot.commodity_id;

/** The recalls that begin at a lot: those of the lot itself, of its batch and, for a purchase's, those of its producer or plot. */
export const recallsFrom = (
  view: View,
  lot: Batched,
  purchase?: Source & Pick<Purchase, 'after_recall_ids'>,
): string[] =>
  view
    .all(recalls)
    .filter(
      (recall) =>
        recall.lot_id === lot.id ||
        beginsRecalledBatch(recall, lot) ||
        (purchase &&
          isOfRecalledFarm(view, recall, purchase) &&
          !purchase.after_recall_ids.includes(recall.id)),
    )
    .map(({ id }) => id);

export type Holds = Pick<Lot, 'recall_ids' | 'hold_ids'>;

/** A lot's holds. `news` are the recalls that have only now reached some of the goods in it. */
export interface Reached extends Holds {
  news?: readonly string[];
}

/**
 * The one place where a lot's holds are worked out. A lot keeps a recall as long as the recall begins at it
 * or has reached one of its sources. A manager's release covers only the goods that they knew of, so the lot
 * is held again if more of its goods are recalled.
 */
export function judgeHolds(
  lot: Holds,
  own: readonly string[],
  sources: readonly Reached[],
): Required<Reached> {
  const behind = new Set([...own, ...sources.flatMap(({ recall_ids }) => recall_ids)]);
  const arriving = [...own, ...holdsOf(sources)].filter((id) => !lot.recall_ids.includes(id));
  const news = [...new Set([...arriving, ...sources.flatMap((source) => source.news ?? [])])].sort();
  const keep = (ids: string[]): string[] => [...new Set([...ids.filter((id) => behind.has(id)), ...news])];
  return { recall_ids: keep(lot.recall_ids), hold_ids: keep(lot.hold_ids), news };
}
