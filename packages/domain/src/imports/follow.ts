import { storeVerdict, type Follower } from '../engine/follower.ts';
import { plots } from '../farms/plots/records.ts';
import { importRows } from './records.ts';

/** A plot may have gone to another producer since its import, and that one's erasure must reach its boundary too. */
export const followErasedPlots: Follower = {
  follow(written, context) {
    for (const { after } of written.of(plots)) {
      if (after.geometry.coordinates.length > 0) continue;
      for (const row of context.where(importRows, 'record_id', after.id))
        storeVerdict(context, importRows, row, { title: null, cells: null, differences: null });
    }
  },
};
