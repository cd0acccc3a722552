import { present } from '@trace/domain/records/present';
import type { RecordType } from '@trace/domain/records/record-type';
import { RECORDS } from '@trace/domain/records/registry';
import { MAX_ROWS } from '@trace/formats/files/limits';
import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';
import { sql } from 'kysely';
import { readOrg } from '../database/database.ts';
import type { Services } from '../services.ts';
import type { Caller } from '../sign-in/credentials.ts';
import { readPage, runTask } from './run-task.ts';

const READY_TO_IMPORT = [
  ['producers', 'csv'],
  ['plots', 'geojson'],
  ['purchases', 'csv'],
] as const;
const LOG_PAGE_ROWS = 1000;
/** Compressing this much holds up other requests for a few milliseconds. */
const SLICE_BYTES = 256 * 1024;

type Content = AsyncIterable<Uint8Array> | Uint8Array[];

const linesOf = (rows: readonly object[]): Buffer =>
  Buffer.from(rows.map((row) => `${JSON.stringify(row)}\n`).join(''));

async function* recordLines(services: Services, caller: Caller, record: RecordType): AsyncGenerator<Buffer> {
  let page = await readPage(services, caller, record);
  for (; page.length > 0; page = await readPage(services, caller, record, page.at(-1)?.id))
    yield linesOf(page.map((row) => present(record, row)));
}

async function* logLines({ db }: Services, orgId: string): AsyncGenerator<Buffer> {
  for (let after: string | undefined; ;) {
    const query = sql<{ id: string }>`
      select changes.*, personal.data as personal
      from changes left join change_personal personal on personal.org_id = changes.org_id and change_id = id
      where changes.org_id = ${orgId} ${after ? sql`and id > ${after}` : sql``} order by id limit ${LOG_PAGE_ROWS}`;
    const { rows } = await readOrg(db, orgId, (tx) => query.execute(tx));
    if (rows.length === 0) return;
    yield linesOf(rows);
    after = rows.at(-1)?.id;
  }
}

/** A larger file could not be imported, and making it could run out of memory and cut the archive off. */
async function fitsOneImport({ db }: Services, orgId: string, table: string): Promise<boolean> {
  const beyond = sql`select id from ${sql.table(table)} where org_id = ${orgId} and deleted_at is null offset ${MAX_ROWS} limit 1`;
  return (await readOrg(db, orgId, (tx) => beyond.execute(tx))).rows.length === 0;
}

async function* entries(services: Services, caller: Caller): AsyncGenerator<[string, Content]> {
  for (const [kind, format] of READY_TO_IMPORT) {
    if (await fitsOneImport(services, caller.orgId, kind))
      yield [`${kind}.${format}`, [await runTask(services, caller, { export: { kind, format } })]];
  }
  for (const record of RECORDS) yield [`records/${record.name}.jsonl`, recordLines(services, caller, record)];
  yield ['audit-log.jsonl', logLines(services, caller.orgId)];
  for await (const key of services.photos.list(caller.orgId)) {
    const jpeg = await services.photos.read(key);
    if (jpeg) yield [`photos/${key}`, [jpeg]];
  }
}

/** Everything that an organization owns as a zip, made no faster than it is downloaded. */
export async function* archiveOf(services: Services, caller: Caller): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });
  for await (const [name, content] of entries(services, caller)) {
    const file = name.startsWith('photos/') ? new ZipPassThrough(name) : new ZipDeflate(name, { level: 3 });
    zip.add(file);
    for await (const bytes of content) {
      for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
        file.push(bytes.subarray(start, start + SLICE_BYTES));
        yield* ready.splice(0);
        await new Promise(setImmediate);
      }
    }
    file.push(new Uint8Array(), true);
  }
  zip.end();
  yield* ready;
}
