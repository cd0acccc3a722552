import type { CustomHost, CustomKind } from '@trace/domain/base/custom-fields/records';
import { msg } from '~/i18n/t';

export const HOST_LABELS: Record<CustomHost, string> = {
  producers: msg('Producers'),
  plots: msg('Plots'),
  purchases: msg('Purchases'),
  lots: msg('Lots'),
};

export const KIND_LABELS: Record<CustomKind, string> = {
  text: msg('Text'),
  number: msg('Number'),
  date: msg('Date'),
  choice: msg('Choice'),
  yes_no: msg('Yes or no'),
};
