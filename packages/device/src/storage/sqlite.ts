import { allColumns } from '@trace/domain/engine/record-type';
import { RECORDS } from '@trace/domain/modules';
import { Mutex } from 'async-mutex';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import type { LocalDb, Tables } from './tables.ts';

type SqlValue = string | number | null;

/** op-sqlite on phones and the web, `node:sqlite` in Node. */
export interface Sqlite {
  execute(sql: string, parameters: SqlValue[]): Promise<Record<string, unknown>[]>;
  close(): Promise<void>;
}

type Decoder = (stored: unknown) => unknown;
const fromJson: Decoder = (stored) => JSON.parse(stored as string);

/**
 * SQLite has neither JSON values nor booleans, and a result does not say which table a column came from. So
 * these are decoded by name, and one name means one kind in all records. An alias must keep the name.
 */
const DECODERS = new Map<string, Decoder>([['data', fromJson]]);
for (const record of RECORDS) {
  for (const [name, { kind }] of Object.entries(allColumns(record))) {
    if (kind === 'json') DECODERS.set(name, fromJson);
    if (kind === 'boolean') DECODERS.set(name, Boolean);
  }
}

function decode(rows: Record<string, unknown>[]): Record<string, unknown>[] {
  for (const name of Object.keys(rows[0] ?? {})) {
    const decoder = DECODERS.get(name);
    if (decoder) for (const row of rows) if (row[name] !== null) row[name] = decoder(row[name]);
  }
  return rows;
}

function encode(value: unknown): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  if (value === undefined || value === null) return null;
  return typeof value === 'object' ? JSON.stringify(value) : (value as SqlValue);
}

function driverFor(sqlite: Sqlite): Driver {
  // There is one connection, so a read must not slip into the middle of another caller's transaction.
  const turn = new Mutex();
  const run = async (sql: string): Promise<void> => void (await sqlite.execute(sql, []));
  const connection = {
    executeQuery: async ({ sql, parameters }) => ({
      rows: decode(await sqlite.execute(sql, parameters.map(encode))),
    }),
  } as DatabaseConnection;
  return {
    init: async () => undefined,
    acquireConnection: () => turn.acquire().then(() => connection),
    releaseConnection: async () => turn.release(),
    beginTransaction: () => run('begin immediate'),
    commitTransaction: () => run('commit'),
    // A full disk rolls back by itself, and the first error is the one to report.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    destroy: () => turn.runExclusive(() => sqlite.close()),
  };
}

export function connect(sqlite: Sqlite): LocalDb {
  return new Kysely<Tables>({
    dialect: {
      createAdapter: () => new SqliteAdapter(),
      createDriver: () => driverFor(sqlite),
      createIntrospector: (db) => new SqliteIntrospector(db),
      createQueryCompiler: () => new SqliteQueryCompiler(),
    },
  });
}
