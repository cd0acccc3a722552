import { callbackify } from 'node:util';
import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';
import { sql } from 'kysely';
import type { Database } from '../database/database.ts';
import { hashOf } from './secrets.ts';

interface Count {
  current: number;
  ttl: number;
}

async function count(db: Database, key: string, windowMs: number): Promise<Count | undefined> {
  // A window is also over if it ends later than a new one would, since it was then opened by a clock that ran
  // ahead.
  const isOver = sql`counted.resets_at not between now() and excluded.resets_at + interval '1 minute'`;
  const { rows } = await sql<Count>`
    insert into rate_limits as counted values (${hashOf(key)}, 1, now() + ${windowMs}::int * interval '1 ms')
    on conflict (key) do update set
      count = case when ${isOver} then 1 else counted.count + 1 end,
      resets_at = case when ${isOver} then excluded.resets_at else counted.resets_at end
    returning count as current, (extract(epoch from resets_at - now()) * 1000)::int as ttl`.execute(db);
  return rows[0];
}

/** Counts one more use of a key, and says whether it is still within the limit. */
export const isWithinServerLimit = async (
  db: Database,
  key: string,
  { max, windowMs }: { max: number; windowMs: number },
): Promise<boolean> => ((await count(db, key, windowMs))?.current ?? 0) <= max;

/** Counts in the database, so that any number of server processes enforce one limit. Addresses are kept hashed. */
export function serverRateLimit(db: Database): FastifyRateLimitStoreCtor {
  return class Store implements FastifyRateLimitStore {
    #route = '';

    incr(key: string, done: (error: Error | null, result?: Count) => void, windowMs = 60_000): void {
      callbackify(count)(db, `${this.#route} ${key}`, windowMs, done);
    }

    child(options: object): FastifyRateLimitStore {
      const store = new Store();
      store.#route = (options as { routeInfo: { url: string } }).routeInfo.url;
      return store;
    }
  };
}

export async function forgetOldCounts(db: Database): Promise<void> {
  await sql`delete from rate_limits where resets_at < now()`.execute(db);
}
