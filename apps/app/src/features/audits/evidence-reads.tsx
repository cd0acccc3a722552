import type { EvidenceRead } from '@trace/domain/audits/reports';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useOnline } from '~/data/queries';
import { SUBJECT_LABELS } from '~/features/standards/labels';
import { dotted, formatMoment } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { momentCell } from '~/ui/exported';
import { RowsCard } from '~/ui/rows-card';
import { Online } from '~/ui/states';
import { useProducersRead } from './queries';

export function EvidenceReads(): ReactNode {
  const reads = useOnline<{ items: EvidenceRead[] }>('/api/evidence-reads?limit=1000');
  const listing = useListed(reads.data?.items);
  const ids = [...new Set(reads.data?.items.flatMap(({ record_id }) => record_id ?? []))];
  const names = useProducersRead(ids);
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
