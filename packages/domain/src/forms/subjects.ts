import { z } from 'zod';
import { facilities, partners } from '../base/organizations/records.ts';
import { needLive } from '../base/references.ts';
import type { Context, View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { plots } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import type { SubjectKind, Submission } from './records.ts';

export const subjectInput = z.object({
  producer_id: input.id.nullish(),
  plot_id: input.id.nullish(),
  facility_id: input.id.nullish(),
  partner_org_id: input.id.nullish().describe('A supplier that is a partner.'),
  supplier_name: input.name.nullish().describe('Any other supplier.'),
  lot_id: input.id.nullish().describe('For quality results.'),
});

/** Whom or what a submission is about. Its form's `about` says which fields count. */
export type Subject = z.output<typeof subjectInput>;

const required = (value: string | null | undefined, field: string): string =>
  value ?? refuse('field_required', { field });

/** For each kind, the columns that name the subject, once it is found to exist. */
const SUBJECTS: Record<
  SubjectKind,
  (given: Subject, context: Context) => Partial<Pick<Submission, keyof Subject>>
> = {
  producer(given, context) {
    const producer_id = required(given.producer_id, 'producer_id');
    needLive(context, producers, producer_id, 'producer_id', { producer_id });
    return { producer_id };
  },
  plot(given, context) {
    const { id, producer_id } = context.need(plots, required(given.plot_id, 'plot_id'), 'plot_id');
    needLive(context, plots, id, 'plot_id', { producer_id });
    return { plot_id: id, producer_id };
  },
  site(given, context) {
    const { id } = needLive(context, facilities, required(given.facility_id, 'facility_id'), 'facility_id');
    context.workAt(id);
    return { facility_id: id };
  },
  lot: ({ lot_id }) => ({ lot_id: required(lot_id, 'lot_id') }),
  supplier({ partner_org_id, supplier_name }, context) {
    if (!partner_org_id) return { supplier_name: required(supplier_name, 'supplier_name') };
    const [partner] = context.where(partners, 'partner_org_id', partner_org_id);
    return partner || context.side === 'device'
      ? { partner_org_id, supplier_name: partner?.name ?? supplier_name }
      : refuseValue('partner_org_id', 'other_record');
  },
};

export const needSubject = (
  about: SubjectKind,
  given: Subject,
  context: Context,
): ReturnType<(typeof SUBJECTS)[SubjectKind]> => SUBJECTS[about](given, context);

export function readSubject(given: Subject, view: View): void {
  view.get(producers, given.producer_id);
  view.get(producers, view.get(plots, given.plot_id)?.producer_id);
  view.get(facilities, given.facility_id);
  view.where(partners, 'partner_org_id', given.partner_org_id);
}
