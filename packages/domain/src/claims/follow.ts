import { kinOf, reformed } from '../base/crops/forms.ts';
import { closeException } from '../base/exceptions/causes.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { commodities } from '../base/organizations/records.ts';
import { seasons } from '../base/seasons/records.ts';
import type { Context, View } from '../engine/command.ts';
import {
  booksOf,
  changes,
  storeVerdict,
  type Follower,
  type Write,
  type Written,
} from '../engine/follower.ts';
import { organizations } from '../engine/organization.ts';
import type { RecordType, Row } from '../engine/record-type.ts';
import { hasAnyRole, MANAGER_ROLES } from '../engine/roles.ts';
import { plots, type Plot } from '../farms/plots/records.ts';
import { producers } from '../farms/producers/records.ts';
import { inspections } from '../inspections/records.ts';
import { lots, purchases, recalls, type Recall } from '../ledger/records.ts';
import { openRework, producersToRework, type ReworkScope } from '../ledger/reworks.ts';
import { certificates, type Certificate } from '../standards/records.ts';
import { isOfGroup } from '../standards/validity.ts';
import { standings, type Standing } from '../standings/records.ts';
import { noteStaleLabel } from './claim-changes.ts';
import { beginsRecalledBatch, isOfRecalledFarm } from './holds.ts';
import { hasQuotas } from './quota.ts';
import { estimates, harvestRules } from './records.ts';
import { settleLots } from './settle-lots.ts';
import { readHarvests, settleHarvests, settleNewPurchase } from './settle-purchases.ts';

/** The facts of a purchase that its claims and holds rest on. */
const PURCHASE_FACTS = [
  'producer_id',
  'plot_id',
  'commodity_id',
  'date',
  'net_g',
  'accepted_g',
  'counted_ha',
  'ruling',
  'receipt_no',
  'entry',
  'deleted_at',
] as const;

/** More producers than this, in a large organization, are left to a rework. */
const MOST_PRODUCERS_AT_ONCE = 200;

const sidesOf = <R extends RecordType>({ before, after }: Write<R>): Row<R>[] =>
  before ? [before, after] : [after];

/** The changes that bear on every producer of the organization. */
function wideScopes(written: Written, context: Context): ReworkScope[] {
  const scopes: ReworkScope[] = [];
  for (const write of written.of(certificates)) {
    if (sidesOf(write).every(({ facility_id }) => facility_id)) continue;
    if (!changes(write, 'standard_id', 'facility_id', 'valid_from', 'valid_until', 'deleted_at', 'mistake'))
      continue;
    // A standard's first certificate takes the claim from all that was bought before it.
    const isAlone = ({ id, standard_id }: Certificate): boolean =>
      !context
        .all(certificates)
        .some((other) => other.id !== id && isOfGroup(other) && other.standard_id === standard_id);
    const [from_day] = sidesOf(write).some(isAlone)
      ? []
      : sidesOf(write)
          .map(({ valid_from }) => valid_from)
          .sort();
    scopes.push({ cause: 'certificate', from_day });
  }
  const isSwitched = written
    .of(organizations)
    .some(({ before, after }) => before && hasQuotas(before) !== hasQuotas(after));
  const isRedated = written.of(seasons).some((write) => changes(write, 'starts', 'ends', 'deleted_at'));
  const isReformed = reformed(written).length > 0;
  if (isSwitched || ((isRedated || isReformed) && hasQuotas(context.org))) scopes.push({ cause: 'estimate' });
  for (const write of written.of(harvestRules)) {
    if (!changes(write, 'yield_kg_per_ha', 'tolerance_percent')) continue;
    const [commodity_id, ...otherForms] = kinOf(context.all(commodities), write.after.commodity_id);
    scopes.push({ cause: 'estimate', commodity_id: otherForms.length > 0 ? null : commodity_id });
  }
  return scopes;
}

/** The producers whose mapped area has changed, where an estimate may follow from it. */
function remappedProducers(written: Written, context: Context): string[] {
  const remapped = written
    .of(plots)
    .filter((write) => changes(write, 'producer_id', 'commodity_id', 'area_ha', 'deleted_at', 'mistake'));
  if (remapped.length === 0 || !context.all(harvestRules).some((rule) => rule.yield_kg_per_ha)) return [];
  const ids = remapped.flatMap(sidesOf).map(({ producer_id }) => producer_id);
  if (hasAnyRole(context.actor.roles, MANAGER_ROLES)) {
    for (const purchase of ids.flatMap((id) => context.where(purchases, 'producer_id', id)))
      storeVerdict(context, purchases, purchase, { counted_ha: null });
  }
  return ids;
}

/** The lots at which a recall begins. */
export function lotsRecalledBy(view: View, recall: Recall): string[] {
  if (recall.lot_id) return [recall.lot_id];
  if (recall.batch)
    return view
      .where(lots, 'batch', recall.batch)
      .flatMap((lot) => (lot.state !== 'reversed' && beginsRecalledBatch(recall, lot) ? lot.id : []));
  return [
    ...view.where(purchases, 'producer_id', recall.producer_id ?? recall.plot_producer_id),
    ...view.where(purchases, 'plot_id', recall.plot_id),
  ]
    .filter((purchase) => isOfRecalledFarm(view, recall, purchase))
    .map(({ lot_id }) => lot_id);
}

/** All that was bought from the owners of recalled plots. Which of it is held depends on the forms of their crops. */
const lotsOfRecalledPlots = (view: View): string[] =>
  view
    .all(recalls)
    .flatMap(({ plot_producer_id }) => view.where(purchases, 'producer_id', plot_producer_id))
    .map(({ lot_id }) => lot_id);

function followOwnFacts(written: Written, context: Context): void {
  const corrected = written
    .of(purchases)
    .filter((write) => write.before && changes(write, ...PURCHASE_FACTS));
  const producerIds = new Set([
    ...written
      .of(standings)
      .filter(({ after }) => after.org_id === context.orgId)
      .filter((write) => changes(write, 'valid_until', 'set_aside'))
      .flatMap(({ after }) => after.producer_id ?? []),
    ...written.of(estimates).map(({ after }) => after.producer_id),
    ...corrected.flatMap(sidesOf).map(({ producer_id }) => producer_id),
    ...remappedProducers(written, context),
  ]);
  const revisited = written.revisited(producers);
  if (revisited.length === 0 && producerIds.size > MOST_PRODUCERS_AT_ONCE && context.isLarge(purchases)) {
    openRework(context, { cause: 'standings' });
    producerIds.clear();
  }
  for (const id of [
    ...revisited,
    ...wideScopes(written, context).flatMap((scope) => producersToRework(context, scope)),
  ])
    producerIds.add(id);

  const added = <R extends RecordType>(record: R): Row<R>[] =>
    written.of(record).flatMap(({ before, after }) => (before ? [] : [after]));
  const suspects = [
    ...added(purchases).flatMap((purchase) => settleNewPurchase(context, purchase)),
    ...[...producerIds].flatMap((id) => settleHarvests(context, context.changeId, id)),
    ...corrected.map(({ after }) => after.lot_id),
    ...added(recalls).flatMap((recall) => lotsRecalledBy(context, recall)),
    ...(reformed(written).length > 0 ? lotsOfRecalledPlots(context) : []),
    ...added(lots).flatMap((lot) =>
      lot.batch && context.all(recalls).some((recall) => beginsRecalledBatch(recall, lot)) ? lot.id : [],
    ),
    ...written
      .of(plots)
      .filter((write) => write.before && changes(write, 'mistake', 'producer_id'))
      .flatMap(({ after }) => context.where(purchases, 'plot_id', after.id))
      .map(({ lot_id }) => lot_id),
    ...written
      .of(lots)
      .filter(({ after }) => after.state === 'reversed')
      .map(({ after }) => after.id),
    ...written.revisited(lots),
  ];
  const reweighed = corrected
    .filter((write) => changes(write, 'net_g', 'commodity_id', 'deleted_at'))
    .map(({ after }) => after.lot_id);
  // Work may be left to a rework only when a user is waiting. A rework's own step, an upgrade and `verify`
  // must leave nothing undone.
  const mayWait = revisited.length + written.revisited(lots).length === 0;
  if (suspects.length > 0) settleLots(context, context, new Set(suspects), reweighed, mayWait);
  if (context.seenStep !== undefined) for (const lot of added(lots)) noteStaleLabel(context, lot);
}

/** The producers that a command's data names, for reading ahead. */
const PRODUCERS_NAMED: Record<string, (data: never, view: View) => string | null | undefined> = {
  'producer.set_status': ({ producer_id }: Standing) => producer_id,
  'standing.set_many': ({ producers: listed }: { producers: Standing[] }) =>
    listed.length === 1 ? listed[0]?.producer_id : undefined,
  'inspection.approve': ({ inspection_id }: Standing, view) =>
    view.get(inspections, inspection_id)?.producer_id,
  'standing.retract': ({ standing_id }: { standing_id: string }, view) =>
    view.get(standings, standing_id)?.producer_id,
  'plot.archive': ({ id }: Plot, view) => view.get(plots, id)?.producer_id,
  'estimate.set': ({ producer_id }: Standing) => producer_id,
  'plot.create': ({ producer_id }: Plot, view) =>
    view.all(harvestRules).some((rule) => rule.yield_kg_per_ha) ? producer_id : undefined,
};

/** Works out again each claim and hold that rests on a fact that was added or changed. */
export const followClaims: Follower = {
  reads(type, data, view) {
    const producerId = PRODUCERS_NAMED[type]?.(data as never, view);
    if (producerId) readHarvests(view, producerId);
    if (type === 'plot.archive') view.where(purchases, 'plot_id', (data as Plot).id);
  },
  follow(written, context) {
    // An auditor's finding is written into the history that the audited organization keeps.
    for (const { before, after } of written.of(standings)) {
      if (before || after.org_id === context.orgId || !after.producer_id) continue;
      const audited = booksOf(context, after);
      settleLots(context, audited, settleHarvests(audited, context.changeId, after.producer_id));
    }
    followOwnFacts(written, context);
  },
};

/** Closes the exceptions for moving recalled goods, once no recall holds those. */
export const followReleases: Follower = {
  follow(written, context) {
    for (const { before, after } of written.of(lots)) {
      if (!before?.hold_ids.length || after.hold_ids.length > 0) continue;
      const books = booksOf(context, after);
      for (const exception of books.where(exceptions, 'lot_id', after.id))
        if (exception.kind === 'moved_while_recalled') closeException(books, exception);
    }
  },
};
