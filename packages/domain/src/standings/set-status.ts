import { z } from 'zod';
import { defineCommand, type Context } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { isModuleOn } from '../engine/organization.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { isGood, STATUSES } from '../farms/producers/status.ts';
import { inspections } from '../inspections/records.ts';
import { checkManagesSite, needSubject } from '../inspections/subjects.ts';
import { certificates, standards } from '../standards/records.ts';
import { appliedFamilies, needFamily } from '../standards/standards.ts';
import { hasCertificate } from '../standards/validity.ts';
import { msg } from '../values/text.ts';
import { decideStanding, readFile } from './decisions.ts';
import { standings, type Standing } from './records.ts';
import { currentStandings } from './standings.ts';
import { approvedUntil, supportsCertified } from './visits.ts';

export const MAX_BULK_STANDINGS = 10_000;

export const setManyStandings = defineCommand({
  type: 'standing.set_many',
  writes: [standings],
  label: msg('Statuses set in bulk'),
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
    for (const subject of data.producers) readFile(view, subject);
  },
  decide({ standard_id, status, reason, producers: listed }, context) {
    const standard = needFamily(context, standard_id);
    const { family_id } = standard;
    const { today } = context;

    // Inspections of which only the date is known certify nobody, unless the certificate that they led to is
    // on record.
    if (status === 'certified' && !hasCertificate(context.all(certificates), family_id, today))
      refuse('certificate_needed', { field: 'standard_id' });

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
      const [last] = approvedUntil(context.where(inspections, 'producer_id', producer_id), family_id, today);
      if (status === 'certified' && !supportsCertified(last, today))
        refuse('inspection_too_old', { field, code });
      decideStanding(context, standard, { producer_id, status, reason, inspection: onPaper });
    }
  },
});

/** The standards that a decision is about if it names none: the producer's own or, without any, the organization's only one. */
function impliedStandards(
  context: Context,
  { producer_id, status }: Pick<Standing, 'producer_id' | 'status'>,
): (string | null)[] {
  const held = currentStandings(context.where(standings, 'producer_id', producer_id)).flatMap(
    ({ standard_id }) => standard_id ?? [],
  );
  if (held.length > 0) return held;
  const applied = isModuleOn(context.org, 'certification') ? appliedFamilies(context.all(standards)) : [];
  if (applied.length > 1 && isGood(status)) refuse('standard_needed', { field: 'standard_id' });
  return applied.length === 1 ? applied : [null];
}

export const setStatus = defineCommand({
  type: 'producer.set_status',
  writes: [standings],
  label: msg('Status change'),
  summary: "A manager's decision on a producer, under one standard or under all of theirs.",
  schema: z.strictObject({
    producer_id: input.id,
    status: z.enum(STATUSES),
    reason: input.note,
    standard_id: input.id
      .nullish()
      .describe(
        "By default each that the producer has a standing under or, without any, the organization's only one.",
      ),
    since: input.day
      .nullish()
      .describe('The day of a decision that was made on paper. For "certified", use standing.set_many.'),
  }),
  roles: ['ims_manager'],
  reads: (subject, view) => readFile(view, subject),
  decide({ standard_id, ...decision }, context) {
    if (context.need(producers, decision.producer_id, 'producer_id').deleted_at)
      refuse('archived', { field: 'producer_id' });
    if (decision.since && decision.since > context.today) refuse('date_in_future', { field: 'since' });

    // "Certified" cannot be backdated here. Only a certificate's own dates can do that.
    const since = decision.status === 'certified' ? undefined : decision.since;
    for (const id of standard_id ? [standard_id] : impliedStandards(context, decision))
      decideStanding(context, id ? needFamily(context, id) : undefined, {
        ...decision,
        since,
        isGeneral: !standard_id,
      });
  },
});

export const setSiteStatus = defineCommand({
  type: 'facility.set_status',
  writes: [standings],
  label: msg('Status change'),
  summary: "A manager's decision on a site, under one standard.",
  schema: z.strictObject({
    facility_id: input.id,
    standard_id: input.id,
    status: z.enum(STATUSES),
    reason: input.note,
  }),
  roles: ['ims_manager'],
  module: 'certification',
  reads: (subject, view) => readFile(view, subject),
  decide({ standard_id, ...decision }, context) {
    needSubject(context, decision);
    checkManagesSite(context, decision);
    decideStanding(context, needFamily(context, standard_id), decision);
  },
});
