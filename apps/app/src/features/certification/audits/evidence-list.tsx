import type { Producer } from '@trace/domain/producers/records';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useOnline } from '~/data/queries';
import { exportRows } from '~/features/files/exported';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card, Item, NoItems } from '~/ui/card';
import { Input } from '~/ui/input';
import { Grid } from '~/ui/layout';
import { Picker } from '~/ui/picker';
import { Online } from '~/ui/states';
import { withFilters } from '../dashboards/filters';
import { SUBJECT_LABELS } from '../labels';
import { readEvidence } from './evidence';
import { EVIDENCE_KINDS, type EvidenceKind, type Listable } from './evidence-kinds';
import { HistoryDialog } from './history-dialog';

interface AnyRow {
  id: string;
  producer_id?: string | null;
  date?: string;
  created_at: string;
}

/** The server pages by id, which is no order to a reader. */
const latestFirst = (a: AnyRow, b: AnyRow): number =>
  (b.date ?? b.created_at).localeCompare(a.date ?? a.created_at);

const subjectOf = (records: string): string => t(SUBJECT_LABELS[records] ?? '');

function useProducersOf(orgId: string, rows: readonly AnyRow[] = []): Producer[] {
  const ids = [...new Set(rows.flatMap(({ producer_id }) => producer_id ?? []))].join();
  const path = withFilters('/api/producers', { org_id: orgId, ids });
  return useOnline<{ items: Producer[] }>(path, { enabled: ids !== '' }).data?.items ?? [];
}

interface Props {
  orgId: string;
  records: Listable;
  filters?: Record<string, string>;
}

/** A page at a time, since a large group has a million purchases. */
export function EvidenceList({ orgId, records, filters }: Props): ReactNode {
  const [{ api }, [after, setAfter], [openId, setOpenId]] = [useDevice(), useState(''), useState<string>()];
  const kind = EVIDENCE_KINDS[records] as EvidenceKind<AnyRow>;
  const page = useOnline<{ items: AnyRow[]; next: string | null }>(
    withFilters(`/api/${records}`, { ...filters, org_id: orgId, limit: '25', after }),
  );
  const producers = useProducersOf(orgId, filters?.producer_id ? [] : page.data?.items);
  const exportAll = exportRows(
    subjectOf(records),
    () => readEvidence<AnyRow>(api, orgId, records, filters),
    (row) => ({ ...kind.cells(row), ...('producer_id' in row && { [t('Producer id')]: row.producer_id }) }),
  );
  return (
    <>
      <Online query={page}>
        {({ items, next }) => (
          <Card
            list
            title={subjectOf(records)}
            tool={items.length > 0 && exportAll}
            action={Boolean(after) && { label: t('First page'), onPress: () => setAfter('') }}
          >
            {[...items].sort(latestFirst).map((row) => {
              const [item, whose] = [kind.item(row), producers.find(({ id }) => id === row.producer_id)];
              return (
                <Item
                  key={row.id}
                  {...item}
                  detail={dotted(whose?.name, whose?.code, item.detail)}
                  onPress={item.href ? undefined : () => setOpenId(row.id)}
                />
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

export function Records({ orgId }: { orgId: string }): ReactNode {
  const [[records, setRecords], [code, setCode]] = [useState<Listable>('producers'), useState('')];
  return (
    <>
      <Grid min={240}>
        <Picker
          label={t('Show')}
          options={Object.keys(EVIDENCE_KINDS).map((value) => ({ value, label: subjectOf(value) }))}
          value={records}
          onChange={(value) => (setRecords((value ?? records) as Listable), setCode(''))}
        />
        {(records === 'producers' || records === 'lots') && (
          <Input
            key={records}
            label={t('Find by code')}
            hint={t('Type the whole code, then press Enter.')}
            autoCapitalize="characters"
            onSubmitEditing={(event) => setCode(event.nativeEvent.text.trim())}
          />
        )}
      </Grid>
      <EvidenceList
        key={`${records} ${code}`}
        orgId={orgId}
        records={records}
        filters={code ? { code } : {}}
      />
    </>
  );
}
