import { z } from 'zod';
import { defineCommand, type Command } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { producers } from '../producers/records.ts';
import { refuse } from '../refusals.ts';
import { coverPurchases, readUncovered } from './cover.ts';
import { decideStanding, lastApproved, readProducerFile, supportsCertified } from './decisions.ts';
import { openException } from './exceptions.ts';
import { certificates, inspections, standards, STATUSES } from './records.ts';
import { needFamily } from './standards.ts';

export const MAX_BULK_STANDINGS = 10_000;

const plain = plainCommands({
  noun: 'certificate',
  record: certificates,
  roles: ['admin', 'ims_manager'],
  module: 'certification',
  fields: z.object({
    standard_id: input.id,
    number: input.code,
    body: input.name,
    valid_from: input.day,
    valid_until: input.day,
  }),
  reads: (_, view) => view.all(standards),
  settle(fields, context) {
    if (fields.valid_until < fields.valid_from) refuse('ends_before_start', { field: 'valid_until' });
    return { ...fields, standard_id: needFamily(context, fields.standard_id).family_id };
  },
});

/** A renewal is often recorded after its first day, and then covers what was bought meanwhile. */
const covering = <Schema extends z.ZodType<{ id: string }>>(command: Command<Schema>): Command<Schema> => ({
  ...command,
  reads: (data, view) => (command.reads(data, view), readUncovered(view)),
  decide(data, context) {
    command.decide(data, context);
    coverPurchases(context, context.need(certificates, data.id).number);
  },
});

export const certificateCommands = {
  ...plain,
  create: covering(plain.create),
  update: covering(plain.update),
};

/** Sent by the server alone. */
export const noteCertificateEnd = defineCommand({
  type: 'certificate.note_end',
  summary: 'Opens an exception for a certificate that has ended with no other in its place.',
  schema: z.strictObject({ id: input.id }),
  roles: ['admin'],
  reads: ({ id }, view) => void view.get(certificates, id),
  decide({ id }, context) {
    const { number, valid_until } = context.need(certificates, id, 'id');
    openException(context, 'certificate_ended', {}, { number, valid_until });
  },
});

export const setManyStandings = defineCommand({
  type: 'standing.set_many',
  summary: "Sets many producers' standing at once, with the dates of inspections made before the platform.",
  schema: z.strictObject({
    standard_id: input.id,
    status: z.enum(STATUSES),
    reason: input.note,
    producers: z
      .array(z.strictObject({ producer_id: input.id, inspected_on: input.day.nullish() }))
      .min(1)
      .max(MAX_BULK_STANDINGS),
  }),
  roles: ['ims_manager'],
  module: 'certification',
  reads(data, view) {
    view.all(certificates);
    for (const { producer_id } of data.producers) readProducerFile(view, producer_id);
  },
  decide({ standard_id, status, reason, producers: listed }, context) {
    const standard = needFamily(context, standard_id);
    const { family_id } = standard;
    const { today } = context;
    const [certifiedFrom] = context
      .all(certificates)
      .filter(
        (held) =>
          !held.deleted_at &&
          held.standard_id === family_id &&
          held.valid_from <= today &&
          today <= held.valid_until,
      )
      .map(({ valid_from }) => valid_from)
      .sort();
    // An inspection of which only the date is known certifies nobody without the certificate that it led to.
    if (status === 'certified' && !certifiedFrom) refuse('certificate_needed', { field: 'standard_id' });
    const earliest = (status === 'certified' && certifiedFrom) || '';

    for (const [index, { producer_id, inspected_on: date }] of listed.entries()) {
      const field = `producers.${index}.inspected_on`;
      const { code, deleted_at } = context.need(producers, producer_id, `producers.${index}.producer_id`);
      if (deleted_at) refuse('archived', { field: `producers.${index}.producer_id` });
      if (date && date > today) refuse('date_in_future', { field });
      const onPaper = date
        ? context.insert(inspections, {
            producer_id,
            standard_id: standard.id,
            family_id,
            date,
            at: context.actedAt,
            state: 'approved',
            status,
            review_note: reason,
            reviewer_id: context.actor.user_id,
          })
        : undefined;
      if (status === 'certified' && !supportsCertified(lastApproved(context, producer_id, family_id), today))
        refuse('inspection_too_old', { field, code });
      const since = date && date < earliest ? earliest : date;
      decideStanding(context, standard, { producer_id, status, reason, since, inspection_id: onPaper?.id });
    }
  },
});
