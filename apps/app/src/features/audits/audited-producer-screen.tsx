import type { Plot } from '@trace/domain/farms/plots/records';
import type { Producer } from '@trace/domain/farms/producers/records';
import type { CorrectiveAction, Inspection } from '@trace/domain/inspections/records';
import type { Certificate, Requirement, Standard } from '@trace/domain/standards/records';
import type { Standing } from '@trace/domain/standings/records';
import { compareKeys } from '@trace/domain/values/order';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useLocal, useOnline } from '~/data/queries';
import { sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { ActionRow } from '~/features/inspections/corrective-actions';
import { InspectionAnswers, InspectionSummary } from '~/features/inspections/inspection-report';
import { MapView } from '~/features/map/map-view';
import { familyOptions, titleOf } from '~/features/standards/queries';
import { CurrentStandings } from '~/features/standings/current-standings';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Row, TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Online } from '~/ui/states';
import { Badge, Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { Heading } from '~/ui/text';
import { FindingDialog } from './audit-dialogs';
import { useEvidence } from './evidence';
import { EvidenceList } from './evidence-list';
import { FindingsCard } from './findings-card';
import { HistoryDialog, type Subject } from './history-dialog';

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
  const {
    org: orgId,
    id,
    inspection: chosenId,
  } = useLocalSearchParams<{ org: string; id: string; inspection?: string }>();
  const [[isRecording, setRecording], [historyOf, setHistoryOf]] = [useState(false), useState<Subject>()];
  const findings = useLocal(['findings on', id], (db) =>
    db.selectFrom('findings').selectAll().where('producer_id', '=', id).orderBy('date', 'desc').execute(),
  );
  const query = useOnline<Producer>(`/api/producers/${id}`);
  const producer = query.isError ? undefined : query.data;
  const own = { producer_id: id };
  const standards = useEvidence<Standard>(orgId, 'standards').data;
  const certificates = useEvidence<Certificate>(orgId, 'certificates').data;
  const standings = useEvidence<Standing>(orgId, 'standings', own).data;
  const plots = useEvidence<Plot>(orgId, 'plots', own).data;
  const found = useEvidence<Inspection>(orgId, 'inspections', own).data;
  const inspections = [...(found ?? [])].sort((a, b) => compareKeys(b.date, a.date));
  const dates = inspections.map((inspection) => ({
    value: inspection.id,
    label: formatDay(inspection.date),
  }));
  const chosen = inspections.find((inspection) => inspection.id === chosenId) ?? inspections[0];
  const against = standards?.find((standard) => standard.id === chosen?.standard_id);
  return (
    <Screen
      title={sayProducer(producer?.name) ?? t('Producer')}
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
            <TwoColumns>
              <>
                <FindingsCard title={t('Findings')} findings={findings ?? []} />
                <CurrentStandings history={standings ?? []} {...{ standards, certificates }} />
                {found?.length === 0 && (
                  <Notice tone="warn">{t('This producer has never been inspected.')}</Notice>
                )}
                {chosen && <Heading>{dotted(t('Inspections'), against && titleOf(against))}</Heading>}
                {chosen && dates.length > 1 && (
                  <Tabs
                    options={dates}
                    value={chosen.id}
                    onChange={(inspection) => router.setParams({ inspection })}
                  />
                )}
                {chosen && (
                  <AuditedInspection
                    key={chosen.id}
                    orgId={orgId}
                    inspection={chosen}
                    onHistory={() => setHistoryOf({ records: 'inspections', id: chosen.id })}
                  />
                )}
              </>
              <>
                <EvidenceList orgId={orgId} records="standings" producerId={id} />
                <EvidenceList orgId={orgId} records="plots" producerId={id} />
                {plots && plots.length > 0 && <MapView height={260} plots={plots} />}
                <EvidenceList orgId={orgId} records="purchases" producerId={id} />
              </>
            </TwoColumns>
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
