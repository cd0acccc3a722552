import type { CorrectiveAction, Inspection } from '@trace/domain/inspections/records';
import type { Subject } from '@trace/domain/inspections/subjects';
import type { Certificate, Requirement, Standard } from '@trace/domain/standards/records';
import type { Standing } from '@trace/domain/standings/records';
import { compareKeys } from '@trace/domain/values/order';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ActionRow } from '~/features/inspections/corrective-actions';
import { InspectionAnswers, InspectionSummary } from '~/features/inspections/inspection-report';
import { familyOptions, standardName, titleOf } from '~/features/standards/queries';
import { CurrentStandings } from '~/features/standings/current-standings';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Row } from '~/ui/layout';
import { Online } from '~/ui/states';
import { Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Heading } from '~/ui/text';
import { FindingDialog } from './audit-dialogs';
import { OwnFindings } from './audited';
import { useEvidence } from './evidence';
import { HistoryDialog } from './history-dialog';

function AuditedInspection({ orgId, inspection }: { orgId: string; inspection: Inspection }): ReactNode {
  const [showsHistory, setShowsHistory] = useState(false);
  const actions =
    useEvidence<CorrectiveAction>(orgId, 'corrective_actions', { inspection_id: inspection.id }).data ?? [];
  return (
    <Online query={useEvidence<Requirement>(orgId, 'requirements', { standard_id: inspection.standard_id })}>
      {(requirements) => {
        const checklist = [...requirements].sort((a, b) => a.position - b.position);
        return (
          <>
            <InspectionSummary inspection={inspection} checklist={checklist} />
            <InspectionAnswers inspection={inspection} checklist={checklist} />
            {actions.length > 0 && (
              <Card list title={t('Corrective actions')}>
                {actions.map((action) => (
                  <ActionRow key={action.id} action={action} />
                ))}
              </Card>
            )}
            <Row>
              <Button label={t("This inspection's history")} onPress={() => setShowsHistory(true)} />
            </Row>
            {showsHistory && (
              <HistoryDialog
                orgId={orgId}
                records="inspections"
                id={inspection.id}
                onClose={() => setShowsHistory(false)}
              />
            )}
          </>
        );
      }}
    </Online>
  );
}

interface Props {
  orgId: string;
  subject: Subject;
  /** Whether the dialog for recording a finding is open. */
  isRecording: boolean;
  onRecorded: () => void;
}

/** The findings, standings and inspections of a producer or a site, as their auditor reads them. */
export function AuditedSubject({ orgId, subject, isRecording, onRecorded }: Props): ReactNode {
  const { inspection: chosenId } = useLocalSearchParams<{ inspection?: string }>();
  const own = subject as Record<string, string>;

  const standards = useEvidence<Standard>(orgId, 'standards').data;
  const certificates = useEvidence<Certificate>(orgId, 'certificates').data;
  const standings = useEvidence<Standing>(orgId, 'standings', own).data;
  const found = useEvidence<Inspection>(orgId, 'inspections', own).data;
  const inspections = [...(found ?? [])].sort((a, b) => compareKeys(b.date, a.date));
  const hasSeveral = inspections.some(({ family_id }) => family_id !== inspections[0]?.family_id);
  const dates = inspections.map(({ id, date, family_id }) => ({
    value: id,
    label: dotted(formatDay(date), hasSeveral && standardName(standards, family_id)),
  }));
  const chosen = inspections.find((inspection) => inspection.id === chosenId) ?? inspections[0];
  const against = standards?.find((standard) => standard.id === chosen?.standard_id);
  return (
    <>
      <OwnFindings subject={subject} />
      <CurrentStandings history={standings ?? []} {...{ standards, certificates }} />
      {found?.length === 0 && (
        <Notice tone="warn">
          {subject.facility_id
            ? t('This site has never been inspected.')
            : t('This producer has never been inspected.')}
        </Notice>
      )}
      {chosen && <Heading>{dotted(t('Inspections'), against && titleOf(against))}</Heading>}
      {chosen && dates.length > 1 && (
        <Tabs options={dates} value={chosen.id} onChange={(inspection) => router.setParams({ inspection })} />
      )}
      {chosen && <AuditedInspection key={chosen.id} orgId={orgId} inspection={chosen} />}
      {isRecording && (
        <FindingDialog
          {...{ orgId, subject }}
          standards={familyOptions(standards)}
          inspections={dates}
          onClose={onRecorded}
        />
      )}
    </>
  );
}
