import { EVIDENCE_SORTS, type EvidenceName, type EvidenceSort } from '@trace/domain/audits/evidence';
import { useEffect, useState, type ReactNode } from 'react';
import { SUBJECT_LABELS } from '~/features/standards/labels';
import { msg, t } from '~/i18n/t';
import { SearchInput } from '~/ui/input';
import { Grid } from '~/ui/layout';
import type { ListParams } from '~/ui/list-params';
import { Picker } from '~/ui/picker';
import { EVIDENCE_KINDS } from './evidence-kinds';
import { EvidenceList } from './evidence-list';

const SORT_LABELS: Record<EvidenceSort, string> = {
  name: msg('By name'),
  code: msg('By code'),
  '-date': msg('Latest first'),
  date: msg('Earliest first'),
  score: msg('Lowest score first'),
  '-area': msg('Largest first'),
  area: msg('Smallest first'),
  '-quantity': msg('Largest first'),
};

const NAMES = Object.keys(EVIDENCE_SORTS) as EvidenceName[];

/** Each search is a reading that the organization sees, so it waits for a pause in the typing. */
const PAUSE_MS = 350;

/** Any of the audited organization's lists. What is chosen stays in the address. */
export function Records({
  orgId,
  params: { values, set },
}: {
  orgId: string;
  params: ListParams;
}): ReactNode {
  const records = NAMES.find((name) => name === values.records) ?? 'producers';
  const sorts: readonly EvidenceSort[] = EVIDENCE_SORTS[records];
  const sort = sorts.find((offered) => offered === values.sort) ?? sorts[0];
  const [typed, setTyped] = useState(values.q ?? '');
  const [search, setSearch] = useState(values.q);
  useEffect(() => {
    const pause = setTimeout(() => setSearch(typed.trim()), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);
  return (
    <>
      <Grid min={160} gap={12}>
        <Picker
          label={t('Show')}
          options={NAMES.map((value) => ({ value, label: t(SUBJECT_LABELS[value] ?? '') }))}
          value={records}
          onChange={(chosen) => set({ records: chosen, sort: null })}
        />
        <Picker
          label={t('Order')}
          options={sorts.map((value) => ({ value, label: t(SORT_LABELS[value]) }))}
          value={sort}
          onChange={(chosen) => set({ sort: chosen })}
        />
      </Grid>
      <SearchInput
        label={t(EVIDENCE_KINDS[records].search)}
        value={typed}
        maxLength={200}
        onChangeText={(q) => (setTyped(q), set({ q }))}
      />
      <EvidenceList key={records} {...{ orgId, records, search, sort }} />
    </>
  );
}
