import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { defineCommand, type Context } from '../engine/command.ts';
import { refuse } from '../engine/refusals.ts';
import { LOT_ROLES } from '../engine/roles.ts';
import { withReason } from '../ledger/corrections.ts';
import { isInStock, post, readLot, restock } from '../ledger/ledger.ts';
import { lotEvents, lots, processes, type Draw, type Lot, type LotEvent } from '../ledger/records.ts';
import { sum } from '../values/quantity.ts';
import { msg } from '../values/text.ts';

/** Returns what was drawn to its lots. They must not have left the facility, or the goods would move unrecorded. */
export function giveBack(context: Context, facilityId: string, draws: readonly Draw[], note: string): void {
  for (const { lot_id, qty_g } of draws) {
    const lot = context.need(lots, lot_id);
    if (lot.facility_id !== facilityId || !(isInStock(lot) || lot.state === 'consumed'))
      refuse('lot_moved_on', { code: lot.code });
    restock(context, lot, qty_g, { kind: 'reverse', qty_g, note });
  }
}

/**
 * Whether nothing has been done with a lot since it was made. Weight that a voided purchase took from it does
 * not count, since it was never there.
 */
export const isUntouched = (
  { state, remaining_g, qty_g }: Pick<Lot, 'state' | 'remaining_g' | 'qty_g'>,
  events: readonly LotEvent[],
): boolean =>
  state === 'created' &&
  remaining_g + sum(events, ({ kind, drawn_g }) => (kind === 'correction' ? drawn_g : 0)) === qty_g;

function unmake(context: Context, lotId: string, note: string): void {
  const lot = context.need(lots, lotId);
  const { remaining_g, qty_g, code, facility_id } = lot;
  if (!isUntouched(lot, context.where(lotEvents, 'lot_id', lotId))) refuse('lot_moved_on', { code });
  const event = { kind: 'reverse', from_facility: facility_id, qty_g, drawn_g: remaining_g, note } as const;
  post(context, lotId, event, { state: 'reversed' });
}

export const reverseTransform = defineCommand({
  type: 'lot.reverse',
  label: msg('Lot undone'),
  summary: 'Undoes the transform or the intake that made a lot, while all that it made is untouched.',
  schema: withReason,
  roles: LOT_ROLES,
  module: 'traceability',
  reads({ lot_id }, view) {
    for (const source of readLot(view, lot_id)?.sources ?? []) readLot(view, source.lot_id);
  },
  decide({ lot_id, reason }, context) {
    const lot = context.need(lots, lot_id, 'lot_id');
    if (lot.made_by !== 'transform' && lot.made_by !== 'intake')
      refuse('not_a_transform', { code: lot.code });
    context.workAt(lot.facility_id);
    // The inputs have been mixed with recalled goods, and undoing that on paper does not clear them.
    if (lot.hold_ids.length > 0) refuse('lot_on_hold', { code: lot.code });
    if (lot.made_by === 'intake') return unmake(context, lot_id, reason);
    const uses = lot.sources
      .flatMap((source) => context.where(lotEvents, 'lot_id', source.lot_id))
      .filter(({ kind, linked_lot_ids }) => kind === 'transform_in' && linked_lot_ids.includes(lot_id));
    // A device in the middle of its first sync may not have the events of all inputs yet.
    const [first] = uses;
    if (!first || uses.length < lot.sources.length) refuse('not_synced_yet');

    for (const id of first.linked_lot_ids) unmake(context, id, reason);
    giveBack(context, lot.facility_id, uses, reason);
    for (const id of first.linked_lot_ids)
      for (const exception of context.where(exceptions, 'lot_id', id))
        if (exception.kind === 'yield_out_of_range') closeException(context, exception);
    const process = context
      .where(processes, 'state', 'closed')
      .find(({ output_lot_ids }) => output_lot_ids.includes(lot_id));
    if (process) context.update(processes, process.id, { state: 'reversed', output_g: null });
  },
});
