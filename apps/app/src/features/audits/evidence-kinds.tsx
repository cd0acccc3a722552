import type { EvidenceName } from '@trace/domain/audits/evidence';
import type { Exception } from '@trace/domain/base/exceptions/records';
import type { Facility } from '@trace/domain/base/organizations/records';
import type { Plot } from '@trace/domain/farms/plots/records';
import type { Producer } from '@trace/domain/farms/producers/records';
import type { CorrectiveAction, Inspection } from '@trace/domain/inspections/records';
import type { Lot, Purchase } from '@trace/domain/ledger/records';
import { weightOf } from '@trace/domain/ledger/weight';
import type { Certificate } from '@trace/domain/standards/records';
import type { Standing } from '@trace/domain/standings/records';
import { toGrams } from '@trace/domain/values/quantity';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { EXCEPTION_WORDS } from '~/features/claims/exceptions/kinds';
import { PlotShape } from '~/features/farms/plots/plot-shape';
import { sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { certificateCells, inspectionCells, standingCells } from '~/features/standards/cells';
import { ACTION_LOOKS, EXCEPTION_LOOKS, formatScore, INSPECTION_LOOKS } from '~/features/standards/labels';
import { dotted, formatDay, formatHectares, formatQuantity, formatShare } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { dateCell, inPercent, percentCell, quantityCells, type Cells } from '~/ui/exported';
import type { ItemProps } from '~/ui/item';
import { Badge } from '~/ui/status';
import { auditedHref } from './evidence';

/** A lot as the API gives it, in kilograms. */
type ListedLot = Lot & { qty: number; remaining: number; last_qty: number | null };

const weightOfListed = ({ qty, remaining, last_qty }: ListedLot): number =>
  toGrams(weightOf({ qty_g: qty, remaining_g: remaining, last_g: last_qty }));

export interface EvidenceKind<Row> {
  /** What its search finds by. */
  search: string;
  /** A row with no page of its own opens its history. */
  item: (row: Row) => ItemProps;
  cells: (row: Row) => Cells;
}

const kind = <Row,>(described: EvidenceKind<Row>): EvidenceKind<never> => described;

const certified = (share: number): string => t('{{share}} certified', { share: formatShare(share) });

/** How an auditor reads each kind of record. Exports have ids, by which one list joins another. */
export const EVIDENCE_KINDS: Record<EvidenceName, EvidenceKind<never>> = {
  producers: kind<Producer>({
    search: msg('Name or code'),
    item: (row) => ({
      title: sayProducer(row.name),
      detail: dotted(row.code, row.village),
      trailing: <Badge {...STATUS_LOOKS[row.status]} />,
      href: `/audits/${row.org_id}/${row.id}`,
    }),
    cells: (row) => ({
      [t('Producer id')]: row.id,
      [t('Code')]: row.code,
      [t('Name')]: row.name,
      [t('Village')]: row.village,
      [t('Region')]: row.region,
      [t('Status')]: t(STATUS_LOOKS[row.status].label),
    }),
  }),
  facilities: kind<Facility>({
    search: msg('Name'),
    item: (row) => ({
      title: row.name,
      detail: t(FACILITY_KIND_LOOKS[row.kind].label),
      href: auditedHref(row.org_id, { facility_id: row.id }),
    }),
    cells: (row) => ({ [t('Name')]: row.name, [t('Kind')]: t(FACILITY_KIND_LOOKS[row.kind].label) }),
  }),
  inspections: kind<Inspection>({
    search: msg('Producer’s name or code'),
    item: (row) => ({
      title: formatDay(row.date),
      detail: dotted(formatScore(row.score), row.critical_failures > 0 && t('Critical failure')),
      trailing: <Badge {...INSPECTION_LOOKS[row.state]} />,
      href: `${auditedHref(row.org_id, row)}?inspection=${row.id}`,
    }),
    cells: inspectionCells,
  }),
  corrective_actions: kind<CorrectiveAction>({
    search: msg('Producer or action'),
    item: (row) => ({
      title: row.text,
      detail: t('Due {{day}}', { day: formatDay(row.due) }),
      trailing: <Badge {...ACTION_LOOKS[row.state]} />,
      href: `${auditedHref(row.org_id, row)}?inspection=${row.inspection_id}`,
    }),
    cells: (row) => ({
      [t('Action')]: row.text,
      [t('Due')]: dateCell(row.due),
      [t('State')]: t(ACTION_LOOKS[row.state].label),
      [t('Evidence')]: row.evidence,
    }),
  }),
  standings: kind<Standing>({
    search: msg('Producer’s name or code'),
    item: (row) => ({
      title: formatDay(row.decided_on),
      detail: dotted(row.reason, row.withheld && t('A major finding blocks certification')),
      trailing: <Badge {...STATUS_LOOKS[row.status]} />,
    }),
    cells: standingCells,
  }),
  plots: kind<Plot>({
    search: msg('Producer or plot id'),
    item: (row) => ({
      title: row.ref ?? t('Plot'),
      detail: formatHectares(row.area_ha),
      leading: <PlotShape geometry={row.geometry} />,
    }),
    cells: (row) => ({ [t('Plot id')]: row.ref, [t('Area (ha)')]: row.area_ha }),
  }),
  purchases: kind<Purchase & { net_kg: number }>({
    search: msg('Producer’s name or code'),
    item: (row) => ({
      title: formatQuantity(toGrams(row.net_kg)),
      detail: dotted(formatDay(row.date), certified(row.certified_share)),
    }),
    cells: (row) => ({
      [t('Date')]: dateCell(row.date),
      [t('Net kg')]: row.net_kg,
      [inPercent(t('Certified'))]: percentCell(row.certified_share),
      [t('Lot id')]: row.lot_id,
    }),
  }),
  lots: kind<ListedLot>({
    search: msg('Lot code or producer'),
    item: (row) => ({
      title: row.code,
      detail: dotted(
        formatDay(row.made_at),
        formatQuantity(weightOfListed(row), row.unit),
        certified(row.certified_share),
      ),
    }),
    cells: (row) => ({
      [t('Lot id')]: row.id,
      [t('Code')]: row.code,
      [t('Date')]: dateCell(row.made_at),
      ...quantityCells(weightOfListed(row), row.unit),
      [inPercent(t('Certified'))]: percentCell(row.certified_share),
    }),
  }),
  exceptions: kind<Exception>({
    search: msg('Producer or resolution'),
    item: (row) => ({
      title: t(EXCEPTION_WORDS[row.kind].title),
      detail: dotted(formatDay(row.created_at), row.resolution),
      trailing: <Badge {...EXCEPTION_LOOKS[row.state]} />,
    }),
    cells: (row) => ({
      [t('What happened')]: t(EXCEPTION_WORDS[row.kind].title),
      [t('Opened')]: dateCell(row.created_at),
      [t('State')]: t(EXCEPTION_LOOKS[row.state].label),
      [t('Resolution')]: row.resolution,
      [t('Lot id')]: row.lot_id,
    }),
  }),
  certificates: kind<Certificate>({
    search: msg('Number or certification body'),
    item: (row) => ({
      title: row.number,
      detail: dotted(row.body, t('Until {{day}}', { day: formatDay(row.valid_until) })),
    }),
    cells: certificateCells,
  }),
};
