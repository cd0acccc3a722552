import { lookup } from 'node:dns/promises';
import type { Attempt } from '@trace/domain/base/webhooks';
import { sql } from 'kysely';
import type { Config } from '../config.ts';
import { json, type Database } from '../database/database.ts';
import type { Resolver } from './addresses.ts';
import { PATIENCE_MS, send, type Message } from './send.ts';

const HOUR = 3600;
/** The seconds before each further attempt: ten attempts over three days, as Standard Webhooks suggests. */
const PAUSES = [5, 300, 1800, ...[2, 5, 10, 14, 20, 24].map((hours) => hours * HOUR)];
const [AT_ONCE_PER_WEBHOOK, AT_ONCE] = [10, 200];
const LOG_DAYS = 30;
const GONE = 410;

export interface DeliveryNeeds {
  db: Database;
  config: Pick<Config, 'WEBHOOK_PRIVATE_RANGES'>;
}

type Due = Message & { org_id: string; webhook_id: string; attempts: Attempt[] };

/**
 * Takes the deliveries that are due, and postpones them by two minutes. So no other server sends them
 * meanwhile, and a crash only delays them.
 */
async function takeDue(db: Database): Promise<Due[]> {
  const { rows } = await sql<Due>`
    update webhook_deliveries taken set due_at = now() + interval '2 minutes'
    from (
      select due.org_id, due.id, url, secret from webhooks, lateral (
        select org_id, id, due_at from webhook_deliveries
        where org_id = webhooks.org_id and webhook_id = webhooks.id and state = 'waiting' and due_at <= now()
        order by due_at limit ${AT_ONCE_PER_WEBHOOK} for update skip locked) due
      where ended_at is null and not is_gone order by due_at limit ${AT_ONCE}) due
    where (taken.org_id, taken.id) = (due.org_id, due.id)
    returning taken.org_id, taken.id, webhook_id, body, attempts, url, secret`.execute(db);
  return rows;
}

async function note(
  db: Database,
  { org_id, id, webhook_id, attempts }: Due,
  attempt: Attempt,
): Promise<void> {
  const { status = 0 } = attempt;
  const isDelivered = status >= 200 && status < 300;
  const pause = isDelivered || status === GONE ? undefined : PAUSES[attempts.length];
  await db
    .updateTable('webhook_deliveries')
    .set({
      attempts: json([...attempts, attempt].slice(-20)),
      state: isDelivered ? 'delivered' : pause ? 'waiting' : 'failed',
      // A little chance keeps the retries of one outage from arriving together.
      due_at: pause ? sql`now() + make_interval(secs => ${pause} * (1 + random() / 10))` : null,
    })
    .where('org_id', '=', org_id)
    .where('id', '=', id)
    .execute();
  if (status === GONE)
    await db
      .updateTable('webhooks')
      .set({ is_gone: true })
      .where('org_id', '=', org_id)
      .where('id', '=', webhook_id)
      .execute();
}

/** Sends what is due, for a bounded time, so that the server can stop. */
export async function deliverWebhooks(
  { db, config }: DeliveryNeeds,
  resolve: Resolver = (host) => lookup(host, { all: true }),
): Promise<void> {
  for (const until = performance.now() + PATIENCE_MS; performance.now() < until;) {
    const due = await takeDue(db);
    if (due.length === 0) return;
    await Promise.all(
      due.map(async (each) => note(db, each, await send(each, config.WEBHOOK_PRIVATE_RANGES, resolve))),
    );
  }
}

export const pruneDeliveries = ({ db }: DeliveryNeeds): Promise<unknown> =>
  sql`delete from webhook_deliveries where created_at < now() - make_interval(days => ${LOG_DAYS})`.execute(
    db,
  );

export const endWebhook = (db: Database, orgId: string, id: string): Promise<unknown> =>
  db
    .updateTable('webhooks')
    .set({ ended_at: sql`now()`, secret: '' })
    .where('org_id', '=', orgId)
    .where('id', '=', id)
    .execute();
