import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { statementFieldsSchema } from '../eudr/reports.ts';
import { msg } from '../values/text.ts';
import { CRITERIA, LEGALITY_AREAS, RISK_LEVELS } from './criteria.ts';
import { diligenceFactsSchema } from './facts.ts';

export const evidenceInput = z.strictObject({
  document_ids: z.array(input.id).max(200).default([]),
  note: input.note.nullish(),
});

export const judgementInput = z.strictObject({
  risk: z.enum(RISK_LEVELS),
  note: input.note.nullish(),
  measure: input.note.nullish().describe('For a concern: what is done about it.'),
  done_on: input.day.nullish(),
});
export type Judgement = z.output<typeof judgementInput>;

export const legalityInput = z.partialRecord(z.enum(LEGALITY_AREAS), evidenceInput);
export const judgementsInput = z.partialRecord(z.enum(CRITERIA), judgementInput);

export const CONCLUSIONS = ['negligible', 'not_negligible'] as const;
export type Conclusion = (typeof CONCLUSIONS)[number];

export const CONCLUSION_LABELS: Record<Conclusion, string> = {
  negligible: msg('No risk, or a negligible one'),
  not_negligible: msg('The risk is not negligible'),
};

/** The due diligence on a lot. It has one draft at a time, and what was signed never changes. */
export const riskAssessments = defineRecord({
  name: 'risk_assessments',
  columns: {
    lot_id: open(column.id, msg('Lot')),
    state: open(withDefault(column.oneOf(['draft', 'signed', 'withdrawn']), 'draft')),
    legality: personal(withDefault(column.json(legalityInput), {}), msg('Evidence of legality')),
    judgements: personal(withDefault(column.json(judgementsInput), {}), msg('Risk assessment')),
    conclusion: open(optional(column.oneOf(CONCLUSIONS)), msg('Conclusion')),
    signer_name: open(optional(column.text), msg('Name')),
    signer_function: open(optional(column.text), msg('Job title')),
    signer_id: open(optional(column.id)),
    signed_at: open(optional(column.instant)),
    signed_on: open(optional(column.day)),
    /** As they were when it was signed. */
    facts: open(optional(column.json(diligenceFactsSchema))),
    fingerprint: open(withDefault(column.json(z.record(z.string(), z.string())), {})),
    reason: personal(optional(column.text), msg('Reason')),
  },
  readers: ['ims_manager'],
  module: 'eudr',
  indexes: ['lot_id'],
});
export type RiskAssessment = Row<typeof riskAssessments>;

export const EU_SYSTEMS = ['training', 'production'] as const;
export type EuSystem = (typeof EU_SYSTEMS)[number];

/**
 * `sending` until the EU's system is known to have it, and `failed` once it is known not to.
 * The rest are that system's own statuses.
 */
export const FILING_STATES = [
  'sending',
  'failed',
  'submitted',
  'available',
  'rejected',
  'withdrawn',
  'archived',
  'grouped',
  'obsolete',
  'suspended',
  'updated',
] as const;
export type FilingState = (typeof FILING_STATES)[number];

/** Where the EU's system takes a statement for. XI is Northern Ireland. */
export const EU_COUNTRIES =
  'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK XI'.split(' ');

export const declaredGoodsSchema = z.strictObject({
  activity: statementFieldsSchema.shape.activity,
  country: z.enum(EU_COUNTRIES).describe('Where the goods are placed on the market, or leave it.'),
  hs_heading: statementFieldsSchema.shape.hs_heading,
  description: statementFieldsSchema.shape.description,
  net_mass_kg: input.kg,
});
export type DeclaredGoods = z.output<typeof declaredGoodsSchema>;

/** A statement that was sent to the EU's system from here. Only the server writes it. */
export const filings = defineRecord({
  name: 'filings',
  columns: {
    lot_id: open(column.id),
    assessment_id: open(column.id),
    system: open(column.oneOf(EU_SYSTEMS)),
    /** A lot with more producers than one statement takes is filed in parts. */
    part: open(column.integer),
    parts: open(column.integer),
    /** Our own reference, by which the statement is found if the reply to its filing was lost. */
    internal_reference: open(column.text),
    goods: open(column.json(declaredGoodsSchema)),
    state: open(column.oneOf(FILING_STATES)),
    uuid: open(optional(column.text)),
    reference_number: open(optional(column.text)),
    verification_number: open(optional(column.text)),
    /** What the system, or the authority behind it, last said. */
    message: open(optional(column.text)),
    sent_at: open(column.instant),
    actor_id: open(optional(column.id)),
  },
  readers: ['ims_manager'],
  module: 'eudr',
  indexes: ['lot_id'],
});
export type Filing = Row<typeof filings>;

export const CHECK_RESULTS = ['usable', 'not_usable', 'unknown'] as const;
export type CheckResult = (typeof CHECK_RESULTS)[number];

/** What the EU's system last said of a supplier's two numbers. */
export const statementChecks = defineRecord({
  name: 'statement_checks',
  columns: {
    reference_number: open(column.text),
    verification_number: open(column.text),
    system: open(column.oneOf(EU_SYSTEMS)),
    result: open(column.oneOf(CHECK_RESULTS)),
    checked_at: open(column.instant),
  },
  readers: LOT_ROLES,
  module: 'eudr',
});
export type StatementCheck = Row<typeof statementChecks>;
