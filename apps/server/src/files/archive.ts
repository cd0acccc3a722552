import { Readable } from 'node:stream';
import { present } from '@trace/domain/engine/present';
import type { AnyRow, RecordType } from '@trace/domain/engine/record-type';
import { RECORDS } from '@trace/domain/modules';
import { extensionOf, FILE_EXTENSIONS } from '@trace/domain/values/photo-key';
import { PAGE_ROWS, slicesOf, type TableName } from '@trace/formats/files/stored';
import { sql } from 'kysely';
import ZipStream from 'zip-stream';
import { readOrg } from '../database/database.ts';
import type { Caller } from '../http/caller.ts';
import { IS_UNSEALED } from '../sync/server-commands.ts';
import { readLatest, type FileNeeds } from './reading.ts';
import { startExport } from './run-task.ts';

const READY_TO_IMPORT = [
  ['producers', 'csv'],
  ['plots', 'geojson'],
  ['purchases', 'csv'],
] as const;
const LOG_PAGE_ROWS = 1000;
/**
 * After this many lines the writer pauses, so that the next page's query gets under way and other requests
 * are served.
 */
const LINES_AT_ONCE = 250;

type Content = AsyncIterable<Uint8Array> | Uint8Array[];

/** A table as JSON lines. The database works on the next page while one is written. */
async function* linesOf<Row extends { id: string }>(
  readPage: (after?: string) => Promise<Row[]>,
  shown: (row: Row) => object = (row) => row,
): AsyncGenerator<Buffer> {
  for (let rows = await readPage(); rows.length > 0;) {
    const next = readPage(rows.at(-1)?.id);
    // A failure of the next page is thrown where it is awaited below. This keeps it from ending the process
    // if the download is given up first.
    next.catch(() => undefined);
    for (const slice of slicesOf(rows, LINES_AT_ONCE)) {
      await new Promise(setImmediate);
      yield Buffer.from(slice.map((row) => `${JSON.stringify(shown(row))}\n`).join(''));
    }
    rows = await next;
  }
}

const recordLines = (services: FileNeeds, caller: Caller, record: RecordType): Content =>
  linesOf(
    async (after) => {
      const query = { table: record.name as TableName, page: { after, limit: PAGE_ROWS } };
      return JSON.parse(await readLatest(services, caller, query)) as AnyRow[];
    },
    (row) => present(record, row),
  );

const logLines = ({ db }: FileNeeds, orgId: string): Content =>
  linesOf(async (after) => {
    const query = sql<{ id: string }>`
      select changes.*, personal.data as personal
      from changes left join change_personal personal on personal.org_id = changes.org_id and change_id = id
      where changes.org_id = ${orgId} and ${IS_UNSEALED} ${after ? sql`and id > ${after}` : sql``} order by id limit ${LOG_PAGE_ROWS}`;
    return (await readOrg(db, orgId, (tx) => query.execute(tx))).rows;
  });

async function* entries(services: FileNeeds, caller: Caller): AsyncGenerator<[string, Content]> {
  await using opened = new AsyncDisposableStack();
  // The files for importing are started first, so that the worker makes them while the records are being
  // written.
  const copies = [];
  for (const [kind, format] of READY_TO_IMPORT) {
    const spool = await startExport(services, caller, { kind, format, isArchive: true });
    opened.defer(() => spool.close());
    copies.push({ kind, format, spool });
  }
  for (const record of RECORDS.filter((each) => !each.isSealed))
    yield [`records/${record.name}.jsonl`, recordLines(services, caller, record)];
  yield ['audit-log.jsonl', logLines(services, caller.orgId)];
  for (const { kind, format, spool } of copies)
    for (let part = 1; spool.hasNextPart; part++)
      yield [`${kind}${part > 1 ? `-${part}` : ''}.${format}`, spool.nextPart()];
  for await (const key of services.photos.list(caller.orgId)) {
    const jpeg = await services.photos.read(key);
    if (jpeg) yield [`photos/${key}`, [jpeg]];
  }
}

/** Made no faster than it is read, and with zip64 where its size calls for that. */
function zipOf(files: AsyncIterable<[string, Content]>): Readable {
  const zip = new ZipStream({ zlib: { level: 3, chunkSize: 256 * 1024 } });
  let giveUp: (() => void) | undefined;
  zip.once('close', () => giveUp?.());
  async function fill(): Promise<void> {
    for await (const [name, content] of files) {
      if (zip.destroyed) return;
      const source = Readable.from(content, { objectMode: false });
      await new Promise<void>((resolve, reject) => {
        giveUp = reject;
        source.on('error', reject);
        zip.entry(source, { name, store: FILE_EXTENSIONS.includes(extensionOf(name)) }, (error) =>
          error ? reject(error) : resolve(),
        );
      }).finally(() => source.destroy());
    }
    zip.finalize();
  }
  fill().catch((error: Error) => zip.destroy(error));
  return zip;
}

/** Everything that an organization owns, but for its cases. */
export const archiveOf = (services: FileNeeds, caller: Caller): Readable => zipOf(entries(services, caller));
