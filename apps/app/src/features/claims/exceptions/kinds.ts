import type { ExceptionKind } from '@trace/domain/base/exceptions/records';
import { currencySign } from '@trace/domain/values/money';
import { msg, t, type Values } from '~/i18n/t';

/** What each kind is called, and what happened with the next step. `{{name}}` is filled from its details. */
export const EXCEPTION_WORDS: Record<ExceptionKind, { title: string; text: string }> = {
  bought_while_suspended: {
    title: msg('Bought from a suspended producer'),
    text: msg(
      'The producer was suspended when this was bought, or before it was synced. The purchase stands, but is not certified. Keep the goods apart from certified stock.',
    ),
  },
  visit_far_away: {
    title: msg('Inspected from far away'),
    text: msg(
      'An inspection was recorded {{km}} km from the place that it is about. Ask the inspector, then reject it or put the plot or site right.',
    ),
  },
  claim_lowered: {
    title: msg('Certification lowered'),
    text: msg(
      'News about the producer came in that the officer did not have, so less of the lot is certified than they saw. Check where it is stored.',
    ),
  },
  archived_meanwhile: {
    title: msg('Used after it was archived'),
    text: msg(
      'A device used a record that had been archived meanwhile. The work is kept. Check that it was meant.',
    ),
  },
  voided_meanwhile: {
    title: msg('Used after it was voided'),
    text: msg(
      'A device used lot {{code}} after its purchase was voided. It was left out, and the rest of the work is kept. Weigh the goods.',
    ),
  },
  plot_reassigned: {
    title: msg('Plot changed meanwhile'),
    text: msg(
      'The plot that this purchase names now has another producer or commodity. Check whose harvest it was.',
    ),
  },
  worked_after_move: {
    title: msg('Work after a move'),
    text: msg(
      'The user or the member had been moved to another facility or section, and the device had not heard of it. The work is kept. Check that it was meant.',
    ),
  },
  producer_code_clash: {
    title: msg('Producer code used twice'),
    text: msg(
      'Two devices registered the code {{code}}. Both producers are kept, the later under a suffix. Check that they are two people.',
    ),
  },
  lot_code_clash: {
    title: msg('Lot code used twice'),
    text: msg('The code {{code}} was already taken, so the lot got a suffix. Print its label again.'),
  },
  yield_out_of_range: {
    title: msg('Unusual yield'),
    text: msg(
      '{{process}} yielded {{yield}}%, where {{min_yield}} to {{max_yield}}% is expected. Check the weights, and undo it if they are wrong.',
    ),
  },
  moved_while_recalled: {
    title: msg('Recalled goods were moved'),
    text: msg('The device had not heard of the recall. Find where the goods went, and hold them.'),
  },
  origin_corrected: {
    title: msg('Origin corrected'),
    text: msg(
      'A supplier corrected a purchase behind this lot, so its origins have changed. Check any statement that you made on it.',
    ),
  },
  over_estimate: {
    title: msg('Over the harvest estimate'),
    text: msg(
      '{{over}} kg is beyond the estimate of {{estimate}} kg, and is not certified. If the harvest is real, open the lot and accept the excess.',
    ),
  },
  price_below_floor: {
    title: msg('Price below the floor'),
    text: msg(
      '{{price}} {{currency}} was paid where the floor is {{floor}}. Open the lot to correct the price, and the producer is owed the rest.',
    ),
  },
  cash_difference: {
    title: msg('Cash box differs'),
    text: msg(
      'A count differed from the cash book by {{difference}} {{currency}}. Go through the payouts with the agent.',
    ),
  },
  overpaid: {
    title: msg('Paid more than was owed'),
    text: msg(
      '{{amount}} {{currency}} more was paid than was owed. If a payment was entered twice, reverse it. Otherwise it comes off their next sales.',
    ),
  },
  handout_doubled: {
    title: msg('Handout noted twice'),
    text: msg(
      'The producer was noted twice for inputs at {{activity}}. Check whether they got both. If not, remove them there and note the right quantity.',
    ),
  },
  certificate_ended: {
    title: msg('Certificate ended'),
    text: msg(
      'Certificate {{number}} has ended, so new purchases are not certified. Record the new one or, if there is none, set the members’ statuses in bulk.',
    ),
  },
  site_certificate_ended: {
    title: msg('Certificate ended'),
    text: msg('Certificate {{number}} of {{site}} has ended. Record the new one under Certificates.'),
  },
  bought_without_certificate: {
    title: msg('Bought without a certificate'),
    text: msg(
      'No certificate covers the day of this purchase and the day it was synced, so it is not certified. Recording one that does makes it certified, and resolves this.',
    ),
  },
  claims_recomputed: {
    title: msg('The upgrade changed some certifications'),
    text: msg(
      'Every certification, status and hold was worked out again from the records. Statuses changed: {{statuses}}. Purchases changed: {{purchases}}, which lost {{lost}} kg and gained {{gained}} kg of certified weight. Lots with another certification: {{lots}}. Lots with another hold: {{holds}}.',
    ),
  },
  claims_reworked: {
    title: msg('A supplier corrected its certification'),
    text: msg(
      'The certification of lot {{code}}, and of all made from it, has changed. Check what you told your buyers.',
    ),
  },
  credits_short: {
    title: msg('Sold without enough credits'),
    text: msg(
      'No credits cover {{short_kg}} kg of lot {{code}}, which was sold as {{standard}}. Less of it is now certified. Tell a buyer outside the platform, or buy certified goods and correct the sale.',
    ),
  },
  claim_not_covered: {
    title: msg('A supplier’s credits fell short'),
    text: msg(
      'Your supplier’s credits do not cover {{short_kg}} kg of lot {{code}}, which was sold to you as {{standard}}. Less of it is now certified. Check your labels and what you told your buyers.',
    ),
  },
  resent_out_of_order: {
    title: msg('Came back in another order'),
    text: msg(
      'The server was restored from a backup, and devices sent their changes to this record again in another order. Check that it is as it should be.',
    ),
  },
  premium_after_restore: {
    title: msg('Premium to check'),
    text: msg(
      'The server was restored from a backup, and the premium of {{amount}} {{currency}} was shared while purchases may still have been missing. Once all devices have synced, take it back and share it again.',
    ),
  },
  seal_broken: {
    title: msg('Seal broken'),
    text: msg(
      'The delivery with lot {{code}} arrived with a seal broken or missing. The goods may have been changed on the way. Check them, and ask the carrier.',
    ),
  },
  seal_differs: {
    title: msg('Another seal than was sent'),
    text: msg(
      'The delivery with lot {{code}} left with the seals {{sent}}, and arrived with {{found}}. Check the goods, and ask the carrier.',
    ),
  },
  receipt_unmatched: {
    title: msg('Receipt without a transfer'),
    text: msg(
      'Lot {{scanned}} was scanned over 30 days ago, and no transfer has arrived. Ask the sender to sync.',
    ),
  },
};

/** Details that hold money, which is kept as text. */
const AMOUNTS = new Set(['price', 'floor', 'difference', 'amount']);

export function sayException(kind: ExceptionKind, details: Values): string {
  const values = Object.entries(details).map(([name, value]) => [
    name,
    AMOUNTS.has(name) ? Number(value) : value,
  ]);
  const currency = currencySign(details.currency?.toString());
  return t(EXCEPTION_WORDS[kind].text, { ...(Object.fromEntries(values) as Values), currency });
}
