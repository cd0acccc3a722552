import type { Facility } from '@trace/domain/base/organizations/records';
import type { Certificate } from '@trace/domain/standards/records';
import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { useOnline } from '~/data/queries';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item, NoItems } from '~/ui/item';
import { TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Audited } from './audited';
import { AuditedSubject } from './audited-subject';
import { useEvidence } from './evidence';
import { EVIDENCE_KINDS, type EvidenceKind } from './evidence-kinds';
import { EvidenceList } from './evidence-list';

export function AuditedSiteScreen(): ReactNode {
  const { org: orgId, id } = useLocalSearchParams<{ org: string; id: string }>();
  const query = useOnline<Facility>(`/api/facilities/${id}`);
  const [isRecording, setRecording] = useState(false);
  const site = query.isError ? undefined : query.data;
  const held = useEvidence<Certificate>(orgId, 'certificates').data?.filter(
    ({ facility_id, deleted_at }) => facility_id === id && !deleted_at,
  );
  return (
    <Screen
      title={site?.name ?? t('Site')}
      subtitle={site && t(FACILITY_KIND_LOOKS[site.kind].label)}
      back={`/audits/${orgId}`}
      primary={site && { label: t('Record finding'), icon: Flag, onPress: () => setRecording(true) }}
    >
      <Audited query={query} subject={{ facility_id: id }}>
        {() => (
          <TwoColumns>
            <AuditedSubject
              {...{ orgId, isRecording }}
              subject={{ facility_id: id }}
              onRecorded={() => setRecording(false)}
            />
            <>
              <Card list title={t('Certificates')}>
                {held?.map((certificate) => (
                  <Item
                    key={certificate.id}
                    {...(EVIDENCE_KINDS.certificates as EvidenceKind<Certificate>).item(certificate)}
                  />
                ))}
                {held?.length === 0 && <NoItems>{t('None found.')}</NoItems>}
              </Card>
              <EvidenceList orgId={orgId} records="standings" siteId={id} />
            </>
          </TwoColumns>
        )}
      </Audited>
    </Screen>
  );
}
