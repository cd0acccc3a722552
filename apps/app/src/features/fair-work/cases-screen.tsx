import { openCase } from '@trace/domain/fair-work/cases';
import { hasWords } from '@trace/domain/values/text';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { optionsOf } from '~/ui/choice';
import { useListParams } from '~/ui/list-params';
import { ListScreen } from '~/ui/list-screen';
import { Badge } from '~/ui/status';
import { NewCaseDialog } from './case-dialogs';
import { caseItem, caseTitle, NextDeadline } from './case-rows';
import { CASE_KIND_LABELS, CASE_LOOKS, CASE_SEVERITY_LABELS } from './labels';
import { useCases, type CaseRow } from './queries';

export function CasesScreen(): ReactNode {
  const [{ can }, params, today, [isAdding, setAdding]] = [
    useWorkplace(),
    useListParams(''),
    useToday(),
    useState(false),
  ];
  const { q = '', kind, state } = params.values;
  const isInState = (row: CaseRow): boolean =>
    state === 'overdue' ? (row.next?.due ?? today) < today : !state || row.state === state;
  const rows = useCases()?.filter(
    (row) => (!kind || row.kind === kind) && isInState(row) && hasWords(row.search, q),
  );

  return (
    <>
      <ListScreen
        title={t('Cases')}
        count={(total) => plural(total, '{{count}} case', '{{count}} cases')}
        primary={can(openCase) && { label: t('New case'), icon: Plus, onPress: () => setAdding(true) }}
        params={params}
        search={t('Search by name or text')}
        filters={[
          {
            name: 'state',
            label: t('State'),
            options: [{ value: 'overdue', label: t('Overdue') }, ...optionsOf(CASE_LOOKS)],
          },
          { name: 'kind', label: t('Kind'), options: optionsOf(CASE_KIND_LABELS) },
        ]}
        listing={useListed(rows, 100)}
        exported={false}
        columns={[
          { title: t('Case'), width: 260, cell: caseTitle },
          { title: t('State'), width: 130, cell: (row) => <Badge {...CASE_LOOKS[row.state]} /> },
          { title: t('Next deadline'), width: 180, cell: (row) => <NextDeadline row={row} /> },
          { title: t('Severity'), width: 90, cell: (row) => t(CASE_SEVERITY_LABELS[row.severity]) },
          { title: t('Owner'), width: 150, cell: (row) => row.owner },
          { title: t('Identified on'), width: 110, cell: (row) => formatDay(row.opened_on) },
        ]}
        item={caseItem}
        empty={{
          icon: ShieldCheck,
          title: t('No cases'),
          text: can(openCase)
            ? t('What officers report and what workers raise arrives here.')
            : t('Only case workers read cases.'),
        }}
        href={({ id }) => `/cases/${id}`}
      />
      {isAdding && <NewCaseDialog onClose={() => setAdding(false)} />}
    </>
  );
}
