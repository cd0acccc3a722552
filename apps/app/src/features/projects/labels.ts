import { exactly, total } from '@trace/domain/money/account';
import type {
  Activity,
  ActivityState,
  FarmAction,
  Indicator,
  LineSource,
  ProjectState,
  Resource,
  ResourceKind,
  Supply,
  SupplyEntry,
  Tally,
} from '@trace/domain/projects/records';
import { currencySign } from '@trace/domain/values/money';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Play from 'lucide-react-native/icons/play';
import { formatDay, formatMoney, formatNumber } from '~/i18n/format';
import { msg, plural, t } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const PROJECT_LOOKS: Record<ProjectState, StatusLook> = {
  planned: { label: msg('Planned'), tone: 'neutral', icon: CircleDashed },
  active: { label: msg('Active'), tone: 'info', icon: Play },
  closed: { label: msg('Closed'), tone: 'good', icon: CircleCheck },
};

export const ACTIVITY_LOOKS: Record<ActivityState, StatusLook> = {
  todo: { label: msg('To do'), tone: 'neutral', icon: CircleDashed },
  doing: { label: msg('Under way'), tone: 'info', icon: Play },
  done: { label: msg('Done'), tone: 'good', icon: CircleCheck },
};

export const TALLY_LABELS: Record<Tally, string> = {
  producers: msg('Producers who attend'),
  quantity: msg('Inputs handed out'),
  manual: msg('A figure typed in'),
};

export const KIND_LABELS: Record<ResourceKind, string> = {
  budget: msg('Budget'),
  input: msg('Inputs'),
  labor: msg('Staff days'),
};

export const sayDates = ({ start, end }: { start: string; end: string }): string =>
  `${formatDay(start)} – ${formatDay(end)}`;

type Progress = Pick<Activity, 'actual' | 'target' | 'unit' | 'tally' | 'state'>;

export function sayProgress({ actual, target, unit, tally }: Progress): string {
  if (!target && !unit && tally === 'producers')
    return plural(actual, '{{count}} producer', '{{count}} producers');
  const figure = target ? t('{{actual}} of {{target}}', { actual, target }) : formatNumber(actual);
  return `${figure} ${unit ?? (tally === 'producers' ? t('producers') : '')}`.trim();
}

export const progressOf = ({ actual, target, state }: Progress): number =>
  target ? Math.min(actual / target, 1) : Number(state === 'done');

type Measured = Pick<Resource, 'kind' | 'unit'>;

export const sayAmount = (amount: number, { kind, unit }: Measured): string =>
  `${formatNumber(amount)}\u00a0${kind === 'labor' ? t('days') : currencySign(unit)}`.trim();

export const sayMeasure = ({ kind, unit }: Measured): string =>
  kind === 'labor' || !unit ? t(KIND_LABELS[kind]) : `${t(KIND_LABELS[kind])}, ${currencySign(unit)}`;

export const sayVariance = (variance: number): string => (variance > 0 ? '+' : '') + formatNumber(variance);

export const LINE_SOURCE_LABELS: Record<LineSource, string> = {
  typed: msg('Typed in'),
  handouts: msg('Handouts'),
  visits: msg('Visits'),
  payments: msg('Payments to producers'),
  expenses: msg('Expenses'),
};

export const SUPPLY_ENTRY_LABELS: Record<SupplyEntry['kind'], string> = {
  received: msg('Came into stock'),
  lost: msg('Lost or spoilt'),
};

export const FARM_ACTION_LOOKS: Record<FarmAction['state'], StatusLook> = {
  agreed: { label: msg('Agreed'), tone: 'info', icon: CircleDashed },
  done: { label: msg('Done'), tone: 'good', icon: CircleCheck },
  dropped: { label: msg('Dropped'), tone: 'neutral', icon: Ban },
};

/** What premiums have put into a project, in each currency. */
export const sayFunding = (parts: readonly { amount: string; currency: string }[]): string =>
  [...new Set(parts.map(({ currency }) => currency))]
    .map((currency) => {
      const amounts = parts.filter((part) => part.currency === currency).map(({ amount }) => amount);
      return formatMoney(exactly(total(amounts), currency), currency);
    })
    .join(', ');

export const sayStock = ({ in_stock, unit }: Supply): string => `${formatNumber(in_stock)}\u00a0${unit}`;

export const sayLoanTerms = ({ unit_price, currency, repay_percent }: Supply): string =>
  unit_price
    ? t('{{price}} each, repaid with {{percent}}% of each delivery', {
        price: formatMoney(unit_price, currency),
        percent: repay_percent,
      })
    : t('Free of charge');

export const sayReading = (figure: number | null, { unit }: Pick<Indicator, 'unit'>): string =>
  figure === null ? '—' : `${formatNumber(figure, 1)}\u00a0${unit ?? ''}`.trim();

export const MEASURE_LABELS: Record<Indicator['measure'], string> = {
  mean: msg('Average'),
  total: msg('Total'),
  share: msg('Share with one answer'),
};
