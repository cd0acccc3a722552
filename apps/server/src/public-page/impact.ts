import { periodWithKey } from '@trace/domain/base/seasons/periods';
import { countForOutsiders, SMALLEST_COUNT } from '@trace/domain/fair-work/totals';
import type { Premium } from '@trace/domain/money/records';
import { sql } from 'kysely';
import { enterOrg, type OrgTransaction } from '../database/database.ts';
import type { FirstLot } from '../ledger/disclosure.ts';
import type { Stay } from './stays.ts';

/**
 * The premiums and projects that the producers' organizations chose to show. One is shown only if it reached
 * so many of the lot's producers that it tells nothing about any one.
 */
export interface Impact {
  /** `growers` are the producers behind the lot who had a part in it. Counts are rounded. */
  premiums: { country: string; amount: string; currency: string; among: number; growers: number }[];
  projects: { country: string; name: string; goal: string | null; isOver: boolean; growers: number }[];
}

const MOST_OF_EACH = 3;

const widest = <Item extends { growers: number }>(items: Item[]): Item[] =>
  items
    .sort((a, b) => b.growers - a.growers)
    .flatMap((item) => {
      const growers = countForOutsiders(item.growers);
      return growers ? { ...item, growers } : [];
    })
    .slice(0, MOST_OF_EACH);

async function readProjects(
  tx: OrgTransaction,
  orgId: string,
  producerIds: string[],
): Promise<Omit<Impact['projects'][number], 'country'>[]> {
  const { rows } = await sql<Omit<Impact['projects'][number], 'country'>>`
    select name, goal, state = 'closed' as "isOver", (
      select count(distinct producer_id)::int from participants
      where org_id = ${orgId} and project_id = projects.id and deleted_at is null and producer_id = any(${producerIds}::uuid[])) as growers
    from projects where org_id = ${orgId} and is_public and state <> 'planned' and deleted_at is null
    order by start desc, id`.execute(tx);
  return rows;
}

/** The public premiums for the commodities and seasons in which some of the goods were bought. */
async function readPremiums(
  tx: OrgTransaction,
  orgId: string,
  producerIds: string[],
  purchases: readonly Stay[],
): Promise<Omit<Impact['premiums'][number], 'country'>[]> {
  const { rows } = await sql<
    Omit<Impact['premiums'][number], 'country'> & Pick<Premium, 'commodity_id' | 'season'>
  >`
    select commodity_id, season, amount - project_amount as amount, currency, shared.*
    from premiums, lateral (
      select count(distinct producer_id)::int as among,
        (count(distinct producer_id) filter (where producer_id = any(${producerIds}::uuid[])))::int as growers
      from payments where org_id = ${orgId} and premium_id = premiums.id and amount > 0 and reverses_id is null) shared
    where org_id = ${orgId} and is_public and reversed_on is null
    order by date desc, id`.execute(tx);
  if (rows.length === 0) return [];
  const calendar = await tx.selectFrom('seasons').selectAll().where('org_id', '=', orgId).execute();
  return rows.flatMap(({ commodity_id, season, among, ...premium }) => {
    const period = periodWithKey(calendar, season);
    const isOfHarvest = ({ bought_id, first, last }: Stay): boolean =>
      bought_id === commodity_id && period !== undefined && first <= period.ends && period.starts <= last;
    return purchases.some(isOfHarvest) ? { ...premium, among: countForOutsiders(among) ?? 0 } : [];
  });
}

/** It reads the producers' organizations, and then switches the transaction back to `holderId`. */
export async function readImpact(
  tx: OrgTransaction,
  holderId: string,
  firstLots: readonly FirstLot[],
  stays: readonly Stay[],
): Promise<Impact> {
  const found: Impact = { premiums: [], projects: [] };
  for (const [orgId, lots] of Map.groupBy(firstLots, (lot) => lot.orgId)) {
    const producerIds = [...new Set(lots.flatMap(({ origin }) => origin?.producer_id ?? []))];
    const purchases = stays.filter((stay) => stay.orgId === orgId && stay.bought_id);
    const country = purchases[0]?.country;
    if (!country || producerIds.length < SMALLEST_COUNT) continue;
    await enterOrg(tx, orgId);
    for (const project of await readProjects(tx, orgId, producerIds))
      found.projects.push({ ...project, country });
    for (const premium of await readPremiums(tx, orgId, producerIds, purchases))
      found.premiums.push({ ...premium, country });
  }
  await enterOrg(tx, holderId);
  return { premiums: widest(found.premiums), projects: widest(found.projects) };
}
