import { uncoveredStandards } from '@trace/domain/certification/claims';
import type { ReactNode } from 'react';
import { useToday } from '~/data/today';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { useCertificates, useStandings } from '../queries';

export function KeepApart(): ReactNode {
  return (
    <Notice tone="warn" title={t('No claim, as the group’s certificate has ended')}>
      {t('Keep these bags apart. A renewal can still give them their claim.')}
    </Notice>
  );
}

/** On the purchase form, where the producer's status would otherwise promise a claim. */
export function UncoveredPurchase({ producerId }: { producerId: string }): ReactNode {
  const [history = [], held = [], today] = [useStandings(producerId), useCertificates(), useToday()];
  return uncoveredStandards(history, held, today).length > 0 && <KeepApart />;
}
