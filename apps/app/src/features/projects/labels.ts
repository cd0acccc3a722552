import type {
  Activity,
  ActivityState,
  ProjectState,
  Resource,
  ResourceKind,
  Tally,
} from '@trace/domain/projects/records';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Play from 'lucide-react-native/icons/play';
import { formatDay, formatNumber } from '~/i18n/format';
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

export function sayProgress({ actual, target, unit, tally }: Activity): string {
  if (!target && !unit && tally === 'producers')
    return plural(actual, '{{count}} producer', '{{count}} producers');
  const figure = target ? t('{{actual}} of {{target}}', { actual, target }) : formatNumber(actual);
  return `${figure} ${unit ?? (tally === 'producers' ? t('producers') : '')}`.trim();
}

export const progressOf = ({ actual, target, state }: Activity): number =>
  target ? Math.min(actual / target, 1) : Number(state === 'done');

type Measured = Pick<Resource, 'kind' | 'unit'>;

export const sayAmount = (amount: number, { kind, unit }: Measured): string =>
  `${formatNumber(amount)}\u00a0${kind === 'labor' ? t('days') : unit}`.trim();

export const sayMeasure = ({ kind, unit }: Measured): string =>
  kind === 'labor' || !unit ? t(KIND_LABELS[kind]) : `${t(KIND_LABELS[kind])}, ${unit}`;

export const sayVariance = (variance: number): string => (variance > 0 ? '+' : '') + formatNumber(variance);
