import type { Choices } from '../base/seasons/periods.ts';
import type { Status } from '../farms/producers/status.ts';
import type { Whose } from './evidence.ts';
import type { Finding, Sample } from './records.ts';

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
  /** The latest that was drawn for the season or, failing that, in or after it. */
  sample: Omit<Sample, 'producer_ids'> | null;
  sampled: SampledProducer[];
  findings: (Finding & Whose)[];
}

/** opening + in - out - lost = closing, in kg. `closing` is worked back from today's stock, as a check. */
export type Reconciliation = Record<'opening' | 'in' | 'out' | 'lost' | 'closing', number>;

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
