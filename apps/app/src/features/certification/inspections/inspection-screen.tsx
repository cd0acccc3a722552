import { approveInspection } from '@trace/domain/certification/inspections';
import type { Inspection } from '@trace/domain/certification/records';
import { router, useLocalSearchParams } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { use, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useKeys } from '~/platform/keys';
import { Found, PaneContext, Screen } from '~/ui/screen';
import { titleOf, useChecklist } from '../queries';
import { InspectionActions } from './corrective-actions';
import { InspectionAnswers, InspectionSummary } from './inspection-report';
import { Review } from './review';

type Named = Inspection & {
  producer: string;
  code: string;
  name: string;
  edition: string;
  inspector: string | null;
};

/** The neighbours of an inspection among those that wait, in the list's own order. */
function useNeighbours(id: string): { before?: string; after?: string } {
  const queue =
    useLocal(['review queue', id], (db) =>
      db
        .selectFrom('inspections')
        .select('id')
        .where((where) => where.or([where('state', '=', 'submitted'), where('id', '=', id)]))
        .orderBy('date', 'desc')
        .orderBy('id')
        .execute(),
    ) ?? [];
  const place = queue.findIndex((row) => row.id === id);
  return { before: queue[place - 1]?.id, after: queue[place + 1]?.id };
}

function InspectionPage({ inspection }: { inspection: Named }): ReactNode {
  const [{ can }, isPane, checklist = []] = [
    useWorkplace(),
    Boolean(use(PaneContext)),
    useChecklist(inspection.standard_id),
  ];
  const { before, after } = useNeighbours(inspection.id);
  function show(id: string | undefined): void {
    if (id) router.setParams(isPane ? { open: id } : { id });
  }
  useKeys({ j: () => show(after), k: () => show(before) });
  return (
    <Screen
      title={inspection.producer}
      subtitle={dotted(inspection.code, titleOf(inspection))}
      back="/inspections"
      actions={[
        !isPane && { label: t('Open producer'), icon: User, href: `/producers/${inspection.producer_id}` },
      ]}
    >
      <InspectionSummary inspection={inspection} checklist={checklist} inspector={inspection.inspector} />
      <InspectionAnswers inspection={inspection} checklist={checklist} />
      <InspectionActions inspection={inspection} checklist={checklist} />
      {inspection.state === 'submitted' && can(approveInspection) && (
        <Review inspection={inspection} producer={inspection.producer} onDone={() => show(after ?? before)} />
      )}
    </Screen>
  );
}

export function InspectionDetail({ id }: { id: string }): ReactNode {
  const inspection = useLocal(['inspection', id], (db) =>
    db
      .selectFrom('inspections')
      .innerJoin('producers', 'producers.id', 'producer_id')
      .innerJoin('standards', 'standards.id', 'standard_id')
      .leftJoin('users', 'users.id', 'inspector_id')
      .selectAll('inspections')
      .select(['producers.name as producer', 'code', 'standards.name', 'edition', 'users.name as inspector'])
      .where('inspections.id', '=', id)
      .executeTakeFirst(),
  );
  return (
    <Found record={inspection} back="/inspections">
      {(found) => <InspectionPage key={found.id} inspection={found} />}
    </Found>
  );
}

export function InspectionScreen(): ReactNode {
  return <InspectionDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
