import { Found } from '~/ui/found';
import type { Inspection } from '@trace/domain/inspections/records';
import { approveInspection } from '@trace/domain/standings/review';
import { router, useLocalSearchParams } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import { use, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { titleOf, useChecklist } from '~/features/standards/queries';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useKeys } from '~/platform/keys';
import { PaneContext, Screen } from '~/ui/screen';
import { useLayout } from '~/ui/theme';
import { InspectionActions } from './corrective-actions';
import { InspectionAnswers, InspectionSummary } from './inspection-report';
import { useNeighbours } from './queue';
import { Review } from './review';

type Named = Inspection & {
  producer: string;
  code: string;
  name: string;
  edition: string;
  inspector: string | null;
};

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
  // With a keyboard, the choice and any refusal must be in sight. With a thumb, they come after the reading.
  const { isWide } = useLayout();
  const review = inspection.state === 'submitted' && can(approveInspection) && (
    <Review
      // The key lets it change places when a tablet is turned, with its dialog still open.
      key="review"
      inspection={inspection}
      producer={sayProducer(inspection.producer)}
      onDone={() => show(after ?? before)}
    />
  );
  return (
    <Screen
      title={sayProducer(inspection.producer)}
      subtitle={dotted(inspection.code, titleOf(inspection))}
      back="/inspections"
      actions={[
        !(isPane && review) && {
          label: t('Open producer'),
          icon: User,
          href: `/producers/${inspection.producer_id}`,
        },
      ]}
    >
      <InspectionSummary inspection={inspection} checklist={checklist} inspector={inspection.inspector} />
      {isWide && review}
      <InspectionAnswers inspection={inspection} checklist={checklist} />
      <InspectionActions inspection={inspection} checklist={checklist} />
      {!isWide && review}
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
    <Found record={inspection} subject={id} back="/inspections">
      {(found) => <InspectionPage key={found.id} inspection={found} />}
    </Found>
  );
}

export function InspectionScreen(): ReactNode {
  return <InspectionDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
