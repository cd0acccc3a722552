import type { Share } from '@trace/domain/audits/records';
import { isLive } from '@trace/domain/audits/shares';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Eye from 'lucide-react-native/icons/eye';
import { SCOPE_LABELS } from '~/features/standards/labels';
import { msg, t } from '~/i18n/t';
import { dateCell, type Cells } from '~/ui/exported';
import type { StatusLook } from '~/ui/status';

export function shareLook(share: Share, now: string): StatusLook {
  if (share.revoked_at) return { label: msg('Revoked'), tone: 'neutral', icon: Ban };
  return isLive(share, now)
    ? { label: msg('Active'), tone: 'good', icon: Eye }
    : { label: msg('Expired'), tone: 'neutral', icon: Clock };
}

export const shareCells = (share: Share, organization: string | null, now: string): Cells => ({
  [t('Organization')]: organization,
  [t('Access to')]: t(SCOPE_LABELS[share.scope]),
  [t('Last day')]: dateCell(share.expires),
  [t('State')]: t(shareLook(share, now).label),
});
