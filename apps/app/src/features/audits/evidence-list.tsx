import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import {
  EVIDENCE_SORTS,
  type EvidenceName,
  type EvidenceSort,
  type Whose,
} from '@trace/domain/audits/evidence';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { withFilters } from '~/data/with-filters';
import { sayProducer } from '~/features/farms/producers/labels';
import { SUBJECT_LABELS } from '~/features/standards/labels';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { exportRows } from '~/ui/exported';
import { Item, NoItems } from '~/ui/item';
import { Online } from '~/ui/states';
import { readPages, type Page } from './evidence';
import { EVIDENCE_KINDS, type EvidenceKind } from './evidence-kinds';
import { HistoryDialog } from './history-dialog';

type AnyRow = Whose & { id: string; producer_id?: string | null };

interface Props {
  orgId: string;
  records: EvidenceName;
  producerId?: string;
  siteId?: string;
  search?: string;
  sort?: EvidenceSort;
}

/** The server searches and sorts, and gives a page at a time, since a large group has a million purchases. */
export function EvidenceList({ orgId, records, producerId, siteId, search, sort }: Props): ReactNode {
  const { api } = useDevice();
  const [openId, setOpenId] = useState<string>();
  const kind = EVIDENCE_KINDS[records] as EvidenceKind<AnyRow>;
  const title = t(SUBJECT_LABELS[records] ?? '');
  const path = withFilters(`/api/audits/${orgId}/evidence/${records}`, {
    sort: sort ?? EVIDENCE_SORTS[records][0],
    producer_id: producerId,
    facility_id: siteId,
    q: search,
  });
  const query = useInfiniteQuery({
    queryKey: ['online', 'pages', path],
    queryFn: ({ pageParam }) => api.get<Page<AnyRow>>(`${path}&limit=25&after=${pageParam}`),
    initialPageParam: '',
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const exportAll = exportRows(
    title,
    () => readPages<AnyRow>(api, path),
    (row) => ({
      ...kind.cells(row),
      ...('producer_id' in row && {
        [t('Producer')]: row.site_name ?? sayProducer(row.producer_name),
        [t('Producer code')]: row.producer_code,
        [t('Producer id')]: row.producer_id,
      }),
    }),
  );
  return (
    <>
      <Online query={query}>
        {(rows) => (
          <Card list title={title} tool={rows.length > 0 && exportAll}>
            {rows.map((row) => {
              const item = kind.item(row);
              return (
                <Item
                  key={row.id}
                  {...item}
                  detail={
                    (producerId ?? siteId)
                      ? item.detail
                      : dotted(row.site_name, sayProducer(row.producer_name), row.producer_code, item.detail)
                  }
                  onPress={item.href ? undefined : () => setOpenId(row.id)}
                />
              );
            })}
            {rows.length === 0 && <NoItems>{search ? t('Nothing matches') : t('None found.')}</NoItems>}
            {query.hasNextPage && (
              <Button
                kind="quiet"
                label={t('Show more')}
                busy={query.isFetching}
                onPress={() => query.fetchNextPage()}
              />
            )}
          </Card>
        )}
      </Online>
      {openId && (
        <HistoryDialog orgId={orgId} records={records} id={openId} onClose={() => setOpenId(undefined)} />
      )}
    </>
  );
}
