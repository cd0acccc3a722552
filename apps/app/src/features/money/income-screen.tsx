import type { Gender } from '@trace/domain/farms/producers/records';
import { exactly } from '@trace/domain/money/account';
import type { IncomeDashboard, IncomeRow } from '@trace/domain/money/income';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { useOwnFigures } from '~/features/base/dashboards/last-figures';
import { useSectionFilter } from '~/features/base/section-filter';
import { GENDER_LABELS } from '~/features/farms/producers/labels';
import { dotted, formatMoney, formatNumber, formatShare } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { namedOptions } from '~/ui/choice';
import { exportRows, type Cells } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { FilterChip } from '~/ui/filter-chip';
import { Column, Grid } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { Screen } from '~/ui/screen';
import { Empty, OfflineFigures, Online } from '~/ui/states';
import { useProjectNames } from './queries';

const money = (amount: number, { currency }: IncomeRow): string =>
  formatMoney(exactly(amount, currency), currency);

function groupOf({ split, group }: IncomeRow): string {
  if (split === 'project') return group === 'in' ? t('Participants') : t('The rest');
  if (!group) return t('Not recorded');
  return split === 'gender' ? t(GENDER_LABELS[group as Gender]) : group;
}

const incomeCells = (row: IncomeRow): Cells => ({
  [t('Group')]: groupOf(row),
  [t('Households')]: row.households,
  [t('Income per household')]: row.income_per_household,
  [t('Price per kg')]: row.price_per_kg,
  [t('Currency')]: row.currency,
  [t('Yield per hectare')]: row.kg_per_ha,
  [t('Days to payment')]: row.days_to_payment,
});

function Split({ title, rows }: { title: string; rows: IncomeRow[] }): ReactNode {
  const most = Math.max(...rows.map((row) => row.income_per_household));
  const detailOf = (row: IncomeRow): string =>
    dotted(
      plural(row.households, '{{count}} household', '{{count}} households'),
      t('{{price}} per kg', { price: money(row.price_per_kg, row) }),
      row.kg_per_ha !== null && t('{{kg}} kg per hectare', { kg: Math.round(row.kg_per_ha) }),
      row.days_to_payment !== null &&
        (row.days_to_payment < 0.05
          ? t('paid the same day')
          : t('paid after {{days}} days', { days: formatNumber(row.days_to_payment, 1) })),
    );
  return (
    <Card title={title} tool={exportRows(title, rows, incomeCells)}>
      <Bars
        bars={rows.map((row) => ({
          key: row.group ?? '',
          label: groupOf(row),
          detail: detailOf(row),
          share: row.income_per_household / most,
          figure: money(row.income_per_household, row),
        }))}
      />
    </Card>
  );
}

function InCurrency({ all, rows }: { all: IncomeRow; rows: IncomeRow[] }): ReactNode {
  const of = (split: IncomeRow['split']): IncomeRow[] =>
    rows.filter((row) => row.split === split && row.currency === all.currency);
  const { price_per_kg: paid, reference_per_kg: reference } = all;
  const top = Math.max(paid, reference ?? 0);
  return (
    <>
      <Card>
        <Facts
          facts={[
            [t('Households'), formatNumber(all.households)],
            [t('Income per household'), money(all.income_per_household, all)],
            [t('Yield per hectare'), all.kg_per_ha !== null && `${formatNumber(all.kg_per_ha, 0)} kg`],
            [t('Days to payment'), all.days_to_payment !== null && formatNumber(all.days_to_payment, 1)],
          ]}
        />
      </Card>
      <Card title={t('Price per kg')}>
        <Bars
          bars={[
            {
              key: 'paid',
              label: t('Price paid'),
              detail: reference
                ? t('{{share}} of the reference', { share: formatShare(paid / reference) })
                : undefined,
              share: paid / top,
              figure: money(paid, all),
            },
            ...(reference
              ? [
                  {
                    key: 'reference',
                    label: t('Reference price'),
                    share: reference / top,
                    figure: money(reference, all),
                    color: 'muted' as const,
                  },
                ]
              : []),
          ]}
        />
      </Card>
      {of('project').length > 0 && (
        <Split title={t('Income per household, in and outside the project')} rows={of('project')} />
      )}
      <Grid min={340}>
        <Column>
          <Split title={t('Income per household, by region')} rows={of('region')} />
        </Column>
        <Column>
          <Split title={t('Income per household, by gender')} rows={of('gender')} />
        </Column>
      </Grid>
    </>
  );
}

export function IncomeScreen(): ReactNode {
  const { commodity: commodityOf, liveCommodities } = useWorkplace();
  const params = useListParams('');
  const { filter } = useSectionFilter(params);
  const { season, region, section, commodity, project } = params.values;
  const figures = useOwnFigures<IncomeDashboard>(
    withFilters('/api/dashboards/income', { season, region, section, commodity, project }),
  );
  const projects = useProjectNames() ?? [];
  return (
    <Screen
      title={t('Income')}
      subtitle={commodityOf(figures.data?.data.commodity_id)?.name}
      back="/payments"
    >
      <Online query={figures}>
        {({ data, at, isStored }) => (
          <>
            <DashboardFilters choices={data} params={params}>
              {filter && <FilterChip {...filter} params={params} />}
              <FilterChip
                name="commodity"
                label={t('Commodity')}
                options={namedOptions(liveCommodities)}
                params={params}
              />
              {projects.length > 0 && (
                <FilterChip
                  name="project"
                  label={t('Project')}
                  options={namedOptions(projects)}
                  params={params}
                />
              )}
            </DashboardFilters>
            {isStored && <OfflineFigures at={at} />}
            {data.rows
              .filter(({ split }) => split === 'all')
              .map((all) => (
                <InCurrency key={all.currency} all={all} rows={data.rows} />
              ))}
            {data.rows.length === 0 && <Empty icon={Banknote} title={t('No purchases yet')} />}
          </>
        )}
      </Online>
    </Screen>
  );
}
