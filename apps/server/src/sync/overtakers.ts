import type { Occasion } from '@trace/domain/engine/command';
import { APPLIED } from '@trace/domain/engine/protocol';
import { attempt, decide, type Decision, type Intent } from '@trace/domain/engine/run';
import type { Workspace } from '@trace/domain/engine/workspace';
import { flagResent, isOvertaken, subjectOf, type Deed } from '@trace/domain/resend-order';
import { sql } from 'kysely';
import type { Rights } from '../database/tables.ts';
import type { Arrival } from './audit-log.ts';
import type { FeedStorage } from './feed-storage.ts';

type Logged = Deed & { received_at: string };

/**
 * The changes that a restored server applied too early: they first came after the ones that are now being
 * sent again.
 */
export class Overtakers {
  readonly #logged: readonly Logged[];

  constructor(logged: readonly Logged[]) {
    this.#logged = logged;
  }

  /**
   * It searches the organization's log, so it does nothing unless the batch has changes that a restore lost.
   */
  static async of(
    { tx, orgId }: FeedStorage,
    undecided: readonly { arrival: Arrival; actor: Rights; intent: object }[],
  ): Promise<Overtakers> {
    const resent = undecided.filter(({ actor }) => actor.is_resent);
    if (resent.length === 0) return new Overtakers([]);
    const since = resent.map(({ arrival }) => arrival.received_at).toSorted()[0];
    const subjects = resent.flatMap(
      ({ intent }) => ('data' in intent && subjectOf(intent.data as Deed['data'])) || [],
    );
    const { rows } = await sql<Logged>`
      select type, received_at, data::jsonb as data, status = ${APPLIED} as "isApplied" from changes
      where org_id = ${orgId} and received_at > ${since} and (status = ${APPLIED} or code = 'nothing_corrected')
        and data is not null and (type = 'premium.distribute' or exists (
          select from jsonb_each_text(data::jsonb) where value = any(${subjects}::text[])))`.execute(tx);
    return new Overtakers(rows);
  }

  async decide(
    workspace: Workspace,
    occasion: Occasion,
    intent: Intent,
    arrival: Arrival,
  ): Promise<Decision> {
    const resent = { type: arrival.type, data: intent.data as Deed['data'], isApplied: true };
    const later = this.#logged.filter(({ received_at }) => received_at > arrival.received_at);
    if (isOvertaken(resent, later))
      return { problem: { code: 'overtaken', details: {} }, touched: [], announced: [] };
    const decision = await decide(workspace, occasion, intent);
    if (decision.problem) return decision;
    const flagged = await attempt(workspace, occasion, (context) => flagResent(context, resent, later));
    return { ...decision, crash: flagged.crash };
  }
}
