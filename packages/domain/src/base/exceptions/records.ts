import { z } from 'zod';
import {
  column,
  confidential,
  erasedTo,
  open,
  optional,
  personal,
  withDefault,
} from '../../engine/column.ts';
import { defineRecord, type Row } from '../../engine/record-type.ts';

const EXCEPTION_KINDS = [
  'bought_while_suspended',
  'claim_lowered',
  'archived_meanwhile',
  'voided_meanwhile',
  'plot_reassigned',
  'worked_after_move',
  'producer_code_clash',
  'lot_code_clash',
  'receipt_unmatched',
  'seal_broken',
  'seal_differs',
  'yield_out_of_range',
  'moved_while_recalled',
  'claims_reworked',
  'credits_short',
  'claim_not_covered',
  'origin_corrected',
  'over_estimate',
  'price_below_floor',
  'cash_difference',
  'overpaid',
  'handout_doubled',
  'certificate_ended',
  'site_certificate_ended',
  'bought_without_certificate',
  'claims_recomputed',
  'resent_out_of_order',
  'premium_after_restore',
  'visit_far_away',
] as const;
export type ExceptionKind = (typeof EXCEPTION_KINDS)[number];

/** Something that happened and was kept, but that a manager must look at. */
export const exceptions = defineRecord({
  name: 'exceptions',
  columns: {
    kind: open(column.oneOf(EXCEPTION_KINDS)),
    state: open(withDefault(column.oneOf(['open', 'resolved']), 'open')),
    change_id: open(column.id),
    producer_id: open(optional(column.id)),
    purchase_id: open(optional(column.id)),
    lot_id: open(optional(column.id)),
    details: confidential(erasedTo(column.json(z.record(z.string(), z.union([z.string(), z.number()]))), {})),
    resolution: personal(optional(column.text)),
    /** What it was opened for no longer holds. It opens again if that comes back. */
    cause_gone: open(withDefault(column.boolean, false)),
  },
  isEvidence: true,
  readers: ['ims_manager'],
  indexes: ['kind', 'purchase_id', 'producer_id', 'lot_id'],
});
export type Exception = Row<typeof exceptions>;
