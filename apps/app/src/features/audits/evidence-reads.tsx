import { listOf } from '@trace/device/storage/replica';
import type { EvidenceRead } from '@trace/domain/audits/reports';
import { sql } from 'kysely';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal, useOnline } from '~/data/queries';
import { SUBJECT_LABELS } from '~/features/standards/labels';
import { dotted, formatMoment } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { momentCell } from '~/ui/exported';
import { RowsCard } from '~/ui/rows-card';
import { Online } from '~/ui/states';

export function EvidenceReads(): ReactNode {
  const reads = useOnline<{ items: EvidenceRead[] }>('/api/evidence-reads?limit=1000');
  const listing = useListed(reads.data?.items);
  const ids = [...new Set(reads.data?.items.flatMap(({ record_id }) => record_id ?? []))];
  const names = useLocal(['read producers', ids], (db) =>
    db
      .selectFrom('producers')
      .select(['id', 'name'])
      .where(sql<boolean>`id in ${listOf(ids)}`)
      .execute(),
  );
  const sayWhat = ({ subject, record_id }: EvidenceRead): string =>
    dotted(t(SUBJECT_LABELS[subject] ?? msg('Evidence')), names?.find(({ id }) => id === record_id)?.name);
  return (
    <Online query={reads}>
      {() => (
        <RowsCard
          title={t('Who read what')}
          listing={listing}
          exported={(read) => ({
            [t('Date')]: momentCell(read.at),
            [t('Organization')]: read.body,
            [t('Name')]: read.reader,
            [t('Evidence')]: sayWhat(read),
          })}
          item={(read) => ({
            title: sayWhat(read),
            detail: dotted(read.reader, read.body, formatMoment(read.at)),
          })}
          empty={t('No evidence has been read yet.')}
        />
      )}
    </Online>
  );
}
