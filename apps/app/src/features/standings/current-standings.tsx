import { isGood } from '@trace/domain/farms/producers/status';
import type { Certificate, Standard } from '@trace/domain/standards/records';
import { missedCertificate } from '@trace/domain/standards/validity';
import type { Standing } from '@trace/domain/standings/records';
import { currentStandings, hasLapsed } from '@trace/domain/standings/standings';
import type { ReactNode } from 'react';
import { useToday } from '~/data/today';
import { STATUS_LOOKS } from '~/features/farms/producers/labels';
import { LAPSED } from '~/features/standards/labels';
import { standardName } from '~/features/standards/queries';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Badge } from '~/ui/status';

function claimOf(standing: Standing, held: readonly Certificate[], today: string): string | undefined {
  if (standing.own_claim_only && standing.producer_id)
    return t('Not certified under this standard. Purchases go on.');
  if (!isGood(standing.status)) return undefined;
  if (standing.facility_id)
    return standing.withheld
      ? t('A major finding is open')
      : t('Until {{day}}', { day: formatDay(standing.valid_until) });
  if (missedCertificate(held, standing.standard_id, today))
    return t('Not certified, as the group has no valid certificate');
  if (standing.withheld) return t('Not certified while a major finding is open');
  const day = formatDay(standing.valid_until);
  return hasLapsed(standing, today)
    ? t('Not certified since {{day}}', { day })
    : t('Sells as certified until {{day}}', { day });
}

/** Where a producer stands today under each standard. */
export function CurrentStandings({
  history,
  standards,
  certificates = [],
}: {
  certificates: readonly Certificate[] | undefined;
  history: readonly Standing[];
  standards: readonly Standard[] | undefined;
}): ReactNode {
  const today = useToday();
  const current = currentStandings(history);
  if (current.length === 0) return null;
  return (
    <Card list title={t('Status by standard')}>
      {current.map((standing) => (
        <Item
          key={standing.id}
          title={standardName(standards, standing.standard_id) ?? ''}
          detail={claimOf(standing, certificates, today)}
          trailing={
            <>
              <Badge {...STATUS_LOOKS[standing.status]} />
              {hasLapsed(standing, today) && <Badge {...LAPSED} />}
            </>
          }
        />
      ))}
    </Card>
  );
}
