import { createHmac, createSecretKey, timingSafeEqual, type KeyObject } from 'node:crypto';
import type { Database } from '../database/database.ts';
import { readSetting } from '../database/settings.ts';
import type { Rights } from '../database/tables.ts';
import type { Arrival } from './audit-log.ts';

interface Sent {
  arrival: Arrival;
  actor: Rights;
}

const SIGNATURE_LENGTH = 22;
const DIGEST_LENGTH = 16;

/**
 * A receipt is the server's signed word that it accepted a change: when, and with which rights. If a restore loses
 * both the change and the journal, the device brings that knowledge back.
 */
export class Receipts {
  readonly #key: KeyObject;
  readonly #encoded = new WeakMap<Rights, string>();

  constructor(secret: string) {
    this.#key = createSecretKey(secret, 'utf8');
  }

  issue({ arrival, actor }: Sent, arrivedAt: string): string {
    if (!this.#encoded.has(actor))
      this.#encoded.set(actor, Buffer.from(JSON.stringify(actor)).toString('base64url'));
    const time = Date.parse(arrivedAt).toString(36);
    const stated = `${time}.${this.#encoded.get(actor)}.${arrival.digest.slice(0, DIGEST_LENGTH)}`;
    return this.#sign(arrival, stated) + stated;
  }

  /** A receipt that is not this server's, for this user's change, counts as none. */
  honour<Submission extends Sent>(submission: Submission, receipt: string): Submission {
    const [{ arrival }, stated] = [submission, receipt.slice(SIGNATURE_LENGTH)];
    const given = Buffer.alloc(SIGNATURE_LENGTH, receipt.slice(0, SIGNATURE_LENGTH));
    if (!timingSafeEqual(given, Buffer.from(this.#sign(arrival, stated)))) return submission;
    const [time, rights, digest] = stated.split('.') as [string, string, string];
    // If an erasure has altered the data, the digest no longer matches. The change then keeps its first time,
    // but gets its sender's present rights.
    const actor = arrival.digest.startsWith(digest)
      ? (JSON.parse(Buffer.from(rights, 'base64url').toString()) as Rights)
      : submission.actor;
    return {
      ...submission,
      arrival: { ...arrival, received_at: new Date(parseInt(time, 36)).toISOString() },
      actor: { ...actor, is_resent: true },
    };
  }

  #sign({ org_id, user_id, id, type }: Arrival, stated: string): string {
    return createHmac('sha256', this.#key)
      .update(`${org_id} ${user_id} ${id} ${type} ${stated}`)
      .digest('base64url')
      .slice(0, SIGNATURE_LENGTH);
  }
}

const known = new WeakMap<Database, Receipts>();

export async function receiptsOf(db: Database): Promise<Receipts> {
  if (!known.has(db)) known.set(db, new Receipts((await readSetting(db, 'receipt_key')) as string));
  return known.get(db) as Receipts;
}
