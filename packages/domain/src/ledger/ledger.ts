import { z } from 'zod';
import { openException } from '../base/exceptions/open.ts';
import { commodities } from '../base/organizations/records.ts';
import type { Context, View } from '../engine/command.ts';
import { withFreeSuffix } from '../engine/free-code.ts';
import { input } from '../engine/input.ts';
import { classed } from '../engine/personal-fields.ts';
import type { Fields, NewRow } from '../engine/record-type.ts';
import { refuse } from '../engine/refusals.ts';
import { massOf, toKg } from '../values/quantity.ts';
import { blend, partOf } from './ingredient.ts';
import { isServerCode } from './label.ts';
import { packedLike } from './pieces.ts';
import { claimChanges, lotEvents, lots, recalls, type Lot, type LotEvent, type Process } from './records.ts';

/** The most lots that one change can name. */
export const MAX_INPUTS = 50_000;

export const measuresInput = {
  bags: z.int().min(1).max(10_000_000).nullish(),
  moisture: z.number().min(0).max(100).nullish().describe('In percent.'),
};

/** Codes are compared in upper case, however they were typed. */
export const lotCodeInput = classed(input.code.toUpperCase(), 'open');

export const isInStock = (lot: Pick<Lot, 'state'>): boolean =>
  lot.state === 'created' || lot.state === 'received';

export function readNewLot(view: View, id: string | null | undefined, code?: string | null): void {
  view.get(lots, id);
  view.where(lots, 'code', code);
  view.where(lotEvents, 'lot_id', id);
}

export function readLot(view: View, id: string | null | undefined): Lot | undefined {
  const lot = view.get(lots, id);
  view.get(commodities, lot?.commodity_id);
  view.get(claimChanges, id);
  view.where(lotEvents, 'lot_id', id);
  return lot;
}

type NewLot = Omit<NewRow<typeof lots>, 'code' | 'remaining_g' | 'state' | 'unit' | 'made_at'> & {
  code?: string | null;
  state?: Lot['state'];
  made_at?: string;
};

export function createLot(context: Context, lot: NewLot): Lot {
  if (context.get(lots, lot.id)) refuse('id_taken', { field: 'lot_id' });
  const wanted = lot.code;
  const refuseCode = (): never => refuse('lot_code_taken', { field: 'lot_code', code: wanted ?? '' });
  if (wanted && isServerCode(context.org.code, wanted)) refuseCode();
  const isTaken = (code: string): boolean => context.where(lots, 'code', code).length > 0;
  // A device never repeats a code, so a clash means that the device was copied. The label is printed already,
  // so the lot is kept under a suffix.
  const suffixed = (code: string): string =>
    context.seenStep === undefined ? refuseCode() : withFreeSuffix(code, isTaken);
  const code = wanted && isTaken(wanted) ? suffixed(wanted) : (wanted ?? context.newLotCode());
  const created = context.insert(lots, {
    ...lot,
    code,
    unit: context.need(commodities, lot.commodity_id, 'commodity_id').unit,
    remaining_g: lot.qty_g,
    state: lot.state ?? 'created',
    made_at: lot.made_at ?? context.actedAt,
    recall_ids: lot.hold_ids,
  });
  if (wanted && code !== wanted)
    openException(context, 'lot_code_clash', { lot_id: created.id }, { code: wanted });
  return created;
}

/** A lot that can be worked with now, by this actor, and at `facilityId` if one is given. */
export function needInStock(context: Context, id: string, field: string, facilityId?: string | null): Lot {
  const lot = context.need(lots, id, field);
  const details = { id, field, code: lot.code };
  if (lot.state === 'in_transit') refuse('lot_in_transit', details);
  if (!isInStock(lot)) refuse('lot_closed', details);
  if (facilityId && lot.facility_id !== facilityId) refuse('lot_not_here', details);
  context.workAt(lot.facility_id, id);
  return lot;
}

/** A hold can reach goods long after its recall, when a purchase behind them is corrected. */
export const knewOfHold = (context: Context, held: Lot | Process): boolean =>
  context.knew(held) &&
  held.hold_ids.some((recallId) => context.heardOf(context.get(recalls, recallId) ?? held));

/**
 * Like `needInStock`, for using or moving the goods, which a recall forbids. If the device had not heard of it,
 * the deed is done: it stands, the hold goes on with the goods, and a manager gets an exception.
 */
export function needFree(context: Context, id: string, field: string, facilityId?: string | null): Lot {
  const lot = needInStock(context, id, field, facilityId);
  if (knewOfHold(context, lot)) refuse('lot_on_hold', { field, code: lot.code });
  if (lot.hold_ids.length > 0) openException(context, 'moved_while_recalled', { lot_id: id });
  return lot;
}

type NewEvent = Omit<NewRow<typeof lotEvents>, 'lot_id' | 'position' | 'at' | 'actor_id'>;

const DIVIDING = new Set<NewEvent['kind']>(['split', 'transform_in', 'process_in']);

/** Appends an event and moves the lot with it. This is the only place where stock changes. */
export function post(
  context: Context,
  lotId: string,
  event: NewEvent,
  moved: Partial<Fields<typeof lots>> = {},
  field = 'qty',
): Lot {
  const lot = context.need(lots, lotId);
  const remaining_g = lot.remaining_g - (event.drawn_g ?? 0);
  if (remaining_g < 0) {
    refuse('over_draw', {
      field,
      code: lot.code,
      remaining: toKg(lot.remaining_g),
      unit: lot.unit === 'l' ? 'l' : 'kg',
    });
  }
  context.insert(lotEvents, {
    ...event,
    lot_id: lot.id,
    position: context.where(lotEvents, 'lot_id', lot.id).length + 1,
    at: context.actedAt,
    actor_id: context.actor.user_id,
  });
  return context.update(lots, lot.id, {
    remaining_g,
    state: remaining_g === 0 ? 'consumed' : lot.state,
    // Once part of the goods has gone into another lot, the last count of bags no longer holds.
    bags: event.bags ?? (event.drawn_g && DIVIDING.has(event.kind) ? null : undefined),
    moisture: event.moisture ?? undefined,
    ...moved,
  });
}

/** Never 0, so that the smallest part still has a place in the trace. */
export const massIn = (context: Context, lot: Lot, qty_g: number): number =>
  Math.max(1, massOf(context.need(commodities, lot.commodity_id), qty_g));

export const lastEventOf = (events: readonly LotEvent[], kind: LotEvent['kind']): LotEvent | undefined =>
  events.filter((event) => event.kind === kind).sort((a, b) => b.position - a.position)[0];

/** Puts a lot back into stock where it last was, with `qty_g` more than it has. */
export function restock(
  context: Context,
  lot: Lot,
  qty_g: number,
  event: Pick<NewEvent, 'kind' | 'note' | 'qty_g' | 'corrects_id'>,
): void {
  const wasReceived = context.where(lotEvents, 'lot_id', lot.id).some(({ kind }) => kind === 'receive');
  post(
    context,
    lot.id,
    { ...event, to_facility: lot.facility_id, drawn_g: qty_g && -qty_g },
    { state: wasReceived ? 'received' : 'created', to_facility: null },
  );
}

/** Takes part or all of a lot's stock into a new lot of the same goods. */
export function split(
  context: Context,
  lot: Lot,
  qty_g: number,
  part: { id?: string | null; code?: string | null },
): Lot {
  const mass_g = massIn(context, lot, qty_g);
  const { commodity_id, facility_id, grade, moisture, by_product, hold_ids } = lot;
  const created = createLot(context, {
    id: part.id ?? undefined,
    code: part.code,
    commodity_id,
    facility_id,
    ...blend([partOf(context, lot, mass_g)], context.need(commodities, commodity_id)),
    grade,
    qty_g,
    moisture,
    by_product,
    hold_ids,
    ...packedLike(lot),
    custom: lot.custom,
    made_by: 'split',
    sources: [{ lot_id: lot.id, mass_g }],
  });
  post(context, lot.id, {
    kind: 'split',
    from_facility: facility_id,
    qty_g,
    drawn_g: qty_g,
    linked_lot_ids: [created.id],
  });
  return created;
}
