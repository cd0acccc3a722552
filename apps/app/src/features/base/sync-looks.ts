import type { EntryState, SyncState } from '@trace/device/storage/tables';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { msg } from '~/i18n/t';
import type { StatusLook } from '~/ui/status';

const unsent: StatusLook = { label: msg('Not synced'), tone: 'warn', icon: CloudUpload };
const conflict: StatusLook = { label: msg('Conflict'), tone: 'bad', icon: GitCompare };

export const ENTRY_LOOKS = {
  queued: unsent,
  resend: unsent,
  waiting: { label: msg('Waiting'), tone: 'info', icon: Hourglass },
  held: { label: msg('Waiting'), tone: 'info', icon: Hourglass },
  refused: { label: msg('Refused'), tone: 'bad', icon: CircleX },
  conflict,
} satisfies Partial<Record<EntryState, StatusLook>>;

export const SYNC_STATE_LOOKS: Partial<Record<SyncState, StatusLook>> = { pending: unsent, conflict };
