import type { Period } from '../seasons/periods.ts';
import type { Wording } from './example-standard.ts';
import type { Finding, Requirement, Sample, Standard, Status } from './records.ts';

/** Figures for a standard setter leave out any cell with fewer producers. */
export const SMALLEST_CELL = 5;

/** What a dashboard's filters offer. */
export interface Choices {
  seasons: Period[];
  regions: string[];
}

/** The mapped producers of a region or, within one region, of a village. */
export interface Cluster {
  name: string | null;
  lng: number;
  lat: number;
  producers: number;
  good: number;
}

export interface ImsDashboard extends Choices {
  statuses: Record<Status, number>;
  lapsed: number;
  inspections_due: number;
  awaiting_review: number;
  open_actions: number;
  overdue_actions: number;
  months: { month: string; purchased_kg: number; certified_kg: number }[];
  clusters: Cluster[];
}

export interface SampledProducer {
  id: string;
  code: string;
  name: string;
  region: string | null;
  status: Status;
  lng: number | null;
  lat: number | null;
}

export interface AuditDashboard extends Choices {
  name: string;
  /** The latest that was drawn in the season. */
  sample: Omit<Sample, 'producer_ids'> | null;
  sampled: SampledProducer[];
  findings: (Finding & { producer_name: string; producer_code: string })[];
}

/** opening + in - out - lost = closing, in kg. `closing` is worked back from today's stock, as a check. */
export type Reconciliation = Record<'opening' | 'in' | 'out' | 'lost' | 'closing', number>;

export interface ComplianceDashboard extends Choices {
  organizations: number;
  /** A producer counts once in each season, with their last approved inspection. */
  inspected: number;
  /** Regions, to half a degree. They count inspections, and `good` those that met every requirement. */
  clusters: Cluster[];
  /** `rate` is null where too few producers had the requirement apply. */
  requirements: (Pick<Requirement, 'id' | 'code' | 'text' | 'critical'> & {
    applicable: number;
    rate: number | null;
  })[];
}

export interface CatalogueEntry extends Pick<
  Standard,
  'id' | 'name' | 'edition' | 'custody' | 'compliant_months' | 'family_id'
> {
  owner: string;
  requirements: number;
  /** The latest version that the reader's organization applies, if this one is later. */
  replaces_id: string | null;
}

export interface CataloguePage extends CatalogueEntry {
  checklist: Wording[];
}

/** `from` is there when the value took the place of another. */
export interface FieldChange {
  field: string;
  from?: unknown;
  to: unknown;
}

export interface HistoryEntry {
  id: string;
  changes: FieldChange[];
  type: string;
  user_name: string | null;
  acted_at: string;
  received_at: string;
}

export interface EvidenceRead<Filled = string> {
  id: Filled;
  at: Filled;
  body: string;
  reader: string | null;
  /** A record type's name, or `photos`, `dashboard`, `history` or `reconciliation`. */
  subject: string;
  record_id: string | null;
}
