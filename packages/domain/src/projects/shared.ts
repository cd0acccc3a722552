import type { Reading } from './indicators.ts';
import { shares } from '../audits/records.ts';
import { booksOf, storeVerdict, type Follower } from '../engine/follower.ts';
import type { Amounts } from './plan.ts';
import { projects, type Activity, type Project, type Resource } from './records.ts';

/** What a funder or a buyer reads of a project. It counts producers and names none. */
export interface ProjectTotals {
  project: Pick<Project, 'name' | 'goal' | 'funder' | 'start' | 'end' | 'state'>;
  /** Null stands for a count that is too small to be told. */
  participants: number | null;
  indicators: Reading[];
  activities: Pick<Activity, 'id' | 'title' | 'state' | 'target' | 'actual' | 'unit' | 'tally'>[];
  /** By kind and unit. Lines are left out, since those of staff days bear names. */
  plan: (Amounts & Pick<Resource, 'kind' | 'unit'>)[];
  premiums: { amount: string; currency: string }[];
}

/** Gives both rows of a project's Share its name, and refuses a Share of a project that is not one's own. */
export const followProjectShares: Follower = {
  follow(written, context) {
    for (const { before, after: share } of written.of(shares)) {
      if (before || !share.project_id) continue;
      const project_name = context.need(projects, share.project_id, 'project_id').name;
      storeVerdict(booksOf(context, share), shares, share, { project_name });
    }
  },
};
