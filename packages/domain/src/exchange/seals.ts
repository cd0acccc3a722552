import { z } from 'zod';
import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { defineCommand, type Books, type Context, type View } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { lots, shipments, type Shipment } from '../ledger/records.ts';
import { sealsInput } from '../ledger/shipping.ts';
import { isSameValue } from '../values/equality.ts';
import { idFromName } from '../values/ids.ts';
import { msg } from '../values/text.ts';
import { updateBothSides } from './shipments.ts';

export const sealCheckInput = z.object({
  seals_found: sealsInput
    .nullish()
    .describe("The numbers on a partner's delivery as it arrived. An empty list says that it had none."),
  seal_broken: z.boolean().nullish(),
});
type SealCheck = z.output<typeof sealCheckInput>;

type Sealed = Pick<Shipment, 'seals' | 'seals_found' | 'seal_broken'>;

export const isSealChecked = ({ seals_found, seal_broken }: Sealed): boolean =>
  seal_broken || seals_found !== null;

/** In any order, and however they are spaced. */
const numbersOf = (seals: readonly string[]): string[] =>
  [...new Set(seals.map((seal) => seal.replace(/[\s./-]/g, '')))].sort();

/**
 * What is wrong with a delivery's seals, if anything. Their numbers are compared only if the seller gave
 * some.
 */
export function sealFault({
  seals,
  seals_found,
  seal_broken,
}: Sealed): 'seal_broken' | 'seal_differs' | undefined {
  if (seal_broken) return 'seal_broken';
  return seals_found && seals.length > 0 && !isSameValue(numbersOf(seals), numbersOf(seals_found))
    ? 'seal_differs'
    : undefined;
}

/** All lots that came with a shipment. Sellers choose the ids of their deliveries, so two may have the same. */
export function deliveredWith(view: View, shipment: Shipment): Shipment[] {
  if (!shipment.delivery_id) return [shipment];
  const all = view
    .where(shipments, 'delivery_id', shipment.delivery_id)
    .filter(
      ({ direction, partner_org_id }) => direction === 'in' && partner_org_id === shipment.partner_org_id,
    );
  for (const { id } of all) view.otherOrganization(shipment.partner_org_id)?.get(shipments, id);
  return all;
}

/** One exception for a delivery in each side's books, which closes when the check is put right. */
function report(books: Books, change_id: string, shipment: Shipment, lot_id: string | null): void {
  const fault = sealFault(shipment);
  const details = {
    code: shipment.lot_code,
    sent: shipment.seals.join(', ') || '—',
    found: shipment.seals_found?.join(', ') || '—',
  };
  for (const kind of ['seal_broken', 'seal_differs'] as const) {
    const id = idFromName(
      `${shipment.delivery_id ?? shipment.id} ${shipment.org_id} ${shipment.partner_org_id} ${kind}`,
    );
    const stored = books.get(exceptions, id);
    if (kind === fault && stored)
      books.update(exceptions, id, { details, state: 'open', cause_gone: false, resolution: null });
    else if (kind === fault) books.insert(exceptions, { id, kind, change_id, lot_id, details });
    else if (stored) closeException(books, stored);
  }
}

/** A truck or a container is opened once, so what was found holds for all its lots. */
function noteSeals(context: Context, shipment: Shipment, found: Omit<Sealed, 'seals'>): void {
  if (isSameValue(found, { seals_found: shipment.seals_found, seal_broken: shipment.seal_broken })) return;
  for (const each of deliveredWith(context, shipment)) updateBothSides(context, each, found);
  const checked = context.need(shipments, shipment.id);
  report(context, context.changeId, checked, checked.received_lot_id);
  const seller = context.otherOrganization(shipment.partner_org_id);
  if (seller) report(seller, context.changeId, checked, checked.lot_id);
}

/** At a receipt. Another lot's receipt never takes back a fault that was found: that is a correction's work. */
export function noteSealsAtGate(
  context: Context,
  shipment: Shipment,
  { seals_found = null, seal_broken }: SealCheck,
): void {
  if (!seals_found && !seal_broken) return;
  const isKept = !seals_found || sealFault({ ...shipment, seal_broken: false }) !== undefined;
  noteSeals(context, shipment, {
    seals_found: isKept ? shipment.seals_found : seals_found,
    seal_broken: shipment.seal_broken || Boolean(seal_broken),
  });
}

export const checkSeals = defineCommand({
  type: 'shipment.check_seals',
  label: msg('Seals checked'),
  summary:
    "Records or puts right what was found of an incoming delivery's seals. A fault opens an exception on both sides.",
  schema: z.strictObject({ id: input.id, ...sealCheckInput.shape }),
  writes: [shipments],
  roles: LOT_ROLES,
  module: 'traceability',
  reads({ id }, view) {
    const shipment = view.get(shipments, id);
    if (shipment) deliveredWith(view, shipment);
  },
  decide({ id, seals_found = null, seal_broken }, context) {
    const shipment = context.need(shipments, id, 'id');
    if (shipment.direction !== 'in') refuse('not_found', { field: 'id' });
    const gate = shipment.to_facility ?? context.get(lots, shipment.received_lot_id)?.facility_id;
    if (gate) context.workAt(gate);
    noteSeals(context, shipment, { seals_found, seal_broken: Boolean(seal_broken) });
  },
});
