import { useQuery } from '@tanstack/react-query';
import { MAX_LOTS_JUDGED } from '@trace/domain/eudr/reports';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useHasEudr } from '~/data/eudr';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';

const MOST_NAMED = 5;

/** Warns before goods that could enter the EU are mixed with goods that cannot. */
export function BlendReadiness({ lotIds }: { lotIds: string[] }): ReactNode {
  const { api } = useDevice();
  const isAsked = useHasEudr() && lotIds.length > 1;
  const isTooMany = lotIds.length > MAX_LOTS_JUDGED;
  const { data, isError } = useQuery({
    queryKey: ['online', 'readiness', lotIds],
    queryFn: () =>
      api.post<{ lots: { code: string; ready: boolean }[] }>('/api/eudr/readiness', { lot_ids: lotIds }),
    enabled: isAsked && !isTooMany,
  });
  if (!isAsked) return null;
  if (isTooMany)
    return (
      <Notice tone="neutral">
        {t('With this many lots, readiness for the EU shows only on the blend.')}
      </Notice>
    );
  const blocked = data?.lots.filter(({ ready }) => !ready).map(({ code }) => code) ?? [];
  if (blocked.length > 0 && data?.lots.some(({ ready }) => ready))
    return (
      <Notice tone="warn" title={t('This blend could not enter the EU')}>
        {t('Not ready: {{codes}}. Blending would block the lots that are.', {
          codes: blocked.slice(0, MOST_NAMED).join(', ') + (blocked.length > MOST_NAMED ? '…' : ''),
        })}
      </Notice>
    );
  return (
    (isError || (data && data.lots.length < lotIds.length)) && (
      <Notice tone="neutral">
        {t('Readiness for the EU can be checked only online, for lots that have synced.')}
      </Notice>
    )
  );
}
