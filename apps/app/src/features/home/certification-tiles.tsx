import { answerFinding, recordFinding } from '@trace/domain/audits/findings';
import { isLive } from '@trace/domain/audits/shares';
import { submitInspection } from '@trace/domain/inspections/inspections';
import { createStandard } from '@trace/domain/standards/standards';
import { approveInspection } from '@trace/domain/standings/review';
import { sql } from 'kysely';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Flag from 'lucide-react-native/icons/flag';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useNow } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { AuditWork } from '~/features/audits/audit-work';
import { useMyVisits } from '~/features/inspections/rounds/queries';
import { EndedCertificates } from '~/features/standards/ended-certificates';
import { HeldStandards } from '~/features/standards/held-standards';
import { NewVersions } from '~/features/standards/new-versions';
import { useShares } from '~/features/standards/queries';
import { formatNumber } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Grid } from '~/ui/layout';
import { Tile } from '~/ui/tile';

const countWaiting = sql<
  Record<'reviews' | 'actions' | 'exceptions' | 'findings' | 'assessments', number>
>`select
  (select count(*) from assessments
    where iif(buyer_org_id = org_id, state = 'answered', state in ('asked', 'returned'))) as assessments,
  (select count(*) from inspections where state = 'submitted') as reviews,
  (select count(*) from corrective_actions where state in ('open', 'overdue')) as actions,
  (select count(*) from exceptions where state = 'open') as exceptions,
  (select count(*) from findings where state = 'open' and audited_org_id = org_id and response is null) as findings`;

function Waiting(): ReactNode {
  const { can } = useWorkplace();
  const counts = useLocal(['certification counts'], async (db) => (await countWaiting.execute(db)).rows[0]);
  const visits = useMyVisits()?.length ?? 0;
  if (!counts) return null;
  const tiles = [
    visits > 0 && { icon: MapPinned, label: t('My visits'), count: visits, href: '/inspections/visits' },
    counts.assessments > 0 && {
      icon: ClipboardPen,
      label: t('Self-assessments'),
      count: counts.assessments,
      href: '/assessments',
    },
    can(approveInspection) && {
      icon: ClipboardCheck,
      label: t('Inspections to review'),
      count: counts.reviews,
      href: '/inspections?state=submitted',
    },
    can(submitInspection) && {
      icon: Wrench,
      label: t('Open corrective actions'),
      count: counts.actions,
      href: '/inspections/actions',
    },
    can(answerFinding) &&
      can(approveInspection) && {
        icon: Flag,
        label: t('Findings to answer'),
        count: counts.findings,
        href: '/shares',
      },
    (can(approveInspection) || counts.exceptions > 0) && {
      icon: TriangleAlert,
      label: t('Open exceptions'),
      count: counts.exceptions,
      href: '/exceptions?state=open',
    },
  ].filter((tile) => tile !== false);
  return (
    tiles.some(({ count }) => count > 0) && (
      <Grid min={150} gap={12}>
        {tiles.map(({ count, ...tile }) => (
          <Tile key={tile.href} {...tile} figure={formatNumber(count)} />
        ))}
      </Grid>
    )
  );
}

function SetterWork(): ReactNode {
  const [shares, now] = [useShares('to_org_id') ?? [], useNow()];
  const sharing = new Set(shares.filter((share) => isLive(share, now)).map(({ from_org_id }) => from_org_id));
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

/** The certification work that waits for this user. */
export function CertificationTiles(): ReactNode {
  const { can, org } = useWorkplace();
  if (org.type === 'auditor' && can(recordFinding)) return <AuditWork />;
  return org.type === 'standard_body' && can(createStandard) ? (
    <SetterWork />
  ) : (
    <>
      <EndedCertificates linked />
      <NewVersions />
      <Waiting />
    </>
  );
}
