import type { ServerApi } from '@trace/device/link/server-api';
import { DOCUMENT_KIND_LABELS, type DocumentKind } from '@trace/domain/documents/records';
import { mediaTypeOf } from '@trace/domain/values/photo-key';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { dotted, formatDay } from '~/i18n/format';
import { msg, t } from '~/i18n/t';
import { saveFile } from '~/platform/save-file';
import type { StatusLook } from '~/ui/status';

type Paper = { kind: DocumentKind; title?: string | null; valid_until: string | null };

export const sayDocument = ({ kind, title }: Omit<Paper, 'valid_until'>): string =>
  title ?? t(DOCUMENT_KIND_LABELS[kind]);

export const describeDocument = ({ kind, title, valid_until }: Paper): string =>
  dotted(
    title && t(DOCUMENT_KIND_LABELS[kind]),
    valid_until && t('Until {{day}}', { day: formatDay(valid_until) }),
  );

export const expiryLook = (valid_until: string, today: string): StatusLook =>
  valid_until < today
    ? { label: msg('Expired'), tone: 'bad', icon: CalendarX }
    : { label: msg('Ends soon'), tone: 'warn', icon: CalendarClock };

export async function saveDocument(
  api: ServerApi,
  path: string,
  paper: Omit<Paper, 'valid_until'> & { extension: string },
): Promise<void> {
  const name = `${sayDocument(paper)}.${paper.extension}`;
  await saveFile(name, await api.download(path), mediaTypeOf(name));
}
