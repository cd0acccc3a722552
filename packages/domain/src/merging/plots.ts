import { isSameCrop } from '../base/crops/forms.ts';
import type { Context } from '../engine/command.ts';
import { flaggedPlots } from '../eudr/mistakes.ts';
import { plots, type Plot } from '../farms/plots/records.ts';
import { isSameField } from '../farms/plots/same-field.ts';

/** A field that was mapped under both records would count twice, so one mapping is archived as a mistake. */
export function dropDoubledPlots(context: Context, from: string, into: string, reason: string): void {
  const livePlotsOf = (id: string): Plot[] =>
    context.where(plots, 'producer_id', id).filter(({ deleted_at }) => !deleted_at);
  const isFlagged = ({ id }: Plot): boolean =>
    context.side === 'server' && Boolean(context.get(flaggedPlots, id));
  for (const twin of livePlotsOf(from)) {
    const kept = livePlotsOf(into).find(
      (plot) => isSameCrop(context, plot.commodity_id, twin.commodity_id) && isSameField(plot, twin),
    );
    if (!kept) continue;
    // Forest loss must stay in the EU's file, so a mapping that shows any goes only if the other shows some too.
    const doubled = isFlagged(twin) && !isFlagged(kept) ? kept : twin;
    const evidence = isFlagged(doubled) ? reason : null;
    context.update(plots, doubled.id, { deleted_at: context.now, mistake: true, evidence });
  }
}
