import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { useFormHeads, useSubmissionsAbout } from './queries';

/** The forms that were filled in about a producer, one of their plots, or a site. It shows once there is a form for them. */
export function SubjectSubmissions({
  producerId,
  plotId,
  siteId,
}: Partial<Record<'producerId' | 'plotId' | 'siteId', string>>): ReactNode {
  const kind = siteId ? 'site' : plotId ? 'plot' : 'producer';
  const heads = useFormHeads();
  const offered = heads?.filter(({ about, state }) => state === 'published' && about === kind) ?? [];
  const listing = useSubmissionsAbout(producerId, plotId, siteId);
  if (offered.length === 0 && !listing.total) return null;
  const query = [
    siteId ? `site=${siteId}` : `producer=${producerId}`,
    plotId && `plot=${plotId}`,
    offered.length === 1 && `form=${offered[0]?.id}`,
  ];
  return (
    <RowsCard
      title={t('Forms')}
      action={
        offered.length > 0 && { label: t('Fill in'), href: `/forms/fill?${query.filter(Boolean).join('&')}` }
      }
      listing={listing}
      empty={t('No answers yet')}
      item={({ id, form_id, date, filled_by }) => ({
        icon: ClipboardList,
        title: heads?.find((head) => head.id === form_id)?.name ?? '',
        detail: dotted(formatDay(date), filled_by),
        href: `/submissions/${id}`,
      })}
    />
  );
}
