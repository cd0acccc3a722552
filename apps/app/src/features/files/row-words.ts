import { columnOfField } from '@trace/domain/engine/record-type';
import type { ImportKind } from '@trace/domain/imports/kinds';
import { RECORD_OF, type Difference } from '@trace/domain/imports/records';
import type { Tally } from '@trace/formats/imports/run';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { Workplace } from '~/data/workplace';
import { formatNumber } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export const EFFECT_LOOKS: Record<keyof Tally, StatusLook> = {
  refused: { label: msg('Refused'), tone: 'bad', icon: CircleAlert },
  added: { label: msg('New'), tone: 'good', icon: Plus },
  updated: { label: msg('Changed'), tone: 'info', icon: Pencil },
  unchanged: { label: msg('Unchanged'), tone: 'neutral', icon: Check },
};

export const placeOf = ({ line, place }: { line: number; place?: string | null }): string =>
  t('Row {{line}}', { line: place ?? line });

function sayValue(value: unknown, { commodity, facility }: Workplace): string {
  if (typeof value === 'boolean') return value ? t('Yes') : t('No');
  if (typeof value === 'number') return Number.isInteger(value) ? String(value) : formatNumber(value);
  return typeof value === 'string' ? ((commodity(value) ?? facility(value))?.name ?? value) : '—';
}

/** A line for each field that a row changes, with its old and new values. */
export function sayDifferences(
  kind: ImportKind,
  differences: readonly Difference[],
  workplace: Workplace,
): string[] {
  return differences
    .filter(({ was, becomes }) => was !== becomes)
    .map(({ field, was, becomes }) => {
      if (field === 'geometry') return t('The plot gets another position or boundary.');
      if (field === 'producer_id') return t('It goes to another producer.');
      if (field === 'plot_id') return t('It goes to the plot that this row names.');
      const custom = workplace.customFields.find(
        ({ key, applies_to }) => applies_to === kind && `custom.${key}` === field,
      );
      const label = custom?.label ?? t(columnOfField([RECORD_OF[kind]], field)?.label ?? field);
      return `${label}: ${sayValue(was, workplace)} → ${sayValue(becomes, workplace)}`;
    });
}
