import { openCase } from '@trace/domain/fair-work/cases';
import { hasWords } from '@trace/domain/values/text';
import { sql } from 'kysely';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { facetOf } from '~/lists/list-definition';
import { ListScreen } from '~/lists/list-screen';
import { useRowsAtHand } from '~/lists/use-rows-at-hand';
import { optionsOf } from '~/ui/choice';
import { useListParams } from '~/ui/list-params';
import { Badge } from '~/ui/status';
import { NewCaseDialog } from './case-dialogs';
import { caseItem, caseTitle, NextDeadline } from './case-rows';
import { CASE_KIND_LABELS, CASE_LOOKS, CASE_SEVERITY_LABELS } from './labels';
import { useCases } from './queries';

export function CasesScreen(): ReactNode {
  const { can } = useWorkplace();
  const params = useListParams('');
  const today = useToday();
  const [isAdding, setAdding] = useState(false);
  const rows = useCases()
    ?.filter((row) => hasWords(row.search, params.values.q ?? ''))
    .map((row) => ({ ...row, next_due: row.next?.due }));
  const list = useRowsAtHand(
    {
      path: '/cases',
      rows,
      fields: ['opened_on', 'state', 'next_due', 'kind', 'severity', 'owner'],
      dates: { column: 'opened_on' },
      facets: [
        facetOf('state', t('State'), 'state', {
          options: [{ value: 'overdue', label: t('Overdue') }, ...optionsOf(CASE_LOOKS)],
          special: { overdue: sql`next_due < ${today}` },
        }),
        facetOf('kind', t('Kind'), 'kind', { options: optionsOf(CASE_KIND_LABELS) }),
        facetOf('severity', t('Severity'), 'severity', {
          options: optionsOf(CASE_SEVERITY_LABELS),
          isRare: true,
        }),
        facetOf('owner', t('Case worker'), 'owner', { isRare: true }),
      ],
    },
    params,
  );

  return (
    <>
      <ListScreen
        title={t('Cases')}
        count={(total) => plural(total, '{{count}} case', '{{count}} cases')}
        primary={can(openCase) && { label: t('New case'), icon: Plus, onPress: () => setAdding(true) }}
        search={t('Search by name or text')}
        list={list}

        exported={false}
        columns={[
          { title: t('Case'), width: 260, cell: caseTitle },
          { title: t('State'), width: 130, cell: (row) => <Badge {...CASE_LOOKS[row.state]} /> },
          { title: t('Next deadline'), width: 180, cell: (row) => <NextDeadline row={row} /> },
          { title: t('Severity'), width: 90, cell: (row) => t(CASE_SEVERITY_LABELS[row.severity]) },
          { title: t('Case worker'), width: 150, cell: (row) => row.owner },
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
