import type { LocalDb } from '@trace/device/storage/tables';
import { cropFactorAmong, kinOf } from '@trace/domain/base/crops/forms';
import {
  periodsOffered,
  periodWithKey,
  seasonBefore,
  seasonOn,
  type Period,
} from '@trace/domain/base/seasons/periods';
import type { Season } from '@trace/domain/base/seasons/records';
import { ruleOfCrop } from '@trace/domain/claims/quota';
import { priceFor } from '@trace/domain/money/prices';
import {
  planSeason,
  type Delivered,
  type Needs,
  type Outlook,
  type PlannedMonth,
} from '@trace/domain/projects/season-plan';
import { currencySign } from '@trace/domain/values/money';
import { sum } from '@trace/domain/values/quantity';
import { sql, type RawBuilder } from 'kysely';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactNode } from 'react';
import { useCalendar } from '~/data/calendar';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useToday } from '~/data/today';
import { remember, useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { useSectionFilter } from '~/features/base/section-filter';
import { usePrices } from '~/features/money/queries';
import { dotted, formatMonth, formatNumber, readEntry } from '~/i18n/format';
import { msg, sayProblem, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { Columns } from '~/ui/charts/columns';
import { Choice, namedOptions, optionsOf } from '~/ui/choice';
import { EarlierSeasons } from '~/ui/earlier';
import { dateCell, exportRows, type Cells } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { FilterChip } from '~/ui/filter-chip';
import { Input } from '~/ui/input';
import { Grid } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { Screen } from '~/ui/screen';
import { Empty } from '~/ui/states';
import { Text } from '~/ui/text';

const MEASURES: Record<keyof Needs, string> = {
  kg: msg('Volume'),
  cash: msg('Cash'),
  bags: msg('Bags'),
  storage_kg: msg('Storage'),
};

type Known = Pick<Outlook, 'expected' | 'lastSeason' | 'thisSeason'>;

async function readOutlook(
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

function PlanCards({ plan, currency }: { plan: PlannedMonth[]; currency: string }): ReactNode {
  const [{ sections }, [measure, setMeasure]] = [useWorkplace(), useState<keyof Needs>('kg')];
  const unit = { kg: 'kg', cash: currencySign(currency), bags: '', storage_kg: 'kg' }[measure];
  const say = (amount: number): string => `${formatNumber(amount, 0)}\u00a0${unit}`.trim();
  const nameOf = (id: string | null): string =>
    sections.find((section) => section.id === id)?.name ?? t('No section');
  const months = [...new Set(plan.map(({ month }) => month))];
  const byMonth = (rows: PlannedMonth[], side: 'planned' | 'actual'): number[] =>
    months.map((month) => sum(rows, (row) => (row.month === month ? row[side][measure] : 0)));
  // A store is emptied and filled again, so it needs the room of its fullest month.
  const whole = (rows: PlannedMonth[], side: 'planned' | 'actual'): number =>
    measure === 'storage_kg' ? Math.max(...byMonth(rows, side)) : sum(byMonth(rows, side), Number);
  const [planned, actual] = [byMonth(plan, 'planned'), byMonth(plan, 'actual')];

  const cellsOf = (row: PlannedMonth): Cells => ({
    [t('Section')]: nameOf(row.section_id),
    [t('Month')]: dateCell(`${row.month}-01`),
    ...Object.fromEntries(
      Object.entries(MEASURES).flatMap(([name, label]) => [
        [dotted(t(label), t('Planned')), row.planned[name as keyof Needs]],
        [dotted(t(label), t('Actual')), row.actual[name as keyof Needs]],
      ]),
    ),
  });

  return (
    <>
      <Card title={t('By month')} tool={exportRows(t('Season plan'), plan, cellsOf)}>
        <Choice<keyof Needs>
          bare
          label={t('Show')}
          options={optionsOf(MEASURES)}
          value={measure}
          onChange={(chosen) => setMeasure(chosen ?? measure)}
        />
        <Facts
          facts={[
            [t('Planned'), say(whole(plan, 'planned'))],
            [t('Actual'), say(whole(plan, 'actual'))],
          ]}
        />
        <Columns
          series={[
            { label: t('Planned'), color: 'border' },
            { label: t('Actual'), color: 'primary' },
          ]}
          groups={months.map((month, index) => ({
            label: formatMonth(month),
            values: [planned[index] ?? 0, actual[index] ?? 0],
          }))}
          format={(amount) =>
            amount >= 1e6 ? `${formatNumber(amount / 1e6, 1)}\u00a0M` : formatNumber(amount, 0)
          }
        />
      </Card>
      <Card title={t('By section')}>
        <Bars
          bars={[...new Set(plan.map(({ section_id }) => section_id))].map((id) => {
            const rows = plan.filter(({ section_id }) => section_id === id);
            const [done, due] = [whole(rows, 'actual'), whole(rows, 'planned')];
            return {
              key: id ?? '',
              label: nameOf(id),
              share: done && done / due,
              figure: t('{{actual}} of {{target}}', { actual: formatNumber(done, 0), target: say(due) }),
            };
          })}
        />
      </Card>
    </>
  );
}

export function SeasonPlanScreen(): ReactNode {
  const [device, { org, liveCommodities, commodity, remembered }, params, today] = [
    useDevice(),
    useWorkplace(),
    useListParams(''),
    useToday(),
  ];
  const [typed, setTyped] = useState({
    bag_kg: remembered.bag_kg ?? '65',
    store_days: remembered.store_days ?? '14',
  });
  const list = usePrices() ?? [];
  const { filter } = useSectionFilter(params);
  const calendar = useCalendar();
  const season = periodWithKey(calendar, params.values.season ?? '') ?? seasonOn(calendar, today);
  const commodity_id = params.values.commodity ?? list[0]?.commodity_id ?? liveCommodities[0]?.id ?? '';
  const currency = priceFor(list, { commodity_id, date: season.ends })?.currency ?? org.currency;
  const known = useLocal(['season outlook', season, commodity_id, currency], (db) =>
    readOutlook(db, calendar, season, commodity_id, currency),
  );

  /** The listed price or, without one, what has been paid on average. */
  function priceIn(month: string): number {
    const listed = priceFor(
      list.filter((price) => price.currency === currency),
      { commodity_id, date: `${month}-15` },
    );
    const past = [...(known?.lastSeason ?? []), ...(known?.thisSeason ?? [])];
    return Number(listed?.price_per_kg ?? (sum(past, ({ cost }) => cost) / sum(past, ({ kg }) => kg) || 0));
  }

  const [bag_kg, store_days] = [
    Number(readEntry(typed.bag_kg, true)),
    Number(readEntry(typed.store_days, true)),
  ];
  const plan =
    known && bag_kg > 0 && store_days > 0
      ? planSeason({ ...known, season, priceIn, bag_kg, store_days })
      : [];
  const shown = plan.filter(
    ({ section_id }) => !params.values.section || section_id === params.values.section,
  );
  const setting = (name: keyof typeof typed, label: string, suffix: string, value: number): ReactNode => (
    <Input
      {...{ label, suffix }}
      inputMode="decimal"
      value={typed[name]}
      error={value > 0 ? undefined : sayProblem({ code: 'field_not_positive', details: {} })}
      onChangeText={(text) => (setTyped({ ...typed, [name]: text }), void remember(device, { [name]: text }))}
    />
  );

  return (
    <Screen
      title={t('Season plan')}
      subtitle={dotted(season.name, commodity(commodity_id)?.name)}
      back="/payments"
    >
      <DashboardFilters choices={{ seasons: periodsOffered(calendar, today) }} params={params}>
        {filter && <FilterChip {...filter} params={params} />}
        <FilterChip
          name="commodity"
          label={t('Commodity')}
          options={namedOptions(liveCommodities)}
          params={params}
        />
      </DashboardFilters>
      <EarlierSeasons needed={seasonBefore(calendar, season).starts} />
      {shown.length > 0 && <PlanCards plan={shown} currency={currency} />}
      {known?.expected.length === 0 && shown.length === 0 && (
        <Empty
          icon={CalendarRange}
          title={t('Nothing to plan from yet')}
          text={t('Enter harvest estimates, or a yield per hectare.')}
          action={{ label: t('Prices and yields'), href: '/payments/prices' }}
        />
      )}
      <Card title={t('What it rests on')}>
        <Text color="muted">
          {t(
            'Each producer’s estimate, spread over the months as last season’s deliveries were, at the listed prices.',
          )}
        </Text>
        <Grid min={160} gap={12}>
          {setting('bag_kg', t('A bag holds'), 'kg', bag_kg)}
          {setting('store_days', t('Goods stay in store for'), t('days'), store_days)}
        </Grid>
      </Card>
    </Screen>
  );
}
