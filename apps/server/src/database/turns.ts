import { AsyncLocalStorage } from 'node:async_hooks';
import { Refusal } from '@trace/domain/engine/refusals';
import type { PostgresPool } from 'kysely';

const acting = new AsyncLocalStorage<string>();

/** Counts the database connections that `work` takes as this party's: an organization's, or the jobs' together. */
export const onBehalfOf = <Result>(party: string, work: () => Result): Result => acting.run(party, work);

/** The brief look-ups that come before a request's organization is known belong to nobody. */
export const actingParty = (): string => acting.getStore() ?? 'nobody';

/** Time on a connection counts half as much after this long. */
const HALF_LIFE_MS = 10_000;
/** A party whose last turn took longer than this is expected to take as long again. */
const LONG_TURN_MS = 25;
/** The longest pause that is expected between two turns of one request. */
const GAP_MS = 5;

interface Party {
  held: number;
  waiting: Set<() => void>;
  usedMs: number;
  countedAt: number;
  lastTurnMs: number;
}

const usageOf = ({ usedMs, countedAt }: Party, now: number): number =>
  usedMs * 0.5 ** ((now - countedAt) / HALF_LIFE_MS);

/**
 * Shares some connections among parties. A party gets another only while it holds fewer than are free, so it can never
 * take more than half. Of those who wait, the one that has lately used the least time goes first.
 */
export class Turns {
  readonly #parties = new Map<string, Party>();
  readonly #patienceMs: number | undefined;
  #free: number;
  #lastLeaver: Party | undefined;
  #gap: NodeJS.Timeout | undefined;

  /** Whoever has waited for `patienceMs` is told to come back later. */
  constructor(connections: number, patienceMs?: number) {
    this.#free = connections;
    this.#patienceMs = patienceMs;
  }

  /** Gives the function that ends the turn. */
  take(name: string): Promise<() => void> {
    const party = this.#parties.get(name) ?? {
      held: 0,
      waiting: new Set(),
      usedMs: 0,
      countedAt: 0,
      lastTurnMs: 0,
    };
    this.#parties.set(name, party);
    return new Promise((resolve, reject) => {
      const begin = (): void => {
        clearTimeout(limit);
        const since = performance.now();
        resolve(() => this.#end(party, since));
      };
      const giveUp = (): void => {
        party.waiting.delete(begin);
        reject(new Refusal('too_many_requests'));
      };
      const limit = this.#patienceMs ? setTimeout(giveUp, this.#patienceMs) : undefined;
      party.waiting.add(begin);
      this.#handOut();
    });
  }

  #end(party: Party, since: number): void {
    const now = performance.now();
    party.lastTurnMs = now - since;
    party.usedMs = usageOf(party, now) + party.lastTurnMs;
    party.countedAt = now;
    party.held -= 1;
    this.#free += 1;
    this.#lastLeaver = party;
    this.#handOut();
  }

  #handOut(): void {
    clearTimeout(this.#gap);
    for (let party; (party = this.#next());) {
      if (this.#wouldCutIn(party)) {
        this.#gap = setTimeout(() => this.#handOut(), GAP_MS);
        return;
      }
      const [begin] = party.waiting as Set<() => void> & [() => void];
      party.waiting.delete(begin);
      party.held += 1;
      this.#free -= 1;
      begin();
    }
  }

  /** It also forgets the parties that have been quiet for long. */
  #next(): Party | undefined {
    const now = performance.now();
    let next: Party | undefined;
    for (const [name, party] of this.#parties) {
      if (party.waiting.size + party.held === 0 && now - party.countedAt > 6 * HALF_LIFE_MS)
        this.#parties.delete(name);
      const isDue = party.waiting.size > 0 && party.held < this.#free;
      if (isDue && (!next || usageOf(party, now) < usageOf(next, now))) next = party;
    }
    return next;
  }

  /**
   * Whether giving this party the last free connection would cut into another's request. A request takes
   * several short turns. If a heavy party got the connection between each two of them, the request would wait
   * for several long turns instead of one.
   */
  #wouldCutIn(party: Party): boolean {
    const [leaver, now] = [this.#lastLeaver, performance.now()];
    if (!leaver || this.#free > 1 || party.lastTurnMs < LONG_TURN_MS) return false;
    return now - leaver.countedAt < GAP_MS && usageOf(leaver, now) < usageOf(party, now);
  }
}

type Connection = Awaited<ReturnType<PostgresPool['connect']>>;

/** Connects in the acting party's turn, which ends when the connection is released. */
export async function connectInTurn(turns: Turns, connect: () => Promise<Connection>): Promise<Connection> {
  const endTurn = await turns.take(actingParty());
  try {
    const connection = await connect();
    const release = connection.release.bind(connection);
    connection.release = () => {
      release();
      endTurn();
    };
    return connection;
  } catch (error) {
    endTurn();
    throw error;
  }
}
