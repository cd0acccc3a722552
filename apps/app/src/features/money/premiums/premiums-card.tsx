import { periodWithKey } from '@trace/domain/base/seasons/periods';
import { distributePremium } from '@trace/domain/money/premiums';
import { useState, type ReactNode } from 'react';
import { useCalendar } from '~/data/calendar';
import { useWorkplace } from '~/data/workplace';
import { dotted, formatMoney, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { dateCell, moneyCells, quantityCells } from '~/ui/exported';
import { RowsCard } from '~/ui/rows-card';
import { Text } from '~/ui/text';
import { PremiumDialog } from './premium-dialog';
import { usePremiums } from './queries';

export function PremiumsCard(): ReactNode {
  const { can, commodity, hasAllSections } = useWorkplace();
  const [isOpen, setOpen] = useState(false);
  const seasons = useCalendar();
  const listing = usePremiums();
  return (
    <>
      <RowsCard
        title={t('Premiums')}
        action={
          can(distributePremium) &&
          hasAllSections && { label: t('Distribute a premium'), onPress: () => setOpen(true) }
        }
        listing={listing}
        exported={(premium) => ({
          [t('Date')]: dateCell(premium.at),
          [t('Commodity')]: commodity(premium.commodity_id)?.name,
          [t('Season')]: periodWithKey(seasons, premium.season)?.name,
          [t('Producers')]: premium.producer_count,
          ...quantityCells(premium.certified_g, 'kg'),
          ...moneyCells(premium.amount, premium.currency),
          [t('Taken back')]: premium.reversed_on && dateCell(premium.reversed_on),
        })}
        empty={t('No premium has been distributed yet.')}
        item={({ id, commodity_id, season, producer_count, certified_g, amount, currency, reversed_on }) => ({
          href: `/payments/premiums/${id}`,
          title: dotted(commodity(commodity_id)?.name, periodWithKey(seasons, season)?.name),
          detail: dotted(
            plural(producer_count, '{{count}} producer', '{{count}} producers'),
            formatQuantity(certified_g),
            reversed_on && t('Taken back'),
          ),
          trailing: <Text variant="strong">{formatMoney(amount, currency)}</Text>,
        })}
      />
      {isOpen && <PremiumDialog seasons={seasons} onClose={() => setOpen(false)} />}
    </>
  );
}
