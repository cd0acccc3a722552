import { endedCertificates } from '@trace/domain/certification/claims';
import type { Certificate, Standard, Standing } from '@trace/domain/certification/records';
import { currentStandings, hasLapsed, isGood } from '@trace/domain/certification/standings';
import type { ReactNode } from 'react';
import { useToday } from '~/data/today';
import { STATUS_LOOKS } from '~/features/producers/labels';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { Badge } from '~/ui/status';
import { LAPSED } from './labels';
import { standardName } from './queries';

function claimOf(standing: Standing, ended: readonly Certificate[], today: string): string | undefined {
  if (!isGood(standing.status)) return undefined;
  if (ended.some(({ standard_id }) => standard_id === standing.standard_id))
    return t('No claim, as the group’s certificate has ended');
  if (standing.withheld) return t('No claim while a major finding is open');
  const day = formatDay(standing.valid_until);
  return hasLapsed(standing, today)
    ? t('No claim since {{day}}', { day })
    : t('Earns its claim until {{day}}', { day });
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
  if (history.length === 0) return null;
  return (
    <Card list title={t('Standing')}>
      {currentStandings(history).map((standing) => (
        <Item
          key={standing.id}
          title={standardName(standards, standing.standard_id) ?? ''}
          detail={claimOf(standing, endedCertificates(certificates, today), today)}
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
