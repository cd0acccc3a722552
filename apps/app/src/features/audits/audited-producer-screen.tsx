import type { Plot } from '@trace/domain/farms/plots/records';
import type { Producer } from '@trace/domain/farms/producers/records';
import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { sayProducer, STATUS_LOOKS } from '~/features/farms/producers/labels';
import { MapView } from '~/features/map/map-view';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Badge } from '~/ui/status';
import { Audited } from './audited';
import { AuditedSubject } from './audited-subject';
import { useEvidence } from './evidence';
import { EvidenceList } from './evidence-list';
import { HistoryDialog, type Subject } from './history-dialog';

export function AuditedProducerScreen(): ReactNode {
  const { org: orgId, id } = useLocalSearchParams<{ org: string; id: string }>();
  const [isRecording, setRecording] = useState(false);
  const [historyOf, setHistoryOf] = useState<Subject>();
  const query = useOnline<Producer>(`/api/producers/${id}`);
  const producer = query.isError ? undefined : query.data;
  const plots = useEvidence<Plot>(orgId, 'plots', { producer_id: id }).data;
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
      <Audited query={query} subject={{ producer_id: id }}>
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
              <AuditedSubject
                {...{ orgId, isRecording }}
                subject={{ producer_id: id }}
                onRecorded={() => setRecording(false)}
              />
              <>
                <EvidenceList orgId={orgId} records="standings" producerId={id} />
                <EvidenceList orgId={orgId} records="plots" producerId={id} />
                {plots && plots.length > 0 && <MapView height={260} plots={plots} />}
                <EvidenceList orgId={orgId} records="purchases" producerId={id} />
              </>
            </TwoColumns>
          </>
        )}
      </Audited>
      {historyOf && <HistoryDialog orgId={orgId} {...historyOf} onClose={() => setHistoryOf(undefined)} />}
    </Screen>
  );
}
