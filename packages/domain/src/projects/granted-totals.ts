import type { Reading } from './indicators.ts';
import { grants } from '../audits/records.ts';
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

/** Gives both rows of a project's grant its name, and refuses a grant of a project that is not one's own. */
export const followProjectGrants: Follower = {
  follow(written, context) {
    for (const { before, after: grant } of written.of(grants)) {
      if (before || !grant.project_id) continue;
      const project_name = context.need(projects, grant.project_id, 'project_id').name;
      storeVerdict(booksOf(context, grant), grants, grant, { project_name });
    }
  },
};
