import { findings } from '../audits/records.ts';
import { isSameCrop } from '../base/crops/forms.ts';
import { correctPurchase } from '../buying/corrections.ts';
import { purchaseCorrections } from '../buying/records.ts';
import { voidPurchase } from '../buying/void.ts';
import { estimates } from '../claims/records.ts';
import type { Command, View } from '../engine/command.ts';
import { present } from '../engine/present.ts';
import type { AnyRow, CommonRow, RecordType } from '../engine/record-type.ts';
import type { Details, Problem, RefusalCode } from '../engine/refusals.ts';
import { plotCommands } from '../farms/plots/commands.ts';
import { plots, type Plot } from '../farms/plots/records.ts';
import { producerCommands } from '../farms/producers/commands.ts';
import { producers, type Producer } from '../farms/producers/records.ts';
import { inspections } from '../inspections/records.ts';
import { lotEvents, lots, purchases, type Purchase } from '../ledger/records.ts';
import { isReversed } from '../money/entries.ts';
import { payments, runLines, type Payment } from '../money/records.ts';
import { attendances, participants } from '../projects/records.ts';
import { requirements } from '../standards/records.ts';
import { requirementCommands } from '../standards/requirements.ts';
import { standings } from '../standings/records.ts';
import { retractStanding } from '../standings/retract.ts';
import { isSameValue } from '../values/equality.ts';
import { idFromName } from '../values/ids.ts';
import { IMPORT_REASON, UNDO_REASON, type ImportKind } from './kinds.ts';
import type { Difference, ImportRow } from './records.ts';
import { setPurchasePaid } from './set-paid.ts';

/** The commands that take a row back, as far as that can be done, and why the rest stays. */
export interface RowUndo {
  changes: { type: string; data: object }[];
  kept?: Problem;
}

const NOTHING_LEFT: RowUndo = { changes: [] };
const reason = UNDO_REASON;

const sending = (...changes: [Command, object][]): RowUndo => ({
  changes: changes.map(([{ type }, data]) => ({ type, data })),
});
const keeping = (code: RefusalCode, details: Details = {}): RowUndo => ({
  changes: [],
  kept: { code, details },
});
const both = (first: RowUndo, second: RowUndo): RowUndo => ({
  changes: [...first.changes, ...second.changes],
  kept: first.kept ?? second.kept,
});

const isLive = ({ deleted_at }: CommonRow): boolean => !deleted_at;

const boughtSince = (view: View, producerId: string, { created_at }: CommonRow): Purchase[] =>
  view
    .where(purchases, 'producer_id', producerId)
    .filter((each) => isLive(each) && each.created_at >= created_at);

function entriesThatStand(view: View, producerId: string): Payment[] {
  const entries = view.where(payments, 'producer_id', producerId);
  return entries.filter(({ id, reverses_id }) => !reverses_id && !isReversed(entries, id));
}

/** The earlier values of the fields that still say what the row made them say. */
function earlierValues(
  record: RecordType,
  stored: CommonRow,
  differences: readonly Difference[],
): { values: Record<string, unknown>; isOvertaken: boolean } {
  const now = present(record, stored as AnyRow);
  const valueOf = (field: string): unknown => {
    if (field.startsWith('custom.')) return (now.custom as Record<string, unknown>)[field.slice(7)] ?? null;
    return field === 'price_per_kg' ? String(Number(now[field])) : now[field];
  };
  const open = differences.filter(({ field, was }) => !isSameValue(valueOf(field), was));
  const overtaken = open.filter(({ field, becomes }) => !isSameValue(valueOf(field), becomes));
  const values: Record<string, unknown> = {};
  for (const { field, was } of open.filter((each) => !overtaken.includes(each))) {
    if (field.startsWith('custom.')) values.custom = { ...(values.custom as object), [field.slice(7)]: was };
    else values[field] = was;
  }
  return { values, isOvertaken: overtaken.length > 0 };
}

function setBack(record: RecordType, update: Command, stored: CommonRow, row: ImportRow): RowUndo {
  const { values, isOvertaken } = earlierValues(record, stored, row.differences ?? []);
  const edit = { ...values, id: stored.id, base_version: stored.version };
  return both(
    Object.keys(values).length > 0 ? sending([update, edit]) : NOTHING_LEFT,
    isOvertaken ? keeping('undo_changed_since') : NOTHING_LEFT,
  );
}

function retractions(view: View, { standing_ids }: ImportRow): RowUndo {
  const entries = standing_ids
    .flatMap((id) => view.get(standings, id) ?? [])
    .filter(({ set_aside }) => set_aside !== 'retracted');
  if (entries.some((entry) => entry.producer_id && boughtSince(view, entry.producer_id, entry).length > 0))
    return keeping('undo_bought_since');
  return sending(
    ...entries.map(({ id }): [Command, object] => [retractStanding, { standing_id: id, reason }]),
  );
}

function hasLaterRecords(view: View, { id }: Producer, { standing_ids }: ImportRow): boolean {
  const history = view.where(standings, 'producer_id', id);
  const ownVisits = history
    .filter((entry) => standing_ids.includes(entry.id))
    .map((entry) => entry.inspection_id);
  return [
    ...[plots, purchases, estimates, findings, participants, attendances].map((record: RecordType) =>
      view.where(record, 'producer_id', id).some(isLive),
    ),
    history.some((entry) => !standing_ids.includes(entry.id) && entry.set_aside !== 'retracted'),
    view
      .where(inspections, 'producer_id', id)
      .some((visit) => !ownVisits.includes(visit.id) && visit.state !== 'rejected'),
    entriesThatStand(view, id).length > 0,
    view.where(producers, 'merged_into', id).length > 0,
  ].includes(true);
}

function undoProducer(view: View, row: ImportRow): RowUndo {
  const stored = view.get(producers, row.record_id);
  if (!stored) return NOTHING_LEFT;
  if (row.effect === 'updated')
    return both(setBack(producers, producerCommands.update, stored, row), retractions(view, row));
  if (!isLive(stored)) return NOTHING_LEFT;
  if (hasLaterRecords(view, stored, row)) return keeping('undo_has_records');
  // An archived producer keeps their code, and the corrected file will need it.
  const { id, version: base_version } = stored;
  const code = `${stored.code.slice(0, 50)}~${id.slice(-8)}`;
  return both(
    sending([producerCommands.update, { id, base_version, code }]),
    both(retractions(view, row), sending([producerCommands.archive, { id }])),
  );
}

/** A purchase that names no plot rests on all of its producer's, through their estimate and the trace. */
const restsOn = (view: View, plot: Plot, { plot_id, commodity_id }: Purchase): boolean =>
  plot_id ? plot_id === plot.id : isSameCrop(view, commodity_id, plot.commodity_id);

function undoPlot(view: View, row: ImportRow): RowUndo {
  const stored = view.get(plots, row.record_id);
  if (!stored) return NOTHING_LEFT;
  if (row.effect === 'updated') return setBack(plots, plotCommands.update, stored, row);
  if (stored.mistake || !view.get(producers, stored.producer_id)?.consent) return NOTHING_LEFT;
  if (boughtSince(view, stored.producer_id, stored).some((purchase) => restsOn(view, stored, purchase)))
    return keeping('undo_bought_since');
  return sending([plotCommands.archive, { id: stored.id, mistake: true }]);
}

function setPurchaseBack(stored: Purchase, { id, differences }: ImportRow): RowUndo {
  const paid = differences?.find(({ field }) => field === 'paid');
  const { values, isOvertaken } = earlierValues(
    purchases,
    stored,
    differences?.filter((each) => each !== paid) ?? [],
  );
  // Weight, price and payment together make one amount. So if any of them has changed since, none is set
  // back.
  if (isOvertaken) return keeping('undo_changed_since');
  const [purchase_id, isCorrected] = [stored.id, Object.keys(values).length > 0];
  return both(
    isCorrected ? sending([correctPurchase, { ...values, purchase_id, reason }]) : NOTHING_LEFT,
    paid && (isCorrected || paid.was !== stored.paid)
      ? sending([setPurchasePaid, { id: idFromName(`${id} ${stored.version}`), purchase_id, paid: paid.was }])
      : NOTHING_LEFT,
  );
}

function isPaidSince(view: View, purchase: Purchase): boolean {
  const entries = entriesThatStand(view, purchase.producer_id);
  const isOwed = !entries.some(({ purchase_id }) => purchase_id === purchase.id);
  const isLater = ({ created_at }: CommonRow): boolean => created_at >= purchase.created_at;
  const lines = view.where(runLines, 'producer_id', purchase.producer_id);
  return (
    entries.some((entry) => isLater(entry) && !entry.purchase_id && (isOwed || entry.kind === 'premium')) ||
    (isOwed && lines.some((line) => line.state === 'open' && isLater(line)))
  );
}

function undoPurchase(view: View, row: ImportRow): RowUndo {
  const stored = view.get(purchases, row.record_id);
  if (!stored || !isLive(stored)) return NOTHING_LEFT;
  if (row.effect === 'updated') return setPurchaseBack(stored, row);
  const corrections = view.where(purchaseCorrections, 'purchase_id', stored.id);
  const isMoved = view.where(lotEvents, 'lot_id', stored.lot_id).some(({ kind }) => kind !== 'correction');
  if (isMoved) return keeping('undo_goods_moved', { code: view.get(lots, stored.lot_id)?.code });
  if (isPaidSince(view, stored)) return keeping('undo_paid_since');
  if (corrections.some((each) => each.reason !== IMPORT_REASON && each.reason !== UNDO_REASON))
    return keeping('undo_changed_since');
  return sending([voidPurchase, { purchase_id: stored.id, reason }]);
}

function undoRequirement(view: View, row: ImportRow): RowUndo {
  const stored = view.get(requirements, row.record_id);
  if (!stored || !isLive(stored)) return NOTHING_LEFT;
  return row.effect === 'updated'
    ? setBack(requirements, requirementCommands.update, stored, row)
    : sending([requirementCommands.archive, { id: stored.id }]);
}

const UNDOERS = {
  producers: undoProducer,
  plots: undoPlot,
  purchases: undoPurchase,
  checklist: undoRequirement,
};

/**
 * How to take one row of an import back. As with a command's `reads`, the answer is right only once the view
 * has loaded every row that it asked for.
 */
export function undoOf(view: View, kind: ImportKind, row: ImportRow): RowUndo {
  if (row.effect === 'updated' && !row.cells) return keeping('undo_erased');
  return UNDOERS[kind](view, row);
}
