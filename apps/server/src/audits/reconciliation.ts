import type { Reconciliation } from '@trace/domain/audits/reports';
import { claimableShare } from '@trace/domain/claims/custody';
import type { WithCredits } from '@trace/domain/credits/statement';
import { refuse } from '@trace/domain/engine/refusals';
import type { Claimed } from '@trace/domain/ledger/claimed';
import { sum, toKg } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { readScope } from '../base/scope.ts';
import { areClaimsSettled } from '../claims/settled.ts';
import { readCreditStatement } from '../credits/statement.ts';
import type { OrgTransaction } from '../database/database.ts';
import { HELD_CLAIM } from '../ledger/held-claim.ts';

/**
 * Reconciles the mass that may be sold as certified, under one standard or under any. Mass counts as lost if
 * it was written off, or if it went into a process or a split and came out without its claim.
 */
export async function reconcile(
  tx: OrgTransaction,
  season?: string,
  family?: string,
): Promise<WithCredits<Reconciliation>> {
  const scope = await readScope(tx, { season });
  const { org, own, starts, ends } = scope;

  if (!(await areClaimsSettled(tx, org.id))) refuse('claims_unsettled');
  const from = sql`(${starts}::date::timestamp at time zone ${org.time_zone})`;
  const until = sql`((${ends}::date + 1)::timestamp at time zone ${org.time_zone})`;
  const { rows } = await sql<Claimed & Record<keyof Reconciliation, number | null>>`
    with held as not materialized (
      select lots.id, made_at, made_by, qty_g, remaining_g, ${HELD_CLAIM}, coalesce(density, 1) * ingredient_share as weight
      from ${own('lots')} join ${own('commodities')} on commodities.id = commodity_id where certified_share > 0 or held_claim is not null),
    moves as (
      select certified_share, claims, made_at as at, qty_g * weight as grams, remaining_g * weight as stock,
        case when made_by in ('purchase', 'intake', 'receipt') then 'in' else 'inner' end as way from held
      union all
      select certified_share, claims, at, -drawn_g * weight, 0,
        case when kind in ('dispatch', 'cancel') then 'out' when kind = 'correction' then 'in' else 'inner' end
      from ${own('lot_events')} join held on held.id = lot_id where drawn_g <> 0)
    select certified_share, claims, sum(grams) filter (where at < ${from}) as opening,
      sum(grams) filter (where at >= ${from} and at < ${until} and way = 'in') as "in",
      -sum(grams) filter (where at >= ${from} and at < ${until} and way = 'out') as "out",
      -sum(grams) filter (where at >= ${from} and at < ${until} and way = 'inner') as lost,
      sum(stock) - coalesce(sum(grams) filter (where at >= ${until}), 0) as closing
    from moves group by 1, 2`.execute(tx);
  const known = await tx.selectFrom('standards').selectAll().execute();
  const kgOf = (figure: keyof Reconciliation): number =>
    toKg(Math.round(sum(rows, (row) => (row[figure] ?? 0) * claimableShare(row, known, family))));
  const credits = await readCreditStatement(tx, scope, family);
  return {
    ...(credits && { credits }),
    opening: kgOf('opening'),
    in: kgOf('in'),
    out: kgOf('out'),
    lost: kgOf('lost'),
    closing: kgOf('closing'),
  };
}
