import type { LocalDb } from '@trace/device/storage/tables';
import { cropFactorAmong, kinOf } from '@trace/domain/base/crops/forms';
import { seasonBefore, type Period } from '@trace/domain/base/seasons/periods';
import type { Season } from '@trace/domain/base/seasons/records';
import { ruleOfCrop } from '@trace/domain/claims/quota';
import type { Delivered, Outlook } from '@trace/domain/projects/season-plan';
import { sql, type RawBuilder } from 'kysely';

type Known = Pick<Outlook, 'expected' | 'lastSeason' | 'thisSeason'>;

export async function readOutlook(
  db: LocalDb,
  calendar: Season[],
  season: Period,
  commodityId: string,
  currency: string,
): Promise<Known> {
  const before = seasonBefore(calendar, season);
  // The plus signs keep SQLite from the index of commodities, by which it would read all purchases for each producer.
  const bought = ({ starts, ends }: Pick<Period, 'starts' | 'ends'>): RawBuilder<boolean> =>
    sql`purchases.deleted_at is null and +purchases.commodity_id = ${commodityId} and +date between ${starts} and ${ends}`;
  const delivered = async (period: Pick<Period, 'starts' | 'ends'>): Promise<Delivered[]> =>
    (
      await sql<Delivered>`
        select section_id, substr(date, 1, 7) as month, total(net_g) / 1000 as kg,
          total(net_g * price_per_kg * (currency = ${currency})) / 1000 as cost
        from purchases join producers on producers.id = producer_id where ${bought(period)} group by 1, 2`.execute(
        db,
      )
    ).rows;
  const forms = await db.selectFrom('commodities').selectAll().execute();
  const rule = ruleOfCrop(
    { forms, rules: await db.selectFrom('harvest_rules').selectAll().execute() },
    commodityId,
  );
  const factor = cropFactorAmong(forms, commodityId);
  const own = sql`producer_id = producers.id and +commodity_id in (${sql.join(kinOf(forms, commodityId))})`;
  const { rows: expected } = await sql<Outlook['expected'][number]>`
    select section_id, total(coalesce(
      (select min(harvest_g * crop_factor) / 1000.0 / ${factor} from estimates join commodities on commodities.id = commodity_id
        where ${own} and season = ${season.key} and estimates.deleted_at is null),
      (select sum(area_ha) from plots where ${own} and deleted_at is null)
        * ${rule?.yield_kg_per_ha ? rule.yield_kg_per_ha / factor : null},
      (select total(net_g) / 1000 from purchases where producer_id = producers.id and ${bought(before)}))) as kg
    from producers where deleted_at is null and status <> 'suspended' group by 1 having kg > 0`.execute(db);
  return { expected, lastSeason: await delivered(before), thisSeason: await delivered(season) };
}
