import { z } from 'zod';
import { facilities, type Facility } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import { column, open, optional } from '../engine/column.ts';
import { isSectioned, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import type { RecordType, Row } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { producers, type Producer } from '../farms/producers/records.ts';
import type { Standard } from '../standards/records.ts';
import { msg } from '../values/text.ts';

/** Whom a visit, a standing or a finding is about: a producer or a site, and never both. */
export interface Subject {
  producer_id?: string | null;
  facility_id?: string | null;
}

export const subjectColumns = {
  producer_id: open(optional(column.id), msg('Producer')),
  facility_id: open(optional(column.id), msg('Site')),
};

export const subjectInputs = {
  producer_id: input.id.nullish(),
  facility_id: input.id.nullish().describe('A site, in place of `producer_id`.'),
} satisfies z.ZodRawShape;

export const subjectOf = ({ producer_id = null, facility_id = null }: Subject): Required<Subject> => ({
  producer_id,
  facility_id,
});

export const idOfSubject = ({ producer_id, facility_id }: Subject): string =>
  (producer_id ?? facility_id) as string;

/** The rows of a record that are about the subject. */
export const rowsAbout = <R extends RecordType<string, typeof subjectColumns>>(
  view: View,
  record: R,
  subject: Subject | undefined,
): Row<R>[] =>
  subject?.facility_id
    ? view.where(record, 'facility_id', subject.facility_id)
    : view.where(record, 'producer_id', subject?.producer_id);

export function readSubject(view: View, subject: Subject | undefined): void {
  view.get(producers, subject?.producer_id);
  view.get(facilities, subject?.facility_id);
}

/** `within` is the path of the fields in the command's data. */
export function checkOneSubject({ producer_id, facility_id }: Subject, within = ''): void {
  if (!producer_id && !facility_id) refuse('field_required', { field: `${within}producer_id` });
  if (producer_id && facility_id) refuse('producer_or_site', { field: `${within}facility_id` });
}

/** The subject of a command, which must not be archived and must be in one of the actor's sections. */
export function needSubject(context: Context, subject: Subject, within = ''): Producer | Facility {
  checkOneSubject(subject, within);
  const { producer_id } = subject;
  if (producer_id) return needLive(context, producers, producer_id, `${within}producer_id`, { producer_id });
  const site = needLive(context, facilities, idOfSubject(subject), `${within}facility_id`);
  if (site.section_id) context.workIn(site.section_id);
  return site;
}

/** Whoever inspected a site holds that inspection, but only a manager of the site's section decides about it. */
export function checkManagesSite(context: Context, { facility_id }: Subject): void {
  if (!facility_id || !isSectioned(context.actor)) return;
  context.workIn(
    context.need(facilities, facility_id, 'facility_id').section_id ?? refuse('section_not_allowed'),
  );
}

/** A standing under a code for sites would give a producer's harvests that code's claim. */
export function checkStandardFits({ producer_id }: Subject, standard: Standard | undefined): void {
  if (producer_id && standard?.inspects === 'sites') refuse('standard_for_sites', { field: 'standard_id' });
}
