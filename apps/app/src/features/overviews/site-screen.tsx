import type { Facility } from '@trace/domain/base/organizations/records';
import { certificateCommands } from '@trace/domain/standards/certificates';
import type { Certificate } from '@trace/domain/standards/records';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { FindingsCard } from '~/features/audits/findings-card';
import { FACILITY_KIND_LOOKS } from '~/features/base/labels';
import { DocumentsCard } from '~/features/documents/documents-card';
import { CertificateDialog, CertificateItem } from '~/features/standards/certificates-screen';
import { familyOptions, useCertificates, useStandards } from '~/features/standards/queries';
import { StandingsOf } from '~/features/standings/standings-of';
import { SiteStatusDialog } from '~/features/standings/status-dialog';
import { SubjectSubmissions } from '~/features/surveys/subject-submissions';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Found } from '~/ui/found';
import { NoItems } from '~/ui/item';
import { TwoColumns } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { useSiteFindings } from './queries';

function SitePage({ site }: { site: Facility }): ReactNode {
  const { can } = useWorkplace();
  const families = familyOptions(useStandards());
  const [open, setOpen] = useState<{ stored?: Certificate }>();
  const held = useCertificates()?.filter(({ facility_id }) => facility_id === site.id);
  const findings = useSiteFindings(site.id);
  const mayCertify = can(certificateCommands.create) && families.length > 0;
  const subject = { facility_id: site.id };
  return (
    <Screen title={site.name} subtitle={t(FACILITY_KIND_LOOKS[site.kind].label)} back="/sites">
      <TwoColumns>
        <StandingsOf
          subject={subject}
          isArchived={Boolean(site.deleted_at)}
          dialog={(onClose) => <SiteStatusDialog {...{ site, onClose }} />}
        />
        <>
          <Card
            list
            title={t('Certificates')}
            action={mayCertify && { label: t('Add certificate'), onPress: () => setOpen({}) }}
          >
            {held?.map((stored) => (
              <CertificateItem
                key={stored.id}
                stored={stored}
                onPress={mayCertify ? () => setOpen({ stored }) : undefined}
              />
            ))}
            {held?.length === 0 && (
              <NoItems>
                {t('With an outside body’s certificate, traces show this step as independently certified.')}
              </NoItems>
            )}
          </Card>
          <SubjectSubmissions siteId={site.id} />
          <DocumentsCard owner={subject} />
          <FindingsCard title={t('Findings')} findings={findings ?? []} />
        </>
      </TwoColumns>
      {open && (
        <CertificateDialog
          {...open}
          siteId={site.id}
          families={families}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}

export function SiteScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { facility } = useWorkplace();
  return (
    <Found record={facility(id) ?? null} subject={id} back="/sites">
      {(site) => <SitePage key={site.id} site={site} />}
    </Found>
  );
}
