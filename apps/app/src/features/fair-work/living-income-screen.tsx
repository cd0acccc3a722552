import {
  BANDS,
  type GapRow,
  type IncomePart,
  type LivingIncomeDashboard,
} from '@trace/domain/fair-work/living-income';
import type { Gender } from '@trace/domain/farms/producers/records';
import { exactly } from '@trace/domain/money/account';
import { currencySign } from '@trace/domain/values/money';
import Banknote from 'lucide-react-native/icons/banknote';
import type { ReactNode } from 'react';
import { withFilters } from '~/data/with-filters';
import { useWorkplace } from '~/data/workplace';
import { DashboardFilters } from '~/features/base/dashboards/filters';
import { useOwnFigures } from '~/features/base/dashboards/last-figures';
import { useSectionFilter } from '~/features/base/section-filter';
import { GENDER_LABELS } from '~/features/farms/producers/labels';
import { countryName, dotted, formatMoney, formatNumber, formatShare } from '~/i18n/format';
import { msg, plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Bars } from '~/ui/charts/bars';
import { exportRows, type Cells } from '~/ui/exported';
import { Facts } from '~/ui/facts';
import { FilterChip } from '~/ui/filter-chip';
import { Item } from '~/ui/item';
import { TwoColumns } from '~/ui/layout';
import { useListParams } from '~/ui/list-params';
import { Screen } from '~/ui/screen';
import { Empty, OfflineFigures, Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';

const PARTS: [part: IncomePart, label: string, isRecorded: boolean, sign: number][] = [
  ['sales', msg('Sales to us'), true, 1],
  ['premiums', msg('Premiums'), true, 1],
  ['inputs', msg('Inputs on credit'), true, -1],
  ['costs', msg('Costs of farming'), false, -1],
  ['other_income', msg('Other income, after its costs'), false, 1],
  ['own_food', msg('Worth of home-grown food'), false, 1],
];

const shareAbove = ({ bands, households }: GapRow): number => (bands.at(-1) ?? 0) / households;

function bandLabel(band: number): string {
  const [from, to] = [BANDS[band - 1], BANDS[band]];
  if (!to) return t('A living income or more');
  return from
    ? `${formatShare(from)} – ${formatShare(to)}`
    : t('Under {{share}}', { share: formatShare(to) });
}

function GapCards({
  data: { rows, currency },
  all,
}: {
  data: LivingIncomeDashboard;
  all: GapRow;
}): ReactNode {
  const { sections } = useWorkplace();
  const money = (amount: number): string => formatMoney(exactly(amount, currency), currency);

  function groupOf({ split, group }: GapRow): string {
    if (split === 'section') return sections.find(({ id }) => id === group)?.name ?? t('No section');
    if (!group) return t('Not recorded');
    return split === 'gender' ? t(GENDER_LABELS[group as Gender]) : group;
  }

  const cellsOf = (row: GapRow): Cells => ({
    [t('Group')]: groupOf(row),
    [t('Households')]: row.households,
    [t('Income declared')]: row.declared,
    [t('Median net income')]: row.median_income,
    [t('Median gap')]: row.median_gap,
    [t('Currency')]: currency,
    ...Object.fromEntries(row.bands.map((count, band) => [bandLabel(band), count])),
  });

  function splitCard(split: GapRow['split'], title: string): ReactNode {
    const some = rows.filter((row) => row.split === split);
    return (
      <Card title={title} tool={exportRows(title, some, cellsOf)}>
        <Bars
          bars={some.map((row) => ({
            key: row.group ?? '',
            label: groupOf(row),
            detail: dotted(
              plural(row.households, '{{count}} household', '{{count}} households'),
              t('{{share}} reach a living income', { share: formatShare(shareAbove(row)) }),
            ),
            share: row.median_gap / row.median_benchmark,
            color: 'warn',
            figure: row.median_gap > 0 ? money(row.median_gap) : t('No gap'),
          }))}
        />
      </Card>
    );
  }

  return (
    <>
      <Card>
        <Facts
          facts={[
            [t('Median net income'), money(all.median_income)],
            [t('Median benchmark'), money(all.median_benchmark)],
            [t('Median gap'), all.median_gap > 0 ? money(all.median_gap) : t('No gap')],
            [t('Reach a living income'), formatShare(shareAbove(all))],
          ]}
        />
      </Card>
      {all.declared < all.households && (
        <Notice tone="neutral">
          {t(
            '{{declared}} of {{households}} households have declared costs and other income. The rest count with what we recorded alone.',
            {
              declared: all.declared,
              households: all.households,
            },
          )}
        </Notice>
      )}
      <TwoColumns>
        <Card title={t('Households, by income against their benchmark')}>
          <Bars
            bars={all.bands.map((count, band) => ({
              key: String(band),
              label: bandLabel(band),
              share: count / all.households,
              figure: formatNumber(count),
              color: band < BANDS.length ? 'warn' : 'primary',
            }))}
          />
        </Card>
        <Card list title={t('The average household')}>
          {PARTS.map(([part, label, isRecorded, sign]) => (
            <Item
              key={part}
              title={t(label)}
              detail={isRecorded ? t('From our records') : t('Declared by the household')}
              trailing={<Text variant="strong">{money(sign * all.parts[part] || 0)}</Text>}
            />
          ))}
        </Card>
        {splitCard('section', t('Median gap, by section'))}
        {splitCard('gender', t('Median gap, by gender'))}
        {splitCard('season', t('Median gap, by season'))}
      </TwoColumns>
    </>
  );
}

export function LivingIncomeScreen(): ReactNode {
  const params = useListParams('');
  const { filter } = useSectionFilter(params);
  const { season, region, section, country } = params.values;
  const figures = useOwnFigures<LivingIncomeDashboard>(
    withFilters('/api/dashboards/living-income', { season, region, section, country }),
  );
  const shown = figures.data?.data;

  return (
    <Screen
      title={t('Living income')}
      subtitle={shown && dotted(shown.season.name, countryName(shown.country))}
      back="/payments"
    >
      <Online query={figures}>
        {({ data, at, isStored }) => {
          const all = data.rows.find(({ split }) => split === 'all');
          const countries = data.countries.map((code) => ({ value: code, label: countryName(code) }));
          return (
            <>
              <DashboardFilters choices={data} params={params}>
                {filter && <FilterChip {...filter} params={params} />}
                {countries.length > 1 && (
                  <FilterChip name="country" label={t('Country')} options={countries} params={params} />
                )}
              </DashboardFilters>
              {isStored && <OfflineFigures at={at} />}
              {data.left_out > 0 && (
                <Notice tone="warn">
                  {t(
                    'Households left out, since they have amounts in another currency than {{currency}}: {{count}}',
                    { currency: currencySign(data.currency), count: data.left_out },
                  )}
                </Notice>
              )}
              {all && <GapCards data={data} all={all} />}
              {!all && data.has_benchmark && <Empty icon={Banknote} title={t('No purchases yet')} />}
              {!data.has_benchmark && (
                <Empty
                  icon={Banknote}
                  title={t('This country has no benchmark yet')}
                  action={{ label: t('Rules by country'), href: '/fair-work/rules' }}
                />
              )}
            </>
          );
        }}
      </Online>
    </Screen>
  );
}
