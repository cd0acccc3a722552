import { findings } from '../audits/records.ts';
import { exceptions } from '../base/exceptions/records.ts';
import { facilities, sections } from '../base/organizations/records.ts';
import { purchaseCorrections } from '../buying/records.ts';
import { documents } from '../documents/records.ts';
import type { View } from '../engine/command.ts';
import { organizations } from '../engine/organization.ts';
import type { Held } from '../engine/part.ts';
import type { AnyRow, RecordType, Row } from '../engine/record-type.ts';
import { outsideShipments } from '../exchange/outside-shipments.ts';
import { statements, supplierCertificates, supplierPlots } from '../exchange/records.ts';
import { cases } from '../fair-work/records.ts';
import { survivorOf } from '../farms/producers/merged.ts';
import { producers } from '../farms/producers/records.ts';
import { submissions } from '../forms/records.ts';
import { imports } from '../imports/records.ts';
import { correctiveActions, inspections } from '../inspections/records.ts';
import { plannedVisits } from '../inspections/rounds/records.ts';
import type { Subject } from '../inspections/subjects.ts';
import {
  claimChanges,
  lotAliases,
  lotEvents,
  lots,
  processes,
  purchases,
  recalls,
  shipments,
  type Lot,
} from '../ledger/records.ts';
import { cashBoxes, cashEntries, payments, runLines } from '../money/records.ts';
import { standings } from '../standings/records.ts';
import { dayIn } from '../values/calendar.ts';

/**
 * Says which devices hold a record's rows. A row's homes are the sections that it belongs to, and for cash the user
 * whose box it is. The organization's own id is a home that everyone shares.
 */
export interface Placement<R extends RecordType = RecordType> {
  homes(row: Row<R>, view: View): Home[];
  /** The day by which the row was over and done with, or null while it is not. Without this, rows never age. */
  closedOn?(row: Row<R>, view: View): string | null;
  /** For a row that goes wherever a lot goes, and ages with it: the column that names the lot. */
  withLot?: 'lot_id' | 'id';
}

type Home = string | null | undefined;

const place = <R extends RecordType>(record: R, placement: Placement<R>): [RecordType, Placement] => [
  record,
  placement as Placement,
];

/** A merged record stays with the one that was kept, since its card leads there. */
const sectionOf = (view: View, producerId: string | null): Home =>
  producerId && view.all(sections).length > 0
    ? view.get(producers, survivorOf(view, producerId))?.section_id
    : null;

function homesOfLot(view: View, lot: Lot | undefined): Home[] {
  return lot ? [...lot.section_ids, sectionOf(view, lot.producer_id)] : [];
}

const ofLot = (view: View, lotId: string | null): Home[] =>
  view.all(sections).length > 0 ? homesOfLot(view, view.get(lots, lotId)) : [];

const member = {
  homes: ({ producer_id }: { producer_id: string }, view: View): Home[] => [sectionOf(view, producer_id)],
};
/** A site that is in no section is everyone's. What was seen there stays with its section and with whoever saw it. */
const homesOfSubject = ({ producer_id, facility_id }: Required<Subject>, view: View): Home[] =>
  facility_id
    ? [view.get(facilities, facility_id)?.section_id ?? view.orgId]
    : [sectionOf(view, producer_id)];

const homesOfVisit = (visit: (Required<Subject> & { inspector_id: Home }) | undefined, view: View): Home[] =>
  visit?.facility_id
    ? [view.get(facilities, visit.facility_id)?.section_id, visit.inspector_id]
    : [sectionOf(view, visit?.producer_id ?? null)];

const dated = { closedOn: ({ date }: { date: string }): string => date };
const withItsLot = {
  homes: ({ lot_id }: { lot_id: string }, view: View): Home[] => ofLot(view, lot_id),
  withLot: 'lot_id',
} as const;

const dayOf = (view: View, instant: string): string =>
  dayIn(view.get(organizations, view.orgId)?.time_zone ?? 'UTC', instant);

/** A recalled lot stays, since someone may still have to find where its goods went. */
function lotClosedOn(lot: Lot, view: View): string | null {
  if (lot.remaining_g > 0 || lot.hold_ids.length > 0) return null;
  // A purchase ages by its own day. One of a past season is history, even if it was entered and sold on
  // today.
  if (lot.made_by === 'purchase') return dayOf(view, lot.made_at);
  const moments = view.where(lotEvents, 'lot_id', lot.id).map(({ at }) => at);
  return dayOf(
    view,
    moments.reduce((last, at) => (at > last ? at : last), lot.made_at),
  );
}

const PLACEMENTS = new Map([
  place(producers, { homes: ({ id }, view) => [sectionOf(view, id)] }),
  place(standings, { homes: homesOfSubject }),
  place(findings, { homes: (finding, view) => homesOfVisit({ ...finding, inspector_id: null }, view) }),
  place(plannedVisits, {
    homes: homesOfVisit,
    closedOn: ({ done_on, deleted_at }, view) => done_on ?? (deleted_at && dayOf(view, deleted_at)),
  }),
  place(inspections, {
    homes: homesOfVisit,
    closedOn: ({ state, date }) => (state === 'submitted' ? null : date),
  }),
  place(correctiveActions, {
    homes: (action, view) =>
      action.facility_id
        ? homesOfVisit(view.get(inspections, action.inspection_id), view)
        : homesOfSubject(action, view),
    closedOn: ({ state, closed_on, due }) =>
      state === 'open' || state === 'overdue' ? null : (closed_on ?? due),
  }),
  place(submissions, {
    homes: ({ producer_id, facility_id, lot_id }, view) =>
      lot_id
        ? ofLot(view, lot_id)
        : [
            producer_id
              ? sectionOf(view, producer_id)
              : (view.get(facilities, facility_id)?.section_id ?? view.orgId),
          ],
    ...dated,
  }),
  place(exceptions, {
    homes: ({ producer_id, lot_id }, view) =>
      producer_id ? [sectionOf(view, producer_id)] : ofLot(view, lot_id),
    closedOn: ({ state, updated_at }, view) => (state === 'open' ? null : dayOf(view, updated_at)),
  }),

  place(lots, { homes: (lot, view) => homesOfLot(view, lot), closedOn: lotClosedOn }),
  ...[purchases, lotEvents, lotAliases, supplierCertificates, statements].map((record) =>
    place(record, withItsLot),
  ),
  place(supplierPlots, {
    ...withItsLot,
    homes: ({ lot_id }, view) => (lot_id ? ofLot(view, lot_id) : [view.orgId]),
  }),
  place(documents, {
    homes: ({ producer_id }, view) => [producer_id ? sectionOf(view, producer_id) : view.orgId],
  }),
  place(claimChanges, { homes: ({ id }, view) => ofLot(view, id), withLot: 'id' }),
  place(shipments, {
    homes: ({ lot_id, to_facility }, view) => [
      ...ofLot(view, lot_id),
      view.get(facilities, to_facility)?.section_id,
    ],
  }),
  place(outsideShipments, { homes: withItsLot.homes }),
  place(processes, {
    homes: ({ section_ids }) => section_ids,
    closedOn: ({ state, closed_at, opened_at }, view) =>
      state === 'open' ? null : dayOf(view, closed_at ?? opened_at),
  }),
  // The reason for recalling a farm's harvest is about its producer.
  place(recalls, {
    homes({ producer_id, plot_producer_id }, view) {
      const recalled = producer_id ?? plot_producer_id;
      return [recalled ? sectionOf(view, recalled) : view.orgId];
    },
  }),

  place(payments, { homes: (entry, view) => [...member.homes(entry, view), entry.agent_id], ...dated }),
  place(cashEntries, { homes: ({ agent_id }) => [agent_id], ...dated }),
  place(cashBoxes, { homes: ({ agent_id }) => [agent_id] }),
  place(runLines, {
    ...member,
    closedOn: ({ state, updated_at }, view) => (state === 'open' ? null : dayOf(view, updated_at)),
  }),
  place(cases, { homes: ({ producer_id, owner_id }, view) => [sectionOf(view, producer_id), owner_id] }),
  place(imports, { homes: ({ actor_id }) => [actor_id] }),
  place(purchaseCorrections, { ...member, ...dated }),
]);

/** Any other record that names a producer belongs to their section. The rest are the whole organization's. */
export const placementOf = (record: RecordType): Placement | undefined =>
  PLACEMENTS.get(record) ?? ('producer_id' in record.columns ? (member as unknown as Placement) : undefined);

export const ages = (record: RecordType): boolean =>
  Boolean(placementOf(record)?.withLot) || placementOf(record)?.closedOn !== undefined;

export function homesOf(record: RecordType, row: AnyRow, view: View): string[] {
  const homes = placementOf(record)?.homes(row, view) ?? [view.orgId];
  return [...new Set(homes.flatMap((home) => home ?? []))].sort();
}

/** Whether a device that holds this much may be without rows of the record that do exist. */
export function mayLack(held: Held | undefined, record: RecordType): boolean {
  if (!held || !placementOf(record)) return false;
  return Boolean(held.isFilling) || held.section_ids.length > 0 || (held.since !== undefined && ages(record));
}
