import { holdsOf } from '../ledger/claimed.ts';
import type { Lot, Purchase, Recall } from '../ledger/records.ts';

type Source = Pick<Purchase, 'lot_id' | 'producer_id' | 'plot_id'>;

/** A purchase that names no plot may have come from any of its producer's, so a recall of one of them includes it. */
export const isOfRecalledFarm = (recall: Recall, { producer_id, plot_id }: Source): boolean =>
  recall.producer_id === producer_id ||
  (plot_id ? recall.plot_id === plot_id : recall.plot_producer_id === producer_id);

/** The recalls that begin at a lot: those of the lot itself and, for a purchase's, those of its producer or plot. */
export const recallsFrom = (
  all: readonly Recall[],
  lotId: string,
  purchase?: Source & Pick<Purchase, 'after_recall_ids'>,
): string[] =>
  all
    .filter(
      (recall) =>
        recall.lot_id === lotId ||
        (purchase && isOfRecalledFarm(recall, purchase) && !purchase.after_recall_ids.includes(recall.id)),
    )
    .map(({ id }) => id);

export type Holds = Pick<Lot, 'recall_ids' | 'hold_ids'>;

/** `news` are the recalls that have reached goods in it only now. */
export interface Reached extends Holds {
  news?: readonly string[];
}

/**
 * The one place where a lot's holds are worked out. It keeps a recall while that still begins at it or has reached
 * one of its sources. A release holds for the goods that the manager knew of, so newly recalled ones undo it.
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
