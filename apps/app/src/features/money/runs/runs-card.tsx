import { runCode } from '@trace/domain/money/runs';
import type { ReactNode } from 'react';
import { dotted, formatDay } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { RowsCard } from '~/ui/rows-card';
import { Badge } from '~/ui/status';
import { RUN_LOOKS } from './looks';
import { usePaymentRuns } from './queries';

export function RunsCard(): ReactNode {
  const listing = usePaymentRuns();
  if (!listing.total) return null;
  return (
    <RowsCard
      title={t('Payment runs')}
      listing={listing}
      item={({ id, date, line_count, state }) => ({
        title: formatDay(date),
        detail: dotted(runCode(id), plural(line_count, '{{count}} producer', '{{count}} producers')),
        trailing: <Badge {...RUN_LOOKS[state]} />,
        href: `/payments/runs/${id}`,
      })}
      empty=""
    />
  );
}
