import { changes, type Follower } from '../engine/follower.ts';
import { defineRecord } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { hasAnyRole, MANAGER_ROLES } from '../engine/roles.ts';
import { plots, type Plot } from '../farms/plots/records.ts';
import { screeningBlocker, type Screening } from './reports.ts';

/** The plots on which the forest data shows loss or a protected area. The server derives it, and no device holds it. */
export const flaggedPlots = defineRecord({ name: 'flagged_plots', columns: {}, readers: [] });

/**
 * Keeps a plot with forest loss from being dropped from the EU's file on an officer's word. One that is screened
 * only after it was called a mistake goes on blocking its lots, until a manager gives evidence.
 */
export const guardMistakes: Follower = {
  reads(type, data, view) {
    // A device has no table of flagged plots. Asking through `otherOrganization` reads it on the server, and
    // gives nothing on a device.
    if (type === 'plot.archive') view.otherOrganization(view.orgId)?.get(flaggedPlots, (data as Plot).id);
  },
  follow(written, context) {
    if (context.side === 'device') return;
    for (const write of written.of(plots)) {
      const { id, mistake, evidence } = write.after;
      if (mistake && !evidence && changes(write, 'mistake') && context.get(flaggedPlots, id))
        refuse('mistake_needs_manager', { field: 'evidence' });
      // Moving the boundary, or giving the plot another owner or crop, would drop the loss from the file as well.
      const isRedrawn = write.before && changes(write, 'geometry', 'area_ha', 'producer_id', 'commodity_id');
      if (isRedrawn && !hasAnyRole(context.actor.roles, MANAGER_ROLES) && context.get(flaggedPlots, id))
        refuse('mistake_needs_manager');
    }
  },
};

/** Whether the plot was found to have forest loss or a protected area, and no manager has cleared it. */
export const isFlagged = (screening: Screening): boolean => {
  const blocker = screeningBlocker(screening);
  return blocker === 'loss' || blocker === 'protected_area';
};

/** Whether a plot that was called a mistake is left out of what its producer's harvests came from. */
export const isLeftOut = (plot: Pick<Plot, 'mistake' | 'evidence'>, screening: Screening): boolean =>
  plot.mistake && (Boolean(plot.evidence) || !isFlagged(screening));
