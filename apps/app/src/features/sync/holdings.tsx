import type { ReactNode } from 'react';
import { useHeldSince } from '~/data/older';
import { useWorkplace } from '~/data/workplace';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';

/** Says which part of the organization's records this device holds, where that is not all of them. */
export function Holdings(): ReactNode {
  const { ownSections, hasAllSections } = useWorkplace();
  const since = useHeldSince();
  if (hasAllSections && !since) return null;
  return (
    <Card title={t('On this device')}>
      <Facts
        facts={[
          [
            t('Sections'),
            hasAllSections ? t('All sections') : ownSections.map(({ name }) => name).join(', '),
          ],
          [
            t('Seasons'),
            since ? t('From {{day}}. Earlier ones are read online.', { day: formatDay(since) }) : t('All'),
          ],
        ]}
      />
    </Card>
  );
}
