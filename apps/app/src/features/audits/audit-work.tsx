import type { Grant } from '@trace/domain/audits/records';
import type { AuditDashboard } from '@trace/domain/audits/reports';
import { isLive } from '@trace/domain/audits/grants';
import Building from 'lucide-react-native/icons/building';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useOnline } from '~/data/queries';
import { useNow } from '~/data/today';
import { useGrants } from '~/features/standards/queries';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Empty } from '~/ui/states';
import { Badge } from '~/ui/status';
import { auditedHref } from './evidence';
import { FindingsCard, type ListedFinding } from './findings-card';
import { useOpenFindings } from './queries';
import { grantCells, grantLook } from './grant-look';

interface OpenFindingsProps {
  orgId: string;
  findings: readonly ListedFinding[];
  grants: readonly Grant[];
}

/** Names are read through the organization's access and never stored. Without it, a finding has its producer's code. */
function OpenFindings({ orgId, findings, grants }: OpenFindingsProps): ReactNode {
  const now = useNow();
  const hasAccess = grants.some((grant) => isLive(grant, now));
  const named = useOnline<AuditDashboard>(`/api/audits/${orgId}/dashboard`, { enabled: hasAccess }).data
    ?.findings;
  const listed = findings.map((finding): ListedFinding => ({
    ...finding,
    producer_name: (hasAccess && named?.find(({ id }) => id === finding.id)?.producer_name) || null,
    href: hasAccess ? auditedHref(orgId, finding) : undefined,
  }));
  return <FindingsCard title={dotted(t('Open findings'), grants[0]?.from_name)} findings={listed} />;
}

/** The organizations that have opened their evidence to this body, and its open findings. */
export function AuditWork(): ReactNode {
  const grants = useGrants('to_org_id')?.filter(({ scope }) => scope === 'audit');
  const now = useNow();
  const listing = useListed(grants, 20);
  const open = useOpenFindings();
  if (grants?.length === 0)
    return (
      <Empty
        icon={FileSearch}
        title={t('No evidence is shared with you yet')}
        text={t("Ask the organization's admin to give your body access.")}
      />
    );

  return (
    <>
      <RowsCard
        title={t('Organizations')}
        listing={listing}
        exported={(grant) => grantCells(grant, grant.from_name, now)}
        item={(grant) => ({
          icon: Building,
          title: grant.from_name,
          detail: t('Until {{day}}', { day: formatDay(grant.expires) }),
          trailing: <Badge {...grantLook(grant, now)} />,
          href: isLive(grant, now) ? `/audits/${grant.from_org_id}` : undefined,
        })}
        empty=""
      />
      {[...new Set(open?.map(({ audited_org_id }) => audited_org_id))].map((orgId) => (
        <OpenFindings
          key={orgId}
          orgId={orgId}
          findings={open?.filter(({ audited_org_id }) => audited_org_id === orgId) ?? []}
          grants={grants?.filter(({ from_org_id }) => from_org_id === orgId) ?? []}
        />
      ))}
    </>
  );
}
