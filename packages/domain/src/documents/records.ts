import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, inputsOf, type Row } from '../engine/record-type.ts';
import { FIELD_ROLES } from '../engine/roles.ts';
import { fileKeySchema } from '../values/photo-key.ts';
import { msg } from '../values/text.ts';

export const DOCUMENT_KIND_LABELS = {
  land_title: msg('Right to the land'),
  permit: msg('Permit or licence'),
  registration: msg('Business or tax registration'),
  certificate: msg('Certificate'),
  audit_report: msg('Audit report'),
  policy: msg('Policy or declaration'),
  consultation: msg('Consultation or consent'),
  contract: msg('Contract or invoice'),
  transport: msg('Transport or customs paper'),
  analysis: msg('Laboratory analysis'),
  other: msg('Other'),
};
export type DocumentKind = keyof typeof DOCUMENT_KIND_LABELS;
const DOCUMENT_KINDS = Object.keys(DOCUMENT_KIND_LABELS) as DocumentKind[];

export const DOCUMENT_SUBJECTS = [
  'organization',
  'site',
  'producer',
  'plot',
  'lot',
  'shipment',
  'supplier',
] as const;
export type DocumentSubject = (typeof DOCUMENT_SUBJECTS)[number];

/** A scan of fifty pages takes about this much. */
export const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;

/** A PDF or a picture that is kept with the organization, or with one of its records. */
export const documents = defineRecord({
  name: 'documents',
  columns: {
    about: open(column.oneOf(DOCUMENT_SUBJECTS)),
    facility_id: open(optional(column.id), msg('Site'), input.id.nullish()),
    /** Also set for a plot: its owner. */
    producer_id: open(optional(column.id), msg('Producer'), input.id.nullish()),
    plot_id: open(optional(column.id), msg('Plot'), input.id.nullish()),
    lot_id: open(optional(column.id), msg('Lot'), input.id.nullish()),
    shipment_id: open(optional(column.id), msg('Shipment'), input.id.nullish()),
    supplier_id: open(optional(column.id), msg('Supplier'), input.id.nullish()),
    kind: open(column.oneOf(DOCUMENT_KINDS), msg('Kind'), z.enum(DOCUMENT_KINDS)),
    title: personal(optional(column.text), msg('Title'), input.name.nullish()),
    /** Null once its producer is erased. */
    file_key: personal(optional(column.photo), msg('File'), fileKeySchema),
    /** The file's ending, for those who may open it and do not read its key. */
    extension: open(column.text),
    valid_from: open(optional(column.day), msg('Valid from'), input.day.nullish()),
    valid_until: open(optional(column.day), msg('Valid until'), input.day.nullish()),
    remind_days: open(
      withDefault(column.integer, 30),
      msg('Days of notice'),
      z.int().min(0).max(365).optional(),
    ),
    /** Buyers of the goods may read it. */
    travels: open(withDefault(column.boolean, false), msg('Buyers may read it'), z.boolean().optional()),
  },
  readers: FIELD_ROLES,
  // An operator handles the papers of goods, but does not read their titles, since a title may name a farmer.
  partialReaders: {
    facility_operator: [
      'about',
      'facility_id',
      'lot_id',
      'shipment_id',
      'supplier_id',
      'kind',
      'extension',
      'valid_from',
      'valid_until',
      'remind_days',
      'travels',
    ],
  },
  indexes: ['about', 'producer_id', 'lot_id', 'shipment_id', 'supplier_id'],
});
export type DocumentRecord = Row<typeof documents>;

/** A document as a buyer of the goods sees it. */
export const travellingDocumentSchema = z.object({
  id: z.guid(),
  org_id: z.guid(),
  owner: z.string(),
  about: z.enum(DOCUMENT_SUBJECTS),
  kind: z.enum(DOCUMENT_KINDS),
  title: z.string().nullable(),
  valid_from: z.iso.date().nullable(),
  valid_until: z.iso.date().nullable(),
  extension: z.string(),
});
export type TravellingDocument = z.output<typeof travellingDocumentSchema>;

/** What a supplier without an account says of a document. */
export const paperInput = inputsOf(documents).pick({
  kind: true,
  title: true,
  valid_from: true,
  valid_until: true,
  file_key: true,
});
