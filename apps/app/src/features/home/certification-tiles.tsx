import { recordFinding } from '@trace/domain/audits/findings';
import { isLive } from '@trace/domain/audits/grants';
import { createStandard } from '@trace/domain/standards/standards';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactNode } from 'react';
import { useNow } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { AuditWork } from '~/features/audits/audit-work';
import { EndedCertificates } from '~/features/standards/ended-certificates';
import { HeldStandards } from '~/features/standards/held-standards';
import { NewVersions } from '~/features/standards/new-versions';
import { useGrants } from '~/features/standards/queries';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';

function SetterWork(): ReactNode {
  const grants = useGrants('to_org_id') ?? [];
  const now = useNow();
  const sharing = new Set(grants.filter((grant) => isLive(grant, now)).map(({ from_org_id }) => from_org_id));
  return (
    <>
      <HeldStandards />
      {sharing.size > 0 && (
        <Card list>
          <Item
            icon={ChartPie}
            title={t('Compliance rates')}
            detail={plural(sharing.size, 'From {{count}} organization', 'From {{count}} organizations')}
            href="/rates"
          />
        </Card>
      )}
    </>
  );
}

/** An auditor's or a standard setter's work or, for anyone else, news of their standards. */
export function CertificationTiles(): ReactNode {
  const { can, org } = useWorkplace();
  if (org.type === 'auditor' && can(recordFinding)) return <AuditWork />;
  return org.type === 'standard_body' && can(createStandard) ? (
    <SetterWork />
  ) : (
    <>
      <EndedCertificates linked />
      <NewVersions />
    </>
  );
}
