import type { Context, View } from '../engine/command.ts';
import { storeVerdict, type Follower } from '../engine/follower.ts';
import { compileForm, REFERENCE, type Form } from '../forms/compile.ts';
import { isSelect, wordsIn, type Answers, type Item, type ItemType } from '../forms/definition.ts';
import { forms, submissions, type FormRecord, type Submission } from '../forms/records.ts';
import { chosenIn, isNumeral } from '../forms/xpath/values.ts';
import { lotEvents, lots, shipments, type Lot } from '../ledger/records.ts';
import type { QualityResult } from '../ledger/shipping.ts';
import { dayIn } from '../values/calendar.ts';
import { compareKeys } from '../values/order.ts';
import { outsideShipments } from './outside-shipments.ts';

/** Photos, places and the names of devices and users say nothing of the goods, and stay with the seller. */
const FIGURES = new Set<ItemType>(['integer', 'decimal', 'calculate']);
const WORDS = new Set<ItemType>(['text', 'date', 'select_one', 'select_multiple']);

function answerOf({ lists }: Form, item: Item, value: string, language: string): string | number {
  if (FIGURES.has(item.type) && isNumeral(value)) return Number(value);
  if (!isSelect(item)) return value;
  const names = item.type === 'select_one' ? [value] : chosenIn(value);
  return names.map((name) => wordsIn(lists.choiceNamed(item, name)?.label, language) || name).join(', ');
}

/** In the order of the form. Those of a repeat are numbered by their turn. */
function answersIn(form: Form, answers: Answers, language: string, turn = ''): QualityResult['answers'] {
  return form.slots.flatMap(({ item }) => {
    const value = Object.hasOwn(answers, item.name) ? answers[item.name] : undefined;
    if (Array.isArray(value))
      return item.type === 'repeat'
        ? value.flatMap((inner, index) => answersIn(form, inner, language, `${turn} (${index + 1})`))
        : [];
    const question = wordsIn(item.label, language).replace(REFERENCE, '…');
    if (!value || !question || !(FIGURES.has(item.type) || WORDS.has(item.type))) return [];
    return { question: question + turn, answer: answerOf(form, item, value, language) };
  });
}

/** A submission as a buyer reads it, who does not have its form: only its open answers, in words. */
export const resultOf = (
  form: Pick<FormRecord, 'name' | 'definition'>,
  { date, answers_open, form_language }: Pick<Submission, 'date' | 'answers_open' | 'form_language'>,
): QualityResult => ({
  form: form.name,
  date,
  answers: answersIn(compileForm(form.definition), answers_open, form_language ?? ''),
});

/** A lot whose quality results also hold for another lot. `until` is the last day from which they do. */
export interface Sampled {
  lot_id: string;
  until?: string;
}

type Parted = Pick<Lot, 'made_by' | 'made_at' | 'sources'>;

/** A part that was split off is the same goods, as they were tested up to that day. What was made from them is not. */
export const sampledBefore = (
  { made_by, made_at, sources: [source] }: Parted,
  timeZone: string,
): Sampled | undefined =>
  made_by === 'split' && source ? { lot_id: source.lot_id, until: dayIn(timeZone, made_at) } : undefined;

export const holdsFor = (
  { until }: Sampled,
  { date, deleted_at }: Pick<Submission, 'date' | 'deleted_at'>,
): boolean => !deleted_at && (!until || date <= until);

function resultsOfLot(context: Context, lotId: string): QualityResult[] {
  const found: Submission[] = [];
  for (let next: Sampled | undefined = { lot_id: lotId }; next;) {
    const sampled: Sampled = next;
    found.push(
      ...context.where(submissions, 'lot_id', sampled.lot_id).filter((each) => holdsFor(sampled, each)),
    );
    const lot = context.get(lots, sampled.lot_id);
    next = lot && sampledBefore(lot, context.org.time_zone);
  }
  return found
    .sort(
      (a, b) =>
        compareKeys(b.date, a.date) || compareKeys(b.created_at, a.created_at) || compareKeys(a.id, b.id),
    )
    .flatMap((submission) => {
      const form = context.get(forms, submission.form_id);
      return form ? resultOf(form, submission) : [];
    })
    .filter(({ answers }) => answers.length > 0);
}

function withParts(view: View, lotId: string): Set<string> {
  const found = new Set([lotId]);
  for (const id of found)
    for (const { kind, linked_lot_ids } of view.where(lotEvents, 'lot_id', id))
      if (kind === 'split') linked_lot_ids.forEach((part) => found.add(part));
  return found;
}

function settleQuality(context: Context, lotId: string): void {
  const qualityOf = (isShared: boolean): QualityResult[] => (isShared ? resultsOfLot(context, lotId) : []);
  for (const shipment of context.where(outsideShipments, 'lot_id', lotId))
    if (shipment.state === 'sent')
      storeVerdict(context, outsideShipments, shipment, { quality: qualityOf(shipment.share_quality) });
  for (const shipment of context.where(shipments, 'lot_id', lotId)) {
    // Whoever turned the goods down hears no more of them.
    if (shipment.direction !== 'out' || shipment.state === 'refused' || shipment.state === 'cancelled')
      continue;
    const { quality } = storeVerdict(context, shipments, shipment, {
      quality: qualityOf(shipment.share_quality),
    });
    const buyer = context.otherOrganization(shipment.partner_org_id);
    const theirs = buyer?.get(shipments, shipment.id);
    if (buyer && theirs) storeVerdict(buyer, shipments, theirs, { quality });
  }
}

/** Keeps the results on a shipment true to the forms, also when a laboratory answers after the truck has left. */
export const followQuality: Follower = {
  follow(written, context) {
    const tested = written.of(submissions).flatMap(({ before, after: { lot_id } }) => {
      if (!lot_id) return [];
      // The forms module knows nothing of lots, so it is checked here that the lot exists and is at one of
      // the sender's facilities.
      if (!before) context.workAt(context.need(lots, lot_id, 'lot_id').facility_id, lot_id);
      return [...withParts(context, lot_id)];
    });
    const shared = [...written.of(shipments), ...written.of(outsideShipments)]
      .filter(
        ({ before, after }) =>
          after.org_id === context.orgId && after.share_quality !== (before?.share_quality ?? false),
      )
      .map(({ after }) => after.lot_id);
    for (const lotId of new Set([...tested, ...shared])) settleQuality(context, lotId);
  },
};
