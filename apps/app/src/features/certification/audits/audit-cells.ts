import type { Certificate, Finding } from '@trace/domain/certification/records';
import type { Lot, Purchase } from '@trace/domain/lots/records';
import type { Plot } from '@trace/domain/plots/records';
import type { Producer } from '@trace/domain/producers/records';
import { toGrams } from '@trace/domain/quantity';
import { useDevice } from '~/data/device';
import type { ExportAction } from '~/features/files/export-dialog';
import {
  dateCell,
  exportRows,
  inPercent,
  percentCell,
  quantityCells,
  type Cells,
} from '~/features/files/exported';
import { STATUS_LOOKS } from '~/features/producers/labels';
import { t } from '~/i18n/t';
import { FINDING_LOOKS, SEVERITY_LOOKS, SUBJECT_LABELS } from '../labels';
import { readEvidence } from './evidence';

export const findingCells = (
  finding: Pick<Finding, 'date' | 'severity' | 'state' | 'text' | 'response'>,
): Cells => ({
  [t('Date')]: dateCell(finding.date),
  [t('Severity')]: t(SEVERITY_LOOKS[finding.severity].label),
  [t('State')]: t(FINDING_LOOKS[finding.state].label),
  [t('Finding')]: finding.text,
  [t('Response')]: finding.response,
});

export const certificateCells = (certificate: Certificate): Cells => ({
  [t('Certificate number')]: certificate.number,
  [t('Certification body')]: certificate.body,
  [t('Valid from')]: dateCell(certificate.valid_from),
  [t('Valid until')]: dateCell(certificate.valid_until),
});

/** With their ids, by which an auditor joins one list to another. */
const EVIDENCE_CELLS = {
  producers: (row: Producer) => ({
    [t('Producer id')]: row.id,
    [t('Code')]: row.code,
    [t('Name')]: row.name,
    [t('Village')]: row.village,
    [t('Region')]: row.region,
    [t('Status')]: t(STATUS_LOOKS[row.status].label),
  }),
  lots: (row: Lot & { qty: number }) => ({
    [t('Lot id')]: row.id,
    [t('Code')]: row.code,
    [t('Date')]: dateCell(row.made_at),
    ...quantityCells(toGrams(row.qty), row.unit),
    [inPercent(t('Certified'))]: percentCell(row.certified_share),
  }),
  purchases: (row: Purchase & { net_kg: number }) => ({
    [t('Date')]: dateCell(row.date),
    [t('Net kg')]: row.net_kg,
    [inPercent(t('Certified'))]: percentCell(row.certified_share),
    [t('Producer id')]: row.producer_id,
    [t('Lot id')]: row.lot_id,
  }),
  plots: (row: Plot) => ({
    [t('Plot id')]: row.ref,
    [t('Area (ha)')]: row.area_ha,
    [t('Producer id')]: row.producer_id,
  }),
  certificates: certificateCells,
} satisfies Record<string, (row: never) => Cells>;

export function useEvidenceExport(
  orgId: string,
  records: keyof typeof EVIDENCE_CELLS,
  filters?: Record<string, string>,
): ExportAction {
  const { api } = useDevice();
  return exportRows<never>(
    t(SUBJECT_LABELS[records] ?? ''),
    () => readEvidence(api, orgId, records, filters),
    EVIDENCE_CELLS[records],
  );
}
