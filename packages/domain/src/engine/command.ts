import type { z } from 'zod';
import type { Module, Organization } from './organization.ts';
import type { Held } from './part.ts';
import type { CommonRow, Fields, NewRow, RecordType, Row } from './record-type.ts';
import type { Role } from './roles.ts';

export interface Actor {
  user_id: string | null;
  roles: readonly Role[];
  /** Where the actor may write. Empty means everywhere. */
  facility_ids: readonly string[];
  /** Whose records the actor reads and writes. None means everyone's. */
  section_ids?: readonly string[];
  /** What the actor's device had when they acted, unless that was everything. */
  held?: Held;
}

export const isSectioned = ({ section_ids }: Pick<Actor, 'section_ids'>): boolean =>
  Boolean(section_ids?.length);

/** One organization's records, archived ones included, as earlier changes have left them. */
export interface View {
  readonly orgId: string;
  get<R extends RecordType>(record: R, id: string | null | undefined): Row<R> | undefined;
  /** In no particular order. The column must be one of the record's `indexes`. */
  where<R extends RecordType>(
    record: R,
    column: keyof Fields<R> & string,
    value: string | null | undefined,
  ): Row<R>[];
  /** Like `where`, for more rows than should be read whole: each has only its id and these columns. */
  skim<R extends RecordType, Name extends keyof Row<R> & string>(
    record: R,
    column: (keyof Fields<R> & string) | 'org_id',
    value: string,
    names: readonly Name[],
  ): Pick<Row<R>, Name>[];
  /** For small tables only. */
  all<R extends RecordType>(record: R): Row<R>[];
  /** Whether a table is too large to read whole within one change. */
  isLarge(record: RecordType): boolean;
  /** A hint for reading ahead: roughly, the stored lots that contain this one, or the nearest. Nothing may be decided by it. */
  lotsAhead(lotId: string, most?: number): readonly string[];
  /** Whether rows of the record may exist that cannot be read here, as on a device that holds only its part. */
  mayLack(record: RecordType): boolean;
  /**
   * Another organization's records. A device holds none, so there a command does only its own organization's
   * part.
   */
  otherOrganization(orgId: string | null | undefined): View | undefined;
}

export interface Books extends View {
  readonly org: Organization;
  /** Like `get`, but refuses when the record is missing, blaming the input `field`. */
  need<R extends RecordType>(record: R, id: string, field?: string): Row<R>;
  /** Without an id, the row gets one derived from the change, the same on device and server. */
  insert<R extends RecordType>(record: R, fields: NewRow<R>): Row<R>;
  /** A verdict is nobody's edit, so no edit conflicts with it. */
  update<R extends RecordType>(
    record: R,
    id: string,
    patch: Partial<Fields<R> & Pick<CommonRow, 'deleted_at'>>,
    as?: 'verdict',
  ): Row<R>;
  /** Has the server try again the changes that wait for this id or code. Inserting announces the new id. */
  announce(key: string): void;
  otherOrganization(orgId: string | null | undefined): Books | undefined;
}

/** Who sent a change, when, and how much they had heard by then. */
export interface Occasion {
  changeId: string;
  actor: Actor;
  deviceId: string;
  /** The deciding side's clock. Only this one may earn or end a right. */
  now: string;
  /** When the user acted, by the device's clock as far as `boundedTime` believes it. */
  actedAt: string;
  /** The last step of the feed that the device had applied. Absent means up to date. */
  seenStep?: number;
  /** Its place among the changes that arrived together, and so share one `now`. */
  turn?: number;
  /** It was taken before, and is decided again: from a device's queue, or from the server's journal. */
  isReplay?: boolean;
}

export interface Context extends Books, Occasion {
  /** The server has the last word. A device decides too, to show the result at once. */
  readonly side: 'server' | 'device';
  /** `now` as a day in the organization's time zone. */
  readonly today: string;
  /** `actedAt` as a day in the organization's time zone. */
  readonly actedOn: string;
  /** Whether the device could have known the row's present state when the user acted. */
  knew(row: CommonRow): boolean;
  /** Whether the row had been made when the device last pulled, or by the device itself. See also `holds`. */
  heardOf(row: CommonRow): boolean;
  /** Whether the row's present state had come to the device from the server. Its own unsent work had not. */
  hadPulled(row: CommonRow): boolean;
  /** Whether the row was in the device's part of the records when the user acted. */
  holds(row: CommonRow): boolean;
  /** Refuses unless the section is one of the actor's. */
  workIn(sectionId: string): void;
  /** Refuses unless the actor works at the facility. `lotId` names the lot that is the reason for asking. */
  workAt(facilityId: string, lotId?: string): void;
  newLotCode(): string;
  /** Has the followers work out again all that rests on a row, as if it had changed. */
  revisit(record: RecordType, id: string): void;
}

export interface Command<Schema extends z.ZodType = z.ZodType> {
  /** A noun and a verb. */
  type: string;
  summary: string;
  /** Its name on the sync screen and in a record's history. */
  label?: string;
  schema: Schema;
  roles: readonly Role[];
  module?: Module;
  /** One step for each change of the schema that a queued command must survive: `upgrades[0]` takes 1 to 2. */
  upgrades?: readonly ((data: unknown) => unknown)[];
  /** The records whose columns its fields stand for. They give each field its privacy class and its label. */
  writes?: readonly RecordType[];
  /** Bulky fields that the audit log leaves out, since the rows that they make are the log. Such a command never waits. */
  unlogged?: readonly string[];
  /** It may name a producer of any section. Every other command is kept to the actor's own. */
  reachesGuests?: boolean;
  /** Ids of the records that the command creates. Changes that name them are held if it is refused. */
  makes?(data: z.output<Schema>): (string | null | undefined)[];
  /** Fills in lot codes on the device, so that a label printed offline stays true. */
  withCodes?(data: z.output<Schema>, newLotCode: () => string): z.output<Schema>;
  /** Fills in the day on which the user first acted, for a refused change that is corrected and sent again later. */
  withDay?(data: z.output<Schema>, day: string): z.output<Schema>;
  /**
   * Touches what `decide` will read, so that a batch loads it in sets. It runs again until it asks for
   * nothing new; rows not loaded yet look absent. Anything it misses is loaded singly: slower, never wrong.
   */
  reads(data: z.output<Schema>, view: View): void;
  /** Writes through the context or calls `refuse`. It does no I/O and may be run more than once. */
  decide(data: z.output<Schema>, context: Context): void;
  /** What a device shows while the change waits (202). The server never runs it. */
  meanwhile?(data: z.output<Schema>, context: Context): void;
}

export const defineCommand = <Schema extends z.ZodType>(command: Command<Schema>): Command<Schema> => command;

export const schemaVersionOf = (command: Command): number => (command.upgrades?.length ?? 0) + 1;

/** Whether what it says must be kept by nobody but the readers of the sealed record that it writes. */
export const isSealed = (command: Pick<Command, 'writes'> | undefined): boolean =>
  command?.writes?.some((record) => record.isSealed) ?? false;

/**
 * Whether a change is being sent again after a restore. Only such a change may say that an erasure has
 * removed part of it.
 */
export const isResent = ({ actor }: Pick<Occasion, 'actor'>): boolean => 'is_resent' in actor;

/**
 * Whether whoever made the change is there to put a slip right: at a form, or waiting for the API's answer. A check
 * against slips asks this first. Work from a queue or a backup may be older than the check, and must not be stranded.
 */
export const isBeingEntered = (occasion: Occasion): boolean =>
  occasion.seenStep === undefined && !occasion.isReplay && !isResent(occasion);
