import type { Tables } from '@trace/device/storage/tables';
import { seasonOn, type Period } from '@trace/domain/base/seasons/periods';
import { sum, toKg } from '@trace/domain/values/quantity';
import { sql } from 'kysely';
import { useLocal, type Local } from '~/data/queries';

export const usePlotYields = (
  id: string,
  area_ha: number,
  since: string,
  kin: string[],
  inFormGrown: (formId: string) => number,
  producer_id: string,
): Local<
  (Pick<Tables['seasons'], 'name' | 'starts' | 'ends'> & { key: string; id: string | null; kg: number })[]
> =>
  useLocal(['plot yields', id, area_ha, since, kin, kin.map(inFormGrown)], async (db) => {
    const ofHarvest = sql<boolean>`producer_id = ${producer_id} and commodity_id in (${sql.join(kin)}) and deleted_at is null`;
    const calendar = await db.selectFrom('seasons').selectAll().execute();
    const farm_ha = sum(
      await db.selectFrom('plots').select('area_ha').where(ofHarvest).execute(),
      (each) => each.area_ha,
    );
    const bySeason = new Map<string, Period & { kg: number }>();
    for (const bought of await db
      .selectFrom('purchases')
      .select(['date', 'net_g', 'plot_id', 'commodity_id'])
      .where(ofHarvest)
      .orderBy('date')
      .execute()) {
      if (bought.plot_id && bought.plot_id !== id) continue;
      const season = seasonOn(calendar, bought.date);
      const kg =
        (toKg(bought.net_g) * inFormGrown(bought.commodity_id)) / (bought.plot_id ? area_ha : farm_ha);
      bySeason.set(season.key, { ...season, kg: kg + (bySeason.get(season.key)?.kg ?? 0) });
    }
    // Of an earlier season, the device holds only the purchases that are still in stock.
    return [...bySeason.values()].filter(({ kg, starts }) => Number.isFinite(kg) && starts >= since);
  });
