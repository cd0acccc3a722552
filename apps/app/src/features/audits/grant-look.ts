import type { Grant } from '@trace/domain/audits/records';
import { isLive } from '@trace/domain/audits/grants';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { SCOPE_LABELS } from '~/features/standards/labels';
import { msg, t } from '~/i18n/t';
import { dateCell, type Cells } from '~/ui/exported';
import type { StatusLook } from '~/ui/status';

export function grantLook(grant: Grant, now: string): StatusLook {
  if (grant.revoked_at) return { label: msg('Revoked'), tone: 'neutral', icon: Ban };
  return isLive(grant, now)
    ? { label: msg('Active'), tone: 'good', icon: Eye }
    : { label: msg('Expired'), tone: 'neutral', icon: Clock };
}

export const grantCells = (grant: Grant, organization: string | null, now: string): Cells => ({
  [t('Organization')]: organization,
  [t('Access to')]: t(SCOPE_LABELS[grant.scope]),
  [t('Last day')]: dateCell(grant.expires),
  [t('State')]: t(grantLook(grant, now).label),
});
