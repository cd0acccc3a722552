import { parse, v5 as uuidFromName } from 'uuid';
import { dayIn } from '../values/calendar.ts';
import { isSectioned, type Actor, type Books, type Context, type Occasion, type View } from './command.ts';
import { editsAfter, editsOf, isEditable } from './edits.ts';
import type { Write, Written } from './follower.ts';
import { organizations, type Organization } from './organization.ts';
import { overlaps } from './part.ts';
import {
  allColumns,
  type AnyRow,
  type CommonRow,
  type Fields,
  type NewRow,
  type Provenance,
  type RecordType,
  type Row,
} from './record-type.ts';
import { refuse } from './refusals.ts';
import { addTo } from './table-cache.ts';
import type { Workspace } from './workspace.ts';

const DERIVED_IDS = parse('6f0c1d52-8a3e-4b7f-9c21-5d4e7a90b3c8');

/** What one run of `decide` did, so that it can be logged or taken back. */
export interface Journal {
  undo: (() => void)[];
  touched: { orgId: string; id: string }[];
  announced: { orgId: string; key: string }[];
  /** How many ids were derived for each organization and table. */
  derived: Map<string, number>;
  /** By record type, then by organization and id. */
  writes: Map<RecordType, Map<string, Write<RecordType>>>;
  revisited: Map<RecordType, Set<string>>;
  /**
   * Checks each row that a command touches, for an actor who is limited to sections. It is unset while the
   * followers run, since their writes are not the actor's doing.
   */
  admit?: (record: RecordType, row: AnyRow) => void;
}

export const newJournal = (): Journal => ({
  undo: [],
  touched: [],
  announced: [],
  derived: new Map(),
  writes: new Map(),
  revisited: new Map(),
});

export const writtenIn = ({ writes, revisited }: Journal): Written => ({
  of: <R extends RecordType>(record: R) => [...(writes.get(record)?.values() ?? [])] as Write<R>[],
  revisited: (record) => [...(revisited.get(record) ?? [])],
});

const shapes = new WeakMap<RecordType, object>();

/**
 * A row with every column empty. JavaScript engines copy an object that was parsed whole several times faster than one
 * that got its keys one by one, and each update copies its row.
 */
function shapeOf(record: RecordType): object {
  if (!shapes.has(record)) {
    const names = [...Object.keys(allColumns(record)), 'org_id', 'editor', 'editor_base'];
    shapes.set(
      record,
      JSON.parse(JSON.stringify(Object.fromEntries(names.map((name) => [name, null])))) as object,
    );
  }
  return shapes.get(record) as object;
}

export class WorkspaceView implements View {
  readonly orgId: string;
  protected readonly workspace: Workspace;

  constructor(workspace: Workspace, orgId: string) {
    this.workspace = workspace;
    this.orgId = orgId;
  }

  get<R extends RecordType>(record: R, id: string | null | undefined): Row<R> | undefined {
    return id ? (this.workspace.table(this.orgId, record).get(id) as Row<R> | undefined) : undefined;
  }

  where<R extends RecordType>(record: R, column: string, value: string | null | undefined): Row<R>[] {
    return value ? (this.workspace.table(this.orgId, record).where(column, value) as Row<R>[]) : [];
  }

  skim<R extends RecordType, Name extends keyof Row<R> & string>(
    record: R,
    column: string,
    value: string,
    names: readonly Name[],
  ): Pick<Row<R>, Name>[] {
    return this.workspace.table(this.orgId, record).skim({ column, value, names }) as Row<R>[];
  }

  all<R extends RecordType>(record: R): Row<R>[] {
    return this.where(record, 'org_id', this.orgId);
  }

  isLarge(record: RecordType): boolean {
    return this.workspace.table(this.orgId, record).isLarge();
  }

  mayLack(record: RecordType): boolean {
    return this.workspace.storage.mayLack(record);
  }

  lotsAhead(lotId: string, most?: number): readonly string[] {
    return this.workspace.lotsAhead(this.orgId, lotId, most);
  }

  otherOrganization(orgId: string | null | undefined): View | undefined {
    return this.reaches(orgId) ? new WorkspaceView(this.workspace, orgId) : undefined;
  }

  protected reaches(orgId: string | null | undefined): orgId is string {
    return Boolean(orgId) && this.workspace.storage.side === 'server';
  }
}

class WorkspaceBooks extends WorkspaceView implements Books {
  readonly #occasion: Occasion;
  readonly #journal: Journal;

  constructor(workspace: Workspace, orgId: string, occasion: Occasion, journal: Journal) {
    super(workspace, orgId);
    this.#occasion = occasion;
    this.#journal = journal;
  }

  get org(): Organization {
    return this.need(organizations, this.orgId, 'org_id');
  }

  need<R extends RecordType>(record: R, id: string, field?: string): Row<R> {
    const row =
      this.get(record, id) ?? refuse(this.mayLack(record) ? 'not_on_device' : 'not_found', { id, field });
    const { admit, writes } = this.#journal;
    if (admit && this.orgId === this.workspace.storage.orgId) {
      const write = writes.get(record)?.get(this.orgId + id);
      // A row that the command has just made is its own.
      if (!write || write.before) admit(record, row as AnyRow);
    }
    return row;
  }

  insert<R extends RecordType>(record: R, fields: NewRow<R>): Row<R> {
    if (this.get(record, fields.id)) refuse('id_taken');
    const { now, deviceId } = this.#occasion;
    const row: AnyRow = {
      ...shapeOf(record),
      id: fields.id ?? this.#deriveId(record),
      org_id: this.orgId,
      version: 1,
      created_at: now,
      updated_at: now,
      deleted_at: null,
      editor: deviceId,
      editor_base: 0,
    };
    for (const [name, column] of Object.entries(record.columns)) {
      row[name] =
        (fields as Record<string, unknown>)[name] ?? ('fallback' in column ? column.fallback : null);
    }
    this.announce(row.id);
    return this.#write(record, row, undefined);
  }

  update<R extends RecordType>(
    record: R,
    id: string,
    patch: Partial<Fields<R> & Pick<CommonRow, 'deleted_at'>>,
    as?: 'verdict',
  ): Row<R> {
    const stored = this.need(record, id) as AnyRow;
    const { now, deviceId } = this.#occasion;
    const row: AnyRow = {
      ...stored,
      // On a device the version stays the confirmed one, which is what its next edit must name.
      version: stored.version + (this.workspace.storage.side === 'server' ? 1 : 0),
      updated_at: now,
      step: undefined,
      editor: deviceId,
      editor_base: stored.editor === deviceId ? stored.editor_base : stored.version,
    };
    for (const [name, value] of Object.entries(patch)) if (value !== undefined) row[name] = value;
    if (this.workspace.storage.side === 'server' && isEditable(record))
      row.edits = as === 'verdict' ? editsOf(stored) : editsAfter(record, stored, row, this.#occasion);
    return this.#write(record, row, stored);
  }

  announce(key: string): void {
    this.#journal.announced.push({ orgId: this.orgId, key });
  }

  override otherOrganization(orgId: string | null | undefined): Books | undefined {
    return this.reaches(orgId)
      ? new WorkspaceBooks(this.workspace, orgId, this.#occasion, this.#journal)
      : undefined;
  }

  #write<R extends RecordType>(record: R, row: AnyRow, stored: AnyRow | undefined): Row<R> {
    const [writes, key] = [
      this.#journal.writes.get(record) ?? new Map<string, Write<RecordType>>(),
      this.orgId + row.id,
    ];
    writes.set(key, { before: writes.has(key) ? writes.get(key)?.before : stored, after: row });
    this.#journal.writes.set(record, writes);
    this.#journal.undo.push(this.workspace.table(this.orgId, record).write(row));
    this.#journal.touched.push({ orgId: this.orgId, id: row.id });
    return row as Row<R>;
  }

  /** Counted per table, so that rows which only the server makes do not shift the ids of the others. */
  #deriveId(record: RecordType): string {
    const table = `${this.orgId} ${record.name}`;
    const count = (this.#journal.derived.get(table) ?? 0) + 1;
    this.#journal.derived.set(table, count);
    return uuidFromName(
      `${this.workspace.storage.orgId} ${this.#occasion.changeId} ${table} ${count}`,
      DERIVED_IDS,
    );
  }
}

export class WorkspaceContext extends WorkspaceBooks implements Context {
  readonly changeId: string;
  readonly actor: Actor;
  readonly deviceId: string;
  readonly now: string;
  readonly actedAt: string;
  readonly seenStep: number | undefined;
  readonly turn: number | undefined;
  readonly isReplay: boolean | undefined;
  readonly #revisited: Journal['revisited'];

  constructor(workspace: Workspace, occasion: Occasion, journal: Journal) {
    super(workspace, workspace.storage.orgId, occasion, journal);
    this.changeId = occasion.changeId;
    this.actor = occasion.actor;
    this.deviceId = occasion.deviceId;
    this.now = occasion.now;
    this.actedAt = occasion.actedAt;
    this.seenStep = occasion.seenStep;
    this.turn = occasion.turn;
    this.isReplay = occasion.isReplay;
    this.#revisited = journal.revisited;
  }

  get side(): 'server' | 'device' {
    return this.workspace.storage.side;
  }

  get today(): string {
    return dayIn(this.org.time_zone, this.now);
  }

  get actedOn(): string {
    return dayIn(this.org.time_zone, this.actedAt);
  }

  knew(row: CommonRow & Provenance): boolean {
    return row.editor === this.deviceId || this.hadPulled(row);
  }

  heardOf(row: CommonRow & Provenance): boolean {
    return this.knew(row) || Date.parse(row.created_at) <= (this.seenStep ?? 0);
  }

  hadPulled(row: CommonRow & Provenance): boolean {
    return (
      this.seenStep === undefined || (row.step !== undefined && row.step <= this.seenStep && this.holds(row))
    );
  }

  holds({ homes, moved_step }: CommonRow & Provenance): boolean {
    const { held, user_id } = this.actor;
    // Every device holds all rows of a record that has no homes.
    if (!held || homes === undefined) return true;
    if (held.isFilling) return false;
    if (held.section_ids.length === 0) return true;
    return (
      overlaps(homes, [...held.section_ids, this.orgId, user_id ?? '']) &&
      (moved_step ?? 0) <= (this.seenStep ?? 0)
    );
  }

  workIn(sectionId: string): void {
    if (isSectioned(this.actor))
      for (const follower of this.workspace.followers) follower.admitSection?.(sectionId, this);
  }

  revisit(record: RecordType, id: string): void {
    addTo(this.#revisited, record, id);
  }

  workAt(facilityId: string, lotId?: string): void {
    const { facility_ids } = this.actor;
    if (facility_ids.length === 0 || facility_ids.includes(facilityId)) return;
    if (!this.workspace.followers.some((follower) => follower.excuses?.(facilityId, this)))
      refuse('facility_not_allowed', { id: lotId });
  }

  newLotCode(): string {
    const year = this.actedOn.slice(0, 4);
    return `${this.org.code}-${year}-${this.workspace.storage.nextLotSerial()}`;
  }
}
