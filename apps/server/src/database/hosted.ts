import { PostgresDialect, type Dialect, type PostgresPool } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { PARSERS } from './parsers.ts';
import { actingParty, connectInTurn, Turns } from './turns.ts';

const CONNECTIONS = 10;
/** A device gives a request up after 40 s of silence. */
const PATIENCE_MS = 35_000;

/**
 * The health check has a database connection to itself, so that a busy server is not taken for a dead one.
 */
export const HEALTH_CHECK = 'health check';

export function hostedDialect(connectionString: string, log: Logger): Dialect {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: CONNECTIONS + 1,
    connectionTimeoutMillis: 15_000,
  });
  // A server may cut a connection at any time. Unheard, that error would end the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => log.info({ reason: error.message }, 'A database connection was lost')),
  );
  pool.on('error', () => undefined);

  const [shared, spare] = [new Turns(CONNECTIONS, PATIENCE_MS), new Turns(1, PATIENCE_MS)];
  return new PostgresDialect({
    pool: {
      connect: () => connectInTurn(actingParty() === HEALTH_CHECK ? spare : shared, () => pool.connect()),
      end: () => pool.end(),
    } as PostgresPool,
  });
}
