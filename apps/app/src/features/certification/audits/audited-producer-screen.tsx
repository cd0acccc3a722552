import type {
  CorrectiveAction,
  Inspection,
  Requirement,
  Standard,
  Standing,
} from '@trace/domain/certification/records';
import type { Producer } from '@trace/domain/producers/records';
import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { STATUS_LOOKS } from '~/features/producers/labels';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card, Facts } from '~/ui/card';
import { Tabs } from '~/ui/choice';
import { Row } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Badge, Notice } from '~/ui/status';
import { ActionRow } from '../inspections/corrective-actions';
import { InspectionAnswers, InspectionSummary } from '../inspections/inspection-report';
import { familyOptions } from '../queries';
import { CurrentStandings } from '../standing-item';
import { FindingDialog } from './audit-dialogs';
import { HistoryDialog, type Subject } from './history-dialog';
import { useEvidence } from './evidence';
import { EvidenceList } from './evidence-list';

function AuditedInspection({
  orgId,
  inspection,
  onHistory,
}: {
  orgId: string;
  inspection: Inspection;
  onHistory: () => void;
}): ReactNode {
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
              <Button label={t("This inspection's history")} onPress={onHistory} />
            </Row>
          </>
        );
      }}
    </Online>
  );
}

export function AuditedProducerScreen(): ReactNode {
  const { org: orgId, id } = useLocalSearchParams<{ org: string; id: string }>();
  const [[isRecording, setRecording], [historyOf, setHistoryOf], [chosenId, choose]] = [
    useState(false),
    useState<Subject>(),
    useState<string>(),
  ];
  const query = useOnline<Producer>(`/api/producers/${id}`);
  const producer = query.isError ? undefined : query.data;
  const own = { producer_id: id };
  const standards = useEvidence<Standard>(orgId, 'standards').data;
  const standings = useEvidence<Standing>(orgId, 'standings', own).data;
  const found = useEvidence<Inspection>(orgId, 'inspections', own).data;
  const inspections = [...(found ?? [])].sort((a, b) => b.date.localeCompare(a.date));
  const dates = inspections.map((inspection) => ({
    value: inspection.id,
    label: formatDay(inspection.date),
  }));
  const chosen = inspections.find((inspection) => inspection.id === chosenId) ?? inspections[0];
  return (
    <Screen
      title={producer?.name ?? t('Producer')}
      subtitle={producer && dotted(producer.code, producer.village)}
      back={`/audits/${orgId}`}
      primary={producer && { label: t('Record finding'), icon: Flag, onPress: () => setRecording(true) }}
      actions={[
        producer && { label: t('History'), onPress: () => setHistoryOf({ records: 'producers', id }) },
      ]}
    >
      <Online query={query}>
        {({ status, region, group, consent_at }) => (
          <>
            <Card>
              <Facts
                facts={[
                  [t('Status'), <Badge key="status" {...STATUS_LOOKS[status]} />],
                  [t('Region'), region],
                  [t('Group'), group],
                  [t('Consent given'), consent_at && formatDay(consent_at)],
                ]}
              />
            </Card>
            <CurrentStandings history={standings ?? []} standards={standards} />
            {found?.length === 0 && (
              <Notice tone="warn">{t('This producer has never been inspected.')}</Notice>
            )}
            {chosen && dates.length > 1 && <Tabs options={dates} value={chosen.id} onChange={choose} />}
            {chosen && (
              <AuditedInspection
                key={chosen.id}
                orgId={orgId}
                inspection={chosen}
                onHistory={() => setHistoryOf({ records: 'inspections', id: chosen.id })}
              />
            )}
            <EvidenceList orgId={orgId} records="plots" filters={own} />
            <EvidenceList orgId={orgId} records="purchases" filters={own} />
          </>
        )}
      </Online>
      {isRecording && (
        <FindingDialog
          orgId={orgId}
          producerId={id}
          standards={familyOptions(standards)}
          inspections={dates}
          onClose={() => setRecording(false)}
        />
      )}
      {historyOf && <HistoryDialog orgId={orgId} {...historyOf} onClose={() => setHistoryOf(undefined)} />}
    </Screen>
  );
}
