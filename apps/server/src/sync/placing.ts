import { facilities } from '@trace/domain/base/organizations/records';
import { WorkspaceView } from '@trace/domain/engine/books';
import type { View } from '@trace/domain/engine/command';
import type { AnyRow, Provenance, RecordType } from '@trace/domain/engine/record-type';
import type { TableWrites, Workspace } from '@trace/domain/engine/workspace';
import { producers } from '@trace/domain/farms/producers/records';
import { subjectColumns } from '@trace/domain/inspections/subjects';
import { submissions } from '@trace/domain/forms/records';
import { claimChanges, lots, recalls, shipments } from '@trace/domain/ledger/records';
import { RECORDS } from '@trace/domain/modules';
import { homesOf, placementOf } from '@trace/domain/replica/placements';
import { heldByAllSince } from '@trace/domain/replica/window';

/** A stored row that has not changed, but is sent again because other devices must now hold it. */
export interface Restamp {
  record: RecordType;
  row: AnyRow;
}

const PLACED: readonly RecordType[] = RECORDS.filter(placementOf);
const OF_MEMBERS = PLACED.filter(
  ({ columns, indexes }) => 'producer_id' in columns && indexes?.includes('producer_id'),
);
const OF_SITES = PLACED.filter(({ columns }) => columns.facility_id === subjectColumns.facility_id);
const OF_LOTS = PLACED.filter(({ indexes }) => indexes?.includes('lot_id'));

/** Reads until nothing is missing. What was concluded from rows that only looked absent is thrown away. */
async function reading<Result>(workspace: Workspace, read: () => Result): Promise<Result> {
  for (;;) {
    const result = read();
    if (!workspace.hasMisses) return result;
    await workspace.loadMisses();
  }
}

const isSameHomes = (a: Provenance['homes'], b: Provenance['homes']): boolean =>
  (a ?? []).length === (b ?? []).length && (a ?? []).every((home) => b?.includes(home));

/** A row remembers the homes that it has left, so that their devices can be told to let go of it. */
function rehome(row: AnyRow, homes: string[], step: number, isNew: boolean): void {
  if (isSameHomes(row.homes, homes)) return;
  if (!isNew) row.moved_step = step;
  const left = row.homes?.filter((home) => !homes.includes(home)) ?? [];
  if (left.length > 0) row.former_homes = [...new Set([...(row.former_homes ?? []), ...left])];
  row.homes = homes.length > 0 ? homes : null;
}

const rowsHeldOn = (view: View, id: string): Restamp[] =>
  OF_MEMBERS.flatMap((record) => view.where(record, 'producer_id', id).map((row) => ({ record, row })));

/**
 * The rows that move with a member. They include any record that was merged into theirs, and what stayed on
 * it, such as its emptied account.
 */
const rowsOfMember = (view: View, id: string): Restamp[] => [
  ...rowsHeldOn(view, id),
  ...view
    .where(producers, 'merged_into', id)
    .flatMap((row) => [{ record: producers, row }, ...rowsHeldOn(view, row.id)]),
  ...view.all(recalls).map((row) => ({ record: recalls, row })),
];

const rowsOfLot = (view: View, id: string): Restamp[] => [
  ...OF_LOTS.flatMap((record) => view.where(record, 'lot_id', id).map((row) => ({ record, row }))),
  ...[view.get(claimChanges, id) ?? []].flat().map((row) => ({ record: claimChanges, row })),
];

/**
 * Sets the homes of an organization's written rows, and the day on which each was over. It returns the other
 * rows that must move with them: all rows of a member who changed section, and of a lot that changed devices.
 */
export async function placeRows(
  workspace: Workspace,
  orgId: string,
  writes: readonly TableWrites[],
  step: number,
): Promise<Restamp[]> {
  const view = new WorkspaceView(workspace, orgId);
  const yearAgo = heldByAllSince(new Date(step).toISOString().slice(0, 10));
  const isOld = (day: string | null | undefined): boolean => Boolean(day && day <= yearAgo);
  const written = writes
    .filter(({ record }) => placementOf(record))
    .flatMap(({ record, inserted, updated }) => [
      ...inserted.map((row) => ({ record, row, isNew: true })),
      ...updated.map((row) => ({ record, row, isNew: false })),
    ]);
  const places = await reading(workspace, () =>
    written.map(({ record, row }) => ({
      homes: homesOf(record, row, view),
      over_on: placementOf(record)?.closedOn?.(row, view) ?? null,
    })),
  );

  const [movedMembers, movedLots, agedLots] = [new Set<string>(), new Set<string>(), new Set<string>()];
  for (const [index, { record, row, isNew }] of written.entries()) {
    const { homes, over_on } = places[index] as (typeof places)[number];
    const isMoved = !isNew && !isSameHomes(row.homes, homes);
    if (isMoved && record === producers) movedMembers.add(row.id);
    if (isMoved && record === lots) movedLots.add(row.id);
    if (
      !isNew &&
      record === lots &&
      over_on !== (row.over_on ?? null) &&
      (isOld(over_on) || isOld(row.over_on))
    )
      agedLots.add(row.id);
    rehome(row, homes, step, isNew);
    row.over_on = over_on;
  }
  const movedSites = writes.flatMap(({ record, updated, replaced }) =>
    record === facilities
      ? updated.filter((row, index) => row.section_id !== replaced[index]?.section_id)
      : [],
  );
  const isPointMoved = movedSites.length > 0;
  if (movedMembers.size + movedLots.size + agedLots.size === 0 && !isPointMoved) return [];

  const followers = await reading(workspace, () => {
    const ofMembers = [...movedMembers].flatMap((id) => rowsOfMember(view, id));
    const theirLots = ofMembers.flatMap(({ record, row }) => (record === lots ? [row.id] : []));
    const ofLots = [...new Set([...movedLots, ...theirLots])].flatMap((id) => rowsOfLot(view, id));
    const deliveries: Restamp[] = isPointMoved
      ? view.all(shipments).map((row) => ({ record: shipments, row }))
      : [];
    const ofSites: Restamp[] = movedSites.flatMap(({ id }) =>
      [...OF_SITES, submissions as RecordType].flatMap((record) =>
        view.where(record, 'facility_id', id).map((row) => ({ record, row })),
      ),
    );
    return [
      ...[...agedLots].flatMap((id) => rowsOfLot(view, id)).map((each) => ({ each, isAged: true })),
      ...[...ofMembers, ...ofLots, ...ofSites, ...deliveries].map((each) => ({ each, isAged: false })),
    ].map(({ each, isAged }) => ({ ...each, isAged, homes: homesOf(each.record, each.row, view) }));
  });

  const done = new Set(written.map(({ row }) => row));
  return followers.flatMap(({ record, row, homes, isAged }) => {
    if (done.has(row) || (!isAged && isSameHomes(row.homes, homes))) return [];
    done.add(row);
    rehome(row, homes, step, false);
    return [{ record, row }];
  });
}
