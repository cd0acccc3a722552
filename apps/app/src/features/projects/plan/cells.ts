import type { Resource } from '@trace/domain/projects/records';
import { compareKeys, compareNames } from '@trace/domain/values/order';
import { t } from '~/i18n/t';
import { dateCell, type Cells } from '~/ui/exported';
import { KIND_LABELS } from '../labels';

export const byLineAndMonth = (a: Resource, b: Resource): number =>
  compareKeys(a.kind, b.kind) || compareNames(a.name, b.name) || compareKeys(a.month, b.month);

export const planCells = (row: Resource): Cells => ({
  [t('Kind')]: t(KIND_LABELS[row.kind]),
  [t('Name')]: row.name,
  [t('Month')]: dateCell(`${row.month}-01`),
  [t('Planned')]: row.planned,
  [t('Actual')]: row.actual,
  [t('Unit')]: row.kind === 'labor' ? t('days') : row.unit,
});
