import Big from 'big.js';
import { z } from 'zod';
import { commodities } from '../base/organizations/records.ts';
import { needSeason, seasonInput } from '../base/seasons/commands.ts';
import { seasons } from '../base/seasons/records.ts';
import { defineCommand, isSectioned, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse, refuseValue } from '../engine/refusals.ts';
import { purchases } from '../ledger/records.ts';
import { awaitSettledClaims } from '../ledger/reworks.ts';
import { standards } from '../standards/records.ts';
import { familyNamed } from '../standards/standards.ts';
import { isSameValue } from '../values/equality.ts';
import { compareKeys } from '../values/order.ts';
import { sum } from '../values/quantity.ts';
import { fold, msg } from '../values/text.ts';
import { needPayable, postEntry, signatureOf } from './account.ts';
import { reverseEntry } from './entries.ts';
import { DELIVERY_COLUMNS, isByRate, sharePremium, type Delivery } from './premium-shares.ts';
import { accounts, payments, premiums, type Premium } from './records.ts';

/** The premiums that stand for the same deliveries. A further one may be meant, as a second instalment is. */
export const premiumsLike = (
  earlier: readonly Premium[],
  { commodity_id, season }: Pick<Premium, 'commodity_id' | 'season'>,
): Premium[] =>
  earlier.filter((each) => !each.reversed_on && each.commodity_id === commodity_id && each.season === season);

/** The same for the same rates, in whatever order and spelling they were typed. */
const ratesOf = ({ rate_per_kg, grade_rates }: Pick<Premium, 'rate_per_kg' | 'grade_rates'>): string[] =>
  [{ grade: '', rate_per_kg }, ...grade_rates]
    .map((each) => `${fold(each.grade)} ${new Big(each.rate_per_kg ?? 0).toFixed()}`)
    .sort(compareKeys);

const deliveriesOf = (view: View, commodityId: string): Delivery[] =>
  view.skim(purchases, 'commodity_id', commodityId, DELIVERY_COLUMNS);

/** Posting to thousands of accounts would stall a phone, and again at each sync until it is sent. There the premium is checked and shown, and its shares come from the server. */
const isTooLargeHere = (view: View): boolean => !view.otherOrganization(view.orgId) && view.isLarge(accounts);

export const distributePremium = defineCommand({
  type: 'premium.distribute',
  writes: [premiums],
  label: msg('Premium'),
  summary: 'Pays producers on what they delivered in a season: a share of an amount, or a rate per kg.',
  schema: z.strictObject({
    id: input.id,
    commodity_id: input.id,
    amount: input.money.nullish(),
    rate_per_kg: input.money.nullish(),
    grade_rates: z
      .array(z.strictObject({ grade: input.code, rate_per_kg: input.money }))
      .max(100)
      .optional(),
    currency: input.currency,
    season_id: seasonInput,
    standard_id: input.id.nullish().describe('Counts only the kilograms with this claim.'),
    all_deliveries: z.boolean().optional().describe('Counts every kilogram, as a second payment does.'),
    project_id: input.id.nullish(),
    project_percent: z.number().positive().max(100).nullish(),
  }),
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  makes: ({ id }) => [id],
  reads({ commodity_id }, view) {
    view.all(premiums);
    view.all(standards);
    view.get(commodities, commodity_id);
    view.all(seasons);
    const delivered = deliveriesOf(view, commodity_id);
    if (isTooLargeHere(view)) return;
    for (const id of new Set(delivered.map(({ producer_id }) => producer_id)))
      view.where(accounts, 'producer_id', id);
  },
  decide({ id, commodity_id, currency, season_id, ...given }, context) {
    context.need(commodities, commodity_id, 'commodity_id');
    if (isSectioned(context.actor)) refuse('needs_all_sections');
    awaitSettledClaims(context);
    const terms = {
      commodity_id,
      currency,
      season: needSeason(context, season_id).key,
      standard_id: given.standard_id ? familyNamed(context, given.standard_id) : null,
      all_deliveries: given.all_deliveries ?? false,
      rate_per_kg: given.rate_per_kg ?? null,
      grade_rates: given.grade_rates ?? [],
      project_id: given.project_id ?? null,
      project_percent: given.project_percent ?? null,
    };
    if (Boolean(given.amount) === isByRate(terms)) refuse('amount_or_rate', { field: 'amount' });
    if (terms.all_deliveries && terms.standard_id) refuseValue('standard_id', 'absent');
    if (Boolean(terms.project_id) !== Boolean(terms.project_percent))
      refuse('field_required', { field: terms.project_id ? 'project_percent' : 'project_id' });
    if (new Set(terms.grade_rates.map(({ grade }) => fold(grade))).size < terms.grade_rates.length)
      refuseValue('grade_rates', 'distinct');

    const offer = { ...terms, amount: given.amount && needPayable(given.amount, currency) };

    const { amount, project_amount, grams, shares } = sharePremium(
      deliveriesOf(context, commodity_id),
      context.all(seasons),
      offer,
    );
    const isTwin = (other: Premium): boolean =>
      other.standard_id === terms.standard_id &&
      other.all_deliveries === terms.all_deliveries &&
      other.currency === currency &&
      (isByRate(terms) ? isSameValue(ratesOf(other), ratesOf(terms)) : new Big(amount).eq(other.amount));
    const twin = premiumsLike(context.all(premiums), terms).find(isTwin);
    if (twin) refuse('premium_repeated', { field: 'amount', date: twin.date });
    if (grams.size === 0 || Number(amount) === 0) {
      const nothing = terms.all_deliveries || isByRate(terms) ? 'nothing_delivered' : 'nothing_certified';
      refuse(context.mayLack(purchases) ? 'not_on_device' : nothing, { field: 'commodity_id' });
    }

    const totals = { certified_g: sum(grams.values(), Number), producer_count: grams.size };
    context.insert(premiums, { id, ...terms, amount, project_amount, ...totals, ...signatureOf(context) });
    if (isTooLargeHere(context)) return;
    for (const [producer_id, share] of shares)
      postEntry(context, { producer_id, kind: 'premium', amount: share, currency, premium_id: id });
  },
});

export const reversePremium = defineCommand({
  type: 'premium.reverse',
  label: msg('Premium taken back'),
  summary: "Takes each share of a premium off its producer's account. What was paid out stays paid.",
  schema: z.strictObject({ premium_id: input.id, reason: input.note }),
  roles: ['admin', 'ims_manager'],
  module: 'payments',
  reads({ premium_id }, view) {
    view.get(premiums, premium_id);
    for (const { producer_id } of view.where(payments, 'premium_id', premium_id))
      view.where(accounts, 'producer_id', producer_id);
  },
  decide({ premium_id, reason }, context) {
    if (context.need(premiums, premium_id, 'premium_id').reversed_on) refuse('already_reversed');
    const entries = context.where(payments, 'premium_id', premium_id);
    const reversed = new Set(entries.map(({ reverses_id }) => reverses_id));
    // In a fixed order, so that device and server give the reversals the same ids.
    for (const share of entries.sort((a, b) => (a.id < b.id ? -1 : 1)))
      if (!share.reverses_id && !reversed.has(share.id)) reverseEntry(context, share, reason);
    context.update(premiums, premium_id, { reversed_on: context.actedOn });
  },
});
