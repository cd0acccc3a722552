import { z } from 'zod';
import type { TravellingDocument } from '../documents/records.ts';
import { input } from '../engine/input.ts';
import type { DiligenceFacts, Lapse } from './facts.ts';
import type { DiligenceAnswers, Gaps } from './gaps.ts';
import {
  declaredGoodsSchema,
  EU_SYSTEMS,
  type Conclusion,
  type EuSystem,
  type RiskAssessment,
} from './records.ts';

/** Where a lot's due diligence stands. */
export type DiligenceState = 'unsigned' | 'lapsed' | Conclusion;

export interface DiligenceReport {
  /** Whether the regulation covers the product today. One without a code counts as covered. */
  is_covered: boolean;
  facts: DiligenceFacts;
  /** The lot's own documents, and those that came with its goods. */
  documents: TravellingDocument[];
  answers: DiligenceAnswers;
  gaps: Gaps;
  state: DiligenceState;
  signed?: Pick<RiskAssessment, 'id' | 'conclusion' | 'signer_name' | 'signer_function' | 'signed_on'>;
  lapses: Lapse[];
  /** The share of the lot for which an earlier holder's statement is on record. */
  covered_share: number;
  /** Stands for the facts and the answers, so that nobody signs what they have not seen. */
  digest: string;
}

export interface RegisterLine {
  id: string;
  lot_id: string;
  lot_code: string;
  commodity: string;
  reference_number: string;
  verification_number: string;
  recorded_at: string;
  /** It was filed by a supplier, and came with the goods. */
  is_suppliers: boolean;
  supplier: string | null;
  declared_kg: number;
  /** What has been sold or processed. */
  used_kg: number;
  /** Below zero where more has gone than was declared. */
  left_kg: number;
}

export const euAccountInput = z.strictObject({
  username: input.text(100),
  key: input.text(200).describe('The authentication key of the web service user.'),
  client_id: input.text(100).nullish().describe('By default, the one that the system gives everyone.'),
});

export interface EuAccountShown {
  system: EuSystem;
  username: string;
  client_id: string;
}

export const filingInput = z.strictObject({
  goods: declaredGoodsSchema,
  system: z.enum(EU_SYSTEMS).default('training'),
  confirmed: z.boolean().optional().describe('Must be true to file for real.'),
});

export interface ForestHoldings {
  datasets: { id: string; kind: string; name: string; is_own: boolean }[];
  /** The tiles of 10 by 10 degrees, by their north-west corner, in which plots lie that no data covers. */
  missing: { tile: string; plots: number }[];
}

/** As Hansen's files are named: 10N_010W reaches from 10° N and 10° W to the equator and Greenwich. */
export function tileAt(lng: number, lat: number): string {
  const north = Math.ceil(lat / 10) * 10;
  const west = Math.floor(lng / 10) * 10;
  const digits = (degrees: number, length: number): string => String(Math.abs(degrees)).padStart(length, '0');
  return `${digits(north, 2)}${north < 0 ? 'S' : 'N'}_${digits(west, 3)}${west < 0 ? 'W' : 'E'}`;
}
