import { cropFactorAmong, cropIdAmong } from '@trace/domain/base/crops/forms';
import { seasonBefore, seasonOn, type Period } from '@trace/domain/base/seasons/periods';
import { quotaFrom } from '@trace/domain/claims/quota';
import { centreOf } from '@trace/domain/farms/plots/geometry';
import type { Plot } from '@trace/domain/farms/plots/records';
import { idOfSubject } from '@trace/domain/inspections/subjects';
import { dayIn } from '@trace/domain/values/calendar';
import { sum, toKg } from '@trace/domain/values/quantity';
import { grouped, isLive } from '../files/stored.ts';
import type { Grid, Value } from '../grids/grid.ts';
import { dayCell } from '../grids/values.ts';
import { customFieldsOf } from '../imports/custom.ts';
import { plain } from '../sheets/sheet.ts';
import { REGISTRY_COLUMNS, type RegistryColumn } from './registry-columns.ts';
import type { Page } from './sources.ts';

type Line = Partial<Record<RegistryColumn, Value>>;
type Span = Pick<Period, 'starts' | 'ends'>;

export function registrySeasons({ organizations, seasons }: Page): {
  date: string;
  season: Span;
  before: Span;
} {
  const date = dayIn(organizations[0]?.time_zone ?? 'UTC', new Date().toISOString());
  const season = seasonOn(seasons, date);
  return { date, season, before: seasonBefore(seasons, season) };
}

const hectares = (plots: readonly Plot[]): number => Number(sum(plots, ({ area_ha }) => area_ha).toFixed(4));

/** A column that the product has no field for is filled from the producers' custom field of the same name. */
export function registryTabs(
  all: Page,
  { date, season, before }: ReturnType<typeof registrySeasons>,
  without: readonly string[],
): Record<string, Grid> {
  const estimatesOf = grouped(all.estimates, ({ producer_id }) => producer_id);
  const plotsOf = grouped(all.plots.filter(isLive), ({ producer_id }) => producer_id);
  const salesIn = ({ starts, ends }: Span): Map<string, Page['purchases']> =>
    grouped(
      all.purchases.filter((sale) => isLive(sale) && starts <= sale.date && sale.date <= ends),
      ({ producer_id }) => producer_id,
    );
  const [salesOf, earlierSalesOf] = [salesIn(season), salesIn(before)];
  const inspectionsOf = grouped(
    all.inspections.filter(({ state }) => state === 'approved'),
    idOfSubject,
  );
  const names = new Map<string | null | undefined, string>(
    [...all.users, ...all.commodities].map(({ id, name }) => [id, name]),
  );
  const customKeys = new Map(
    Object.values(REGISTRY_COLUMNS)
      .flat()
      .map((column) => [
        column,
        customFieldsOf(all, 'producers').find(({ label }) => plain(label) === plain(column))?.key ?? '',
      ]),
  );

  const columnsOf = (sheet: keyof typeof REGISTRY_COLUMNS): RegistryColumn[] =>
    REGISTRY_COLUMNS[sheet].filter((column) => !without.includes(column));
  const columns = { Farm: columnsOf('Farm'), Crop: columnsOf('Crop'), Unit: columnsOf('Unit') };
  const tabs: Record<keyof typeof columns, Grid> = {
    Farm: [columns.Farm],
    Crop: [columns.Crop],
    Unit: [columns.Unit],
  };

  for (const producer of all.producers) {
    const add = (sheet: keyof typeof tabs, given: Line): void => {
      const line: Line = { 'Internal farm id': producer.code, ...given };
      tabs[sheet].push(
        columns[sheet].map((column) => line[column] ?? producer.custom?.[customKeys.get(column) ?? '']),
      );
    };
    const [plots, sales] = [plotsOf.get(producer.id) ?? [], salesOf.get(producer.id) ?? []];
    const earlierSales = earlierSalesOf.get(producer.id) ?? [];
    const crops = new Set(
      [...plots, ...sales, ...earlierSales].map(({ commodity_id }) =>
        cropIdAmong(all.commodities, commodity_id),
      ),
    );
    const inspection = inspectionsOf.get(producer.id)?.reduce((a, b) => (a.date > b.date ? a : b));
    add('Farm', {
      Village: producer.village,
      Region: producer.region,
      'Farm area (ha)': hectares(plots),
      'Number of units': plots.length,
      'Number of crops': crops.size,
      'Operator name': producer.name,
      Gender: producer.gender,
      'Birth year': producer.birth_year,
      Inspector: names.get(inspection?.inspector_id),
      'Inspection date': inspection && dayCell(inspection.date),
    });
    for (const crop of crops) {
      const isOfCrop = ({ commodity_id }: { commodity_id: string }): boolean =>
        cropIdAmong(all.commodities, commodity_id) === crop;
      const cropKg = (sold: typeof sales): number =>
        toKg(
          sum(sold.filter(isOfCrop), ({ commodity_id, net_g }) =>
            Math.round(net_g * cropFactorAmong(all.commodities, commodity_id)),
          ),
        );
      const quota = quotaFrom(
        {
          forms: all.commodities,
          seasons: all.seasons,
          rules: all.harvest_rules,
          estimates: estimatesOf.get(producer.id) ?? [],
          plots: () => plots,
          // Only the estimate is wanted, and not what remains of it.
          purchases: () => [],
        },
        { commodity_id: crop, date },
      );
      add('Crop', {
        'Harvest estimate (kg)': quota && toKg(quota.estimate_g),
        // Without sales, the harvest is not known to have been nothing.
        'Previous harvest (kg)': cropKg(earlierSales) || undefined,
        Crop: names.get(crop),
        'Crop area (ha)': hectares(plots.filter(isOfCrop)),
        'Sold to the group (kg)': cropKg(sales),
      });
    }
    for (const plot of plots) {
      const [Longitude, Latitude] = centreOf(plot).map((degrees) => Number(degrees.toFixed(6)));
      add('Unit', {
        'Unit id': plot.ref ?? plot.id,
        'Unit area (ha)': hectares([plot]),
        Latitude,
        Longitude,
      });
    }
  }
  return tabs;
}
