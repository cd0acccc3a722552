import { DatabaseSync } from 'node:sqlite';
import type { Sqlite } from './sqlite.ts';

/** For a device that runs in Node: tests, benchmarks and scripts. */
export function openNodeSqlite(path: string): Sqlite {
  const database = new DatabaseSync(path);
  return {
    execute: async (sql, parameters) => database.prepare(sql).all(...parameters),
    close: async () => database.close(),
  };
}
