import type { LocalColumns } from '@trace/device/storage/tables';
import type { Share } from '@trace/domain/certification/records';
import { isLive } from '@trace/domain/certification/shares';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { msg } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

export function shareLook(share: Share, now: string): StatusLook {
  if (share.revoked_at) return { label: msg('Revoked'), tone: 'neutral', icon: Ban };
  return isLive(share, now)
    ? { label: msg('Live'), tone: 'good', icon: Eye }
    : { label: msg('Expired'), tone: 'neutral', icon: Clock };
}

/** The Shares that the organization has granted, or been granted. */
export function useShares(side: 'from_org_id' | 'to_org_id'): (Share & LocalColumns)[] | undefined {
  const { org } = useWorkplace();
  return (
    useLocal(['shares', side], (db) =>
      db.selectFrom('shares').selectAll().where(side, '=', org.id).orderBy('created_at', 'desc').execute(),
    ) ?? undefined
  );
}
