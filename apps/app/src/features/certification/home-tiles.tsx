import { recordFinding } from '@trace/domain/certification/findings';
import { approveInspection, submitInspection } from '@trace/domain/certification/inspections';
import { createStandard } from '@trace/domain/certification/standards';
import { sql } from 'kysely';
import BookCheck from 'lucide-react-native/icons/book-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Tile } from '~/ui/card';
import { Grid } from '~/ui/layout';

const countWaiting = sql<
  Record<'reviews' | 'actions' | 'exceptions' | 'findings' | 'standards', number>
>`select
  (select count(*) from inspections where state = 'submitted') as reviews,
  (select count(*) from corrective_actions where state <> 'done') as actions,
  (select count(*) from exceptions where state = 'open') as exceptions,
  (select count(*) from findings where state = 'open') as findings,
  (select count(*) from standards where state = 'published' and owner_org_id = org_id) as standards`;

/** The certification work that waits for this user. */
export function CertificationTiles(): ReactNode {
  const { can, org } = useWorkplace();
  const counts = useLocal(['certification counts'], async (db) => (await countWaiting.execute(db)).rows[0]);
  if (!counts) return null;
  const tiles = [
    can(approveInspection) &&
      counts.reviews > 0 && {
        icon: ClipboardCheck,
        label: t('To review'),
        count: counts.reviews,
        href: '/inspections?state=submitted',
      },
    can(submitInspection) &&
      counts.actions > 0 && {
        icon: Wrench,
        label: t('Open corrective actions'),
        count: counts.actions,
        href: '/inspections/actions',
      },
    counts.exceptions > 0 && {
      icon: TriangleAlert,
      label: t('Open exceptions'),
      count: counts.exceptions,
      href: '/exceptions?state=open',
    },
    can(recordFinding) && {
      icon: FileSearch,
      label: t('Open findings'),
      count: counts.findings,
      href: '/audits',
    },
    can(createStandard) &&
      org.type === 'standard_body' && {
        icon: BookCheck,
        label: t('Published standards'),
        count: counts.standards,
        href: '/standards',
      },
  ].filter((tile) => tile !== false);
  return (
    tiles.length > 0 && (
      <Grid min={150} gap={12}>
        {tiles.map(({ count, ...tile }) => (
          <Tile key={tile.href} {...tile} figure={formatNumber(count)} />
        ))}
      </Grid>
    )
  );
}
