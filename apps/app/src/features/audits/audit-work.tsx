import { isLive } from '@trace/domain/audits/shares';
import Building from 'lucide-react-native/icons/building';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { useListed } from '~/data/listed';
import { useLocal } from '~/data/queries';
import { useNow } from '~/data/today';
import { useShares } from '~/features/standards/queries';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Empty } from '~/ui/states';
import { Badge } from '~/ui/status';
import { auditedHref } from './evidence';
import { FindingsCard, type ListedFinding } from './findings-card';
import { shareCells, shareLook } from './share-look';

/** The organizations that have opened their evidence to this body, and its open findings. */
export function AuditWork(): ReactNode {
  const [shares, now] = [useShares('to_org_id')?.filter(({ scope }) => scope === 'audit'), useNow()];
  const listing = useListed(shares, 20);
  const open = useLocal(['open findings'], (db) =>
    db.selectFrom('findings').selectAll().where('state', '=', 'open').orderBy('date').execute(),
  );
  if (shares?.length === 0)
    return (
      <Empty
        icon={FileSearch}
        title={t('No evidence is shared with you yet')}
        text={t("Ask the organization's admin to give your body access.")}
      />
    );
  const findings = (open ?? []).map((finding): ListedFinding => {
    const theirs = shares?.filter(({ from_org_id }) => from_org_id === finding.audited_org_id) ?? [];
    const href = auditedHref(finding.audited_org_id, finding);
    return {
      ...finding,
      organization: theirs[0]?.from_name ?? null,
      href: theirs.some((share) => isLive(share, now)) ? href : undefined,
    };
  });
  return (
    <>
      <RowsCard
        title={t('Organizations')}
        listing={listing}
        exported={(share) => shareCells(share, share.from_name, now)}
        item={(share) => ({
          icon: Building,
          title: share.from_name,
          detail: t('Until {{day}}', { day: formatDay(share.expires) }),
          trailing: <Badge {...shareLook(share, now)} />,
          href: isLive(share, now) ? `/audits/${share.from_org_id}` : undefined,
        })}
        empty=""
      />
      <FindingsCard title={t('Open findings')} findings={findings} />
    </>
  );
}
