import type { Choices } from '../base/seasons/periods.ts';
import type { Status } from '../farms/producers/status.ts';
import type { Requirement } from '../standards/records.ts';

/** Figures for a standard setter leave out any cell with fewer producers. */
export const SMALLEST_CELL = 5;

/** The mapped producers of a region or, within one region, of a village. */
export interface Cluster {
  name: string | null;
  lng: number;
  lat: number;
  producers: number;
  good: number;
}

/** Where the members stand today under one standard. Whoever has no standing under it is registered. */
export interface StandardFigures {
  standard_id: string;
  name: string;
  statuses: Record<Status, number>;
  lapsed: number;
  inspections_due: number;
}

export interface ImsDashboard extends Choices {
  /** Each standard that is applied to producers, whichever the other figures are of. */
  standards: StandardFigures[];
  statuses: Record<Status, number>;
  lapsed: number;
  inspections_due: number;
  awaiting_review: number;
  open_actions: number;
  overdue_actions: number;
  months: { month: string; purchased_kg: number; certified_kg: number }[];
  clusters: Cluster[];
}

export interface ComplianceDashboard extends Choices {
  organizations: number;
  /** A producer counts once in each season, with their last approved inspection. */
  inspected: number;
  /** The inspected producers who are in no figure, since their organization had too few in their region and season. */
  left_out: number;
  /** Regions, to half a degree. They count inspections, and `good` those that met every requirement. */
  clusters: Cluster[];
  /** `rate` is null where too few producers had the requirement apply. */
  requirements: (Pick<Requirement, 'id' | 'code' | 'text' | 'critical'> & {
    applicable: number;
    rate: number | null;
  })[];
}
