import { cases } from '@trace/domain/fair-work/records';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import type { ItemProps } from '~/ui/item';
import { Column } from '~/ui/layout';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { Text } from '~/ui/text';
import { NewCaseDialog } from './case-dialogs';
import { CASE_KIND_LABELS, CASE_LOOKS } from './labels';
import { useCases, type CaseRow } from './queries';

export const caseTitle = ({ kind, subject }: CaseRow): string =>
  dotted(t(CASE_KIND_LABELS[kind]), subject && sayProducer(subject));

export function NextDeadline({ row: { next } }: { row: CaseRow }): ReactNode {
  const today = useToday();
  return (
    next && (
      <Text variant="small" color={next.due < today ? 'bad' : 'muted'}>
        {next.due < today
          ? t('Overdue since {{day}}', { day: formatDay(next.due) })
          : t('Due {{day}}', { day: formatDay(next.due) })}
      </Text>
    )
  );
}

export const caseItem = (row: CaseRow): ItemProps => ({
  title: caseTitle(row),
  detail: dotted(
    row.severity === 'severe' && t('Severe'),
    row.closed_on ? formatDay(row.closed_on) : (row.owner ?? t('No owner yet')),
  ),
  href: `/cases/${row.id}`,
  trailing: (
    <>
      {' '}
      <Column>
        <Badge {...CASE_LOOKS[row.state]} />
      </Column>
      <NextDeadline row={row} />
    </>
  ),
});

/** On a case worker's Home: their own open cases, and those that nobody owns. */
export function MyCases(): ReactNode {
  const { user, reads } = useWorkplace();
  const mine = useCases()?.filter(
    ({ closed_on, owner_id }) => !closed_on && (owner_id ?? user.id) === user.id,
  );
  const listing = useListed(mine, 5);
  return (
    reads(cases) && (
      <RowsCard
        title={t('My cases')}
        action={{ label: t('See all'), href: '/cases' }}
        listing={listing}
        item={caseItem}
        empty={t('No case waits for you.')}
      />
    )
  );
}

export function ProducerCases({ producerId }: { producerId: string }): ReactNode {
  const listing = useListed(useCases(['producer_id', producerId]), 5);
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      <RowsCard
        title={t('Cases')}
        action={{ label: t('New case'), icon: Plus, onPress: () => setAdding(true) }}
        listing={listing}
        item={caseItem}
        empty={t('There is no case about this farm.')}
      />
      {isAdding && <NewCaseDialog producerId={producerId} onClose={() => setAdding(false)} />}
    </>
  );
}
