import { isSealed } from '@trace/domain/engine/command';
import { personalFields } from '@trace/domain/engine/personal-fields';
import { APPLIED, isOpen, type Outcome } from '@trace/domain/engine/protocol';
import type { Intent } from '@trace/domain/engine/run';
import { people } from '@trace/domain/fair-work/records';
import { photoKeysIn } from '@trace/domain/values/photo-key';
import { sql } from 'kysely';
import { rowsOf, unseenOrg, type OrgTransaction } from '../database/database.ts';
import type { LoggedChange } from '../database/tables.ts';

/** A change as it arrived: the parts of its log entry that never change. */
export type Arrival = Pick<
  LoggedChange,
  | 'org_id'
  | 'id'
  | 'type'
  | 'device_id'
  | 'user_id'
  | 'schema_version'
  | 'acted_at'
  | 'received_at'
  | 'seen_step'
  | 'digest'
>;

/** What became of it. For a change that is open, this is rewritten each time it is tried. */
export type Verdict = Pick<
  LoggedChange,
  'status' | 'code' | 'details' | 'makes' | 'touched' | 'awaits' | 'actor'
>;

export type Entry = Arrival & Verdict;

export interface Written {
  entry: Entry;
  intent?: Intent;
  wasOpen: boolean;
}

export function outcomeOf({
  id,
  status,
  code,
  details,
}: Pick<Entry, 'id' | 'status' | 'code' | 'details'>): Outcome {
  return code ? { id, status, code, details: details ?? {} } : { id, status };
}

export async function findEntries(
  tx: OrgTransaction,
  orgId: string,
  ids: string[],
): Promise<Map<string, Entry>> {
  const { rows } = await sql<Entry>`
    select found.* from unnest(${ids}::uuid[]) as wanted (id), lateral (
      select org_id, id, type, device_id, user_id, schema_version, acted_at, received_at, seen_step, digest,
        status, code, details, makes, null as touched, awaits, actor
      from changes where org_id = ${unseenOrg(orgId)} and id = wanted.id offset 0
    ) found`.execute(tx);
  return new Map(rows.map((entry) => [entry.id, entry]));
}

function splitPersonal({ command, data }: Intent): { shared: object; personal?: object } {
  if (isSealed(command)) return { shared: {}, personal: data as object };
  const { declared } = personalFields(command);
  if (declared.length === 0 && !command.unlogged) return { shared: data as object };
  const logged = Object.entries(data as object).filter(([key]) => !command.unlogged?.includes(key));
  const { personal, shared = [] } = Object.groupBy(logged, ([key]) =>
    declared.includes(key) ? 'personal' : 'shared',
  );
  return { shared: Object.fromEntries(shared), personal: personal && Object.fromEntries(personal) };
}

/** A refused change's photos are uploaded all the same, and an erasure must be able to find them. */
function photosAmong(personal: object | undefined): object | undefined {
  const photo_keys = photoKeysIn(JSON.stringify(personal ?? {}));
  return photo_keys.length > 0 ? { photo_keys } : undefined;
}

/** The fields that can say whom a change's personal data is about. The first that a change has counts. */
const SUBJECT_FIELDS = [
  'producer_id',
  'case_id',
  'inspection_id',
  'purchase_id',
  'payment_id',
  'exception_id',
  'plot_id',
  'lot_id',
  'recall_id',
  'id',
];

function subjectOf({ command, data }: Intent): string | undefined {
  // A household member can be erased without their producer.
  const fields = command.writes?.includes(people) ? ['id'] : SUBJECT_FIELDS;
  return fields.map((field) => (data as Record<string, string | undefined>)[field]).find(Boolean);
}

const VERDICT_COLUMNS = ['status', 'code', 'details', 'makes', 'touched', 'awaits', 'actor'];
const COLUMNS = sql.raw(
  `org_id, id, type, device_id, user_id, schema_version, acted_at, received_at, seen_step, digest, data, ${VERDICT_COLUMNS.join()}`,
);

/** Logs new changes and brings the verdicts of open ones up to date. A refused change keeps no personal text. */
export async function writeEntries(tx: OrgTransaction, written: readonly Written[]): Promise<void> {
  if (written.length === 0) return;
  const personalRows: object[] = [];
  const rows = written.map(({ entry, intent }) => {
    if (!intent) return entry;
    const { shared, personal } = splitPersonal(intent);
    // Personal fields are kept while a change is open, and once it is applied. A sealed command's are needed
    // only until it has been decided.
    const counts = isOpen(entry.status) || (entry.status === APPLIED && !isSealed(intent.command));
    // A change with a reason gets a row even if that is empty. The row has an erasure check the reason, if
    // the change arrives after the erasure.
    const kept = (counts ? personal : photosAmong(personal)) ?? ('reason' in shared ? {} : undefined);
    if (kept) {
      personalRows.push({
        org_id: entry.org_id,
        change_id: entry.id,
        subject_id: subjectOf(intent),
        data: JSON.stringify(kept),
      });
    }
    return { ...entry, data: JSON.stringify(shared) };
  });
  // `on conflict` is added only when it is needed, since it costs a second search of the index for each row.
  const onConflict = written.some(({ wasOpen }) => wasOpen)
    ? `on conflict (org_id, id) do update set ${VERDICT_COLUMNS.map((name) => `${name} = excluded.${name}`).join()}`
    : '';
  await sql`insert into changes (${COLUMNS}) select ${COLUMNS} from ${rowsOf('changes', rows)} ${sql.raw(onConflict)}`.execute(
    tx,
  );
  const unsealed = written.filter(
    ({ entry, intent, wasOpen }) => wasOpen && !isOpen(entry.status) && isSealed(intent?.command),
  );
  for (const { entry } of unsealed)
    await sql`delete from change_personal where org_id = ${entry.org_id} and change_id = ${entry.id}`.execute(
      tx,
    );
  if (personalRows.length > 0) {
    await sql`insert into change_personal select * from ${rowsOf('change_personal', personalRows)} on conflict do nothing`.execute(
      tx,
    );
  }
}
