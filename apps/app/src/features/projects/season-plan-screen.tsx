import { periodsOffered, periodWithKey, seasonBefore, seasonOn } from '@trace/domain/base/seasons/periods';
import { priceFor } from '@trace/domain/money/prices';
import { planSeason, type Needs, type PlannedMonth } from '@trace/domain/projects/season-plan';
import { currencySign } from '@trace/domain/values/money';
import { sum } from '@trace/domain/values/quantity';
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
import { readOutlook } from './season-outlook';

const MEASURES: Record<keyof Needs, string> = {
  kg: msg('Volume'),
  cash: msg('Cash'),
  bags: msg('Bags'),
  storage_kg: msg('Storage'),
};

function PlanCards({ plan, currency }: { plan: PlannedMonth[]; currency: string }): ReactNode {
  const { sections } = useWorkplace();
  const [measure, setMeasure] = useState<keyof Needs>('kg');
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
  const planned = byMonth(plan, 'planned');
  const actual = byMonth(plan, 'actual');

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
            const done = whole(rows, 'actual');
            const due = whole(rows, 'planned');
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
  const device = useDevice();
  const { org, liveCommodities, commodity, remembered } = useWorkplace();
  const params = useListParams('');
  const today = useToday();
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

  const bag_kg = Number(readEntry(typed.bag_kg, true));
  const store_days = Number(readEntry(typed.store_days, true));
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
