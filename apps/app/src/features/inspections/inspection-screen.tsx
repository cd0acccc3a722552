import type { Inspection } from '@trace/domain/inspections/records';
import { approveInspection } from '@trace/domain/standings/review';
import { router, useLocalSearchParams } from 'expo-router';
import Factory from 'lucide-react-native/icons/factory';
import Printer from 'lucide-react-native/icons/printer';
import User from 'lucide-react-native/icons/user';
import { use, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayProducer } from '~/features/farms/producers/labels';
import { formatScore, INSPECTION_LOOKS } from '~/features/standards/labels';
import { isAbout, titleOf, useChecklist } from '~/features/standards/queries';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useKeys } from '~/platform/keys';
import { Card } from '~/ui/card';
import { Found } from '~/ui/found';
import { Item } from '~/ui/item';
import { tryAction } from '~/ui/overlays';
import { PaneContext, Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { useLayout } from '~/ui/theme';
import { InspectionActions } from './corrective-actions';
import { InspectionAnswers, InspectionSummary } from './inspection-report';
import { selectInspections, subjectHref } from './inspection-rows';
import { useInspection } from './queries';
import { useNeighbours } from './queue';
import { Review } from './review';
import { printVisitReport, type NamedInspection } from './visit-report';

function SameVisit({ inspection }: { inspection: Inspection }): ReactNode {
  const others = useLocal(['same visit', inspection.id], (db) =>
    selectInspections(db)
      .where(isAbout(inspection, 'inspections'))
      .where('visit_id', '=', inspection.visit_id)
      .where('inspections.id', '<>', inspection.id)
      .execute(),
  );
  return (
    <Card list title={t('The same visit also served')}>
      {others?.map(({ id, standard, score, state }) => (
        <Item
          key={id}
          title={standard}
          detail={formatScore(score)}
          trailing={<Badge {...INSPECTION_LOOKS[state]} />}
          href={`/inspections/${id}`}
        />
      ))}
    </Card>
  );
}

function InspectionPage({ inspection }: { inspection: NamedInspection }): ReactNode {
  const device = useDevice();
  const { can, org } = useWorkplace();
  const isPane = Boolean(use(PaneContext));
  const checklist = useChecklist(inspection.standard_id) ?? [];
  const { before, after } = useNeighbours(inspection.id);
  function show(id: string | undefined): void {
    if (id) router.setParams(isPane ? { open: id } : { id });
  }
  useKeys({ j: () => show(after), k: () => show(before) });
  // With a keyboard, the choice and any refusal must be in sight. With a thumb, they come after the reading.
  const { isWide } = useLayout();
  const review = inspection.state === 'submitted' && can(approveInspection) && (
    <Review
      // The review moves to another place on the page when a tablet is turned. The key lets React keep its
      // state, such as an open dialog.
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
        !(isPane && review) &&
          inspection.answer_count > 0 && {
            label: t('Print report'),
            icon: Printer,
            onPress: () => tryAction(() => printVisitReport(device, org, inspection, checklist)),
          },
        !(isPane && review) && {
          label: inspection.facility_id ? t('Open site') : t('Open producer'),
          icon: inspection.facility_id ? Factory : User,
          href: subjectHref(inspection),
        },
      ]}
    >
      <InspectionSummary inspection={inspection} checklist={checklist} inspector={inspection.inspector} />
      {isWide && review}
      <InspectionAnswers inspection={inspection} checklist={checklist} />
      {inspection.visit_id && <SameVisit inspection={inspection} />}
      <InspectionActions inspection={inspection} checklist={checklist} />
      {!isWide && review}
    </Screen>
  );
}

export function InspectionDetail({ id }: { id: string }): ReactNode {
  const inspection = useInspection(id);
  return (
    <Found record={inspection} subject={id} back="/inspections">
      {(found) => <InspectionPage key={found.id} inspection={found} />}
    </Found>
  );
}

export function InspectionScreen(): ReactNode {
  return <InspectionDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
