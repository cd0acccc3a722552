import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { PARSERS } from './parsers.ts';

export function hostedDialect(connectionString: string, log: Logger): Dialect {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 15_000 });
  // A server may cut a connection at any time. Unheard, that error would end the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.info({ reason: error.message }, 'A database connection was lost')),
  );
  pool.on('error', () => undefined);
  return new PostgresDialect({ pool });
}
