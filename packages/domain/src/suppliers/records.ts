import { z } from 'zod';
import { column, open, optional, personal, withDefault } from '../engine/column.ts';
import { input } from '../engine/input.ts';
import { defineRecord, type Row } from '../engine/record-type.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { msg } from '../values/text.ts';

const certificateOnFileSchema = z.strictObject({
  standard_id: input.id,
  number: input.code,
  body: input.name,
  valid_from: input.day,
  valid_until: input.day,
});
export type CertificateOnFile = z.output<typeof certificateOnFileSchema>;

/** A business that the organization buys from, be it on this server or not. */
export const suppliers = defineRecord({
  name: 'suppliers',
  columns: {
    name: open(column.text, msg('Name'), input.name),
    country: open(optional(column.text), msg('Country'), input.country.nullish()),
    address: open(optional(column.text), msg('Address'), input.text(300).nullish()),
    email: personal(optional(column.text), msg('Email'), input.email.nullish()),
    /** Its own organization on this server. */
    partner_org_id: open(optional(column.id)),
    /** The latest under each standard. An intake starts from these. */
    certificates: open(
      withDefault(column.json(z.array(certificateOnFileSchema)), []),
      msg('Certificates'),
      z.array(certificateOnFileSchema).max(50).optional(),
    ),
    /** Where its plots are kept: an intake that declared them, or the `file_id` of a file that it sent. */
    plots_id: open(optional(column.id)),
    plot_count: open(withDefault(column.integer, 0)),
    plots_on: open(optional(column.day)),
    /** Its deliveries and papers stay where they are, and count as those of the record that was kept. */
    merged_into: open(optional(column.id)),
  },
  readers: [...LOT_ROLES, 'project_manager'],
  searchable: ['name'],
});
export type Supplier = Row<typeof suppliers>;

export const INVITEES = ['supplier', 'buyer', 'auditor', 'standard_body'] as const;
export type Invitee = (typeof INVITEES)[number];

/** A link that lets another business in. One that is archived was revoked. */
export const invitations = defineRecord({
  name: 'invitations',
  columns: {
    invitee: open(column.oneOf(INVITEES), msg('Kind')),
    name: open(column.text, msg('Name')),
    supplier_id: open(optional(column.id), msg('Supplier')),
    /** A form about suppliers, which can be filled in through the link. */
    form_id: open(optional(column.id), msg('Form')),
    /** Its last day, in the organization's time zone. */
    expires: open(column.day, msg('Valid until')),
    secret_hash: open(column.text),
    /** The organization that joined by it. The link opens nothing after that. */
    joined_org_id: open(optional(column.id)),
    joined_name: open(optional(column.text)),
    joined_code: open(optional(column.text)),
  },
  readers: ['ims_manager'],
  indexes: ['supplier_id'],
});
export type Invitation = Row<typeof invitations>;

export const REQUEST_TOPICS = [
  'plots',
  'disclosure',
  'legality',
  'certificate',
  'statement',
  'other',
] as const;
export type RequestTopic = (typeof REQUEST_TOPICS)[number];

/** What a buyer asks of a supplier. One that is on the server holds a row too, under the same id. */
export const supplierRequests = defineRecord({
  name: 'supplier_requests',
  columns: {
    direction: open(column.oneOf(['out', 'in'])),
    /** Only the buyer's row has it. */
    supplier_id: open(optional(column.id), msg('Supplier')),
    partner_org_id: open(optional(column.id)),
    buyer_name: open(column.text),
    topic: open(column.oneOf(REQUEST_TOPICS), msg('What is needed')),
    text: personal(optional(column.text), msg('Note')),
    due: open(optional(column.day), msg('Due')),
    state: open(withDefault(column.oneOf(['asked', 'answered', 'closed']), 'asked')),
    answer: personal(optional(column.text), msg('Answer')),
  },
  readers: ['ims_manager'],
  indexes: ['supplier_id'],
});
export type SupplierRequest = Row<typeof supplierRequests>;
