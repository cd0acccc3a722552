import type { Certificate } from '@trace/domain/certification/records';
import type { Lot, Purchase } from '@trace/domain/lots/records';
import type { Plot } from '@trace/domain/plots/records';
import type { Producer } from '@trace/domain/producers/records';
import { toGrams } from '@trace/domain/quantity';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { dotted, formatDay, formatHectares, formatQuantity, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card, Item, NoItems, type ItemProps } from '~/ui/card';
import { Online } from '~/ui/states';
import { SUBJECT_LABELS } from '../labels';
import { useEvidenceExport } from './audit-cells';
import { HistoryDialog } from './history-dialog';

const certified = (share: number): string => t('{{share}} certified', { share: formatShare(share) });

/** How each kind of record reads in a list. One with no page of its own opens its history. */
const ITEMS = {
  producers: (row: Producer) => ({
    title: row.name,
    detail: dotted(row.code, row.village),
    href: `/audits/${row.org_id}/${row.id}`,
  }),
  lots: (row: Lot & { qty: number }) => ({
    title: row.code,
    detail: dotted(
      formatDay(row.made_at),
      formatQuantity(toGrams(row.qty), row.unit),
      certified(row.certified_share),
    ),
  }),
  purchases: (row: Purchase & { net_kg: number }) => ({
    title: formatQuantity(toGrams(row.net_kg)),
    detail: dotted(formatDay(row.date), certified(row.certified_share)),
  }),
  plots: (row: Plot) => ({ title: row.ref ?? t('Plot'), detail: formatHectares(row.area_ha) }),
  certificates: (row: Certificate) => ({
    title: row.number,
    detail: dotted(row.body, t('Until {{day}}', { day: formatDay(row.valid_until) })),
  }),
} satisfies Record<string, (row: never) => ItemProps>;

export type Listable = keyof typeof ITEMS;
export const LISTABLE = Object.keys(ITEMS) as Listable[];

/** A page at a time, since a large group has a million purchases. */
export function EvidenceList({
  orgId,
  records,
  filters,
}: {
  orgId: string;
  records: Listable;
  filters?: Record<string, string>;
}): ReactNode {
  const [[after, setAfter], [openId, setOpenId]] = [useState(''), useState<string>()];
  const exportAll = useEvidenceExport(orgId, records, filters);
  const search = new URLSearchParams({ ...filters, org_id: orgId, limit: '25', after }).toString();
  return (
    <>
      <Online
        query={useOnline<{ items: { id: string }[]; next: string | null }>(`/api/${records}?${search}`)}
      >
        {({ items, next }) => (
          <Card
            list
            title={t(SUBJECT_LABELS[records] ?? '')}
            tool={items.length > 0 && exportAll}
            action={Boolean(after) && { label: t('First page'), onPress: () => setAfter('') }}
          >
            {items.map((row) => {
              const item: ItemProps = ITEMS[records](row as never);
              return (
                <Item key={row.id} {...item} onPress={item.href ? undefined : () => setOpenId(row.id)} />
              );
            })}
            {items.length === 0 && <NoItems>{t('None found.')}</NoItems>}
            {next && <Button kind="quiet" label={t('Next page')} onPress={() => setAfter(next)} />}
          </Card>
        )}
      </Online>
      {openId && (
        <HistoryDialog orgId={orgId} records={records} id={openId} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
