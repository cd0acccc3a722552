import { quotaFrom } from '@trace/domain/claims/quota';
import { estimates } from '@trace/domain/claims/records';
import { toGrams } from '@trace/domain/values/quantity';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { formatQuantity, shownUnit, wholeKg } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { useQuotaRecords } from './queries';

/** On the purchase form: what the producer may still deliver with a claim. */
export function RemainingQuota({
  producer_id,
  commodity_id,
  date,
  net_kg,
}: {
  producer_id: string;
  commodity_id: string;
  date: string;
  net_kg: number;
}): ReactNode {
  const records = useQuotaRecords(producer_id);
  const { reads, commodity } = useWorkplace();
  const quota = records && reads(estimates) && quotaFrom(records, { commodity_id, date });
  if (!quota) return null;
  const unit = shownUnit(commodity(commodity_id));
  const over_g = toGrams(net_kg || 0) - quota.remaining_g;
  if (over_g <= 0)
    return (
      <Text variant="small">
        {t('{{remaining}} of the estimate is left this season.', {
          remaining: wholeKg(quota.remaining_g, unit),
        })}
      </Text>
    );
  return (
    <Notice tone="warn">
      {t('{{over}} is over the harvest estimate. It is bought, but earns no certified share.', {
        over: formatQuantity(over_g, unit),
      })}
    </Notice>
  );
}
