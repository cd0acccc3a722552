import type { Inspection } from '@trace/domain/inspections/records';
import type { Certificate } from '@trace/domain/standards/records';
import type { Standing } from '@trace/domain/standings/records';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { t } from '~/i18n/t';
import { dateCell, inPercent, type Cells } from '~/ui/exported';
import { INSPECTION_LOOKS } from './labels';

export const certificateCells = (certificate: Certificate): Cells => ({
  [t('Certificate number')]: certificate.number,
  [t('Certification body')]: certificate.body,
  [t('Valid from')]: dateCell(certificate.valid_from),
  [t('Valid until')]: dateCell(certificate.valid_until),
});

export const inspectionCells = (
  inspection: Pick<Inspection, 'date' | 'score' | 'state' | 'critical_failures'>,
): Cells => ({
  [t('Date')]: dateCell(inspection.date),
  [inPercent(t('Score'))]: inspection.score,
  [t('State')]: t(INSPECTION_LOOKS[inspection.state].label),
  [t('Critical failure')]: inspection.critical_failures > 0,
});

export const standingCells = (standing: Pick<Standing, 'decided_on' | 'status' | 'reason'>): Cells => ({
  [t('Date')]: dateCell(standing.decided_on),
  [t('Status')]: t(STATUS_LOOKS[standing.status].label),
  [t('Reason')]: standing.reason,
});
