import { noteBuyersTold } from '@trace/domain/exchange/recall';
import type { Recall } from '@trace/domain/ledger/records';
import type { ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { sayAmount } from '~/features/ledger/pieces';
import { dotted, formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { dateCell, quantityCells } from '~/ui/exported';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { selectSales, type Sale } from './queries';

const sayBuyer = ({ partner, note }: Sale): string => partner ?? note ?? t('A buyer without a name');

/** Who bought recalled goods. Partners get the notice by themselves, and the others must be told. */
export function RecalledSales({ recall: { id, buyers_told_at } }: { recall: Recall }): ReactNode {
  const device = useDevice();
  const { can, user } = useWorkplace();
  const sales = useListing(['recalled sales', id], (db) => selectSales(db, id), 10);
  if (!sales.total) return null;
  const done = {
    label: t('I have seen to it'),
    onPress: () => tryAction(() => device.run(noteBuyersTold, { recall_id: id })),
  };
  const hasOutsiders = sales.rows?.some(({ to_org_id }) => !to_org_id);
  return (
    <>
      {buyers_told_at ? (
        <Notice tone="neutral">
          {t('The buyers were told on {{day}}.', { day: formatDay(buyers_told_at) })}
        </Notice>
      ) : (
        <Notice
          tone="warn"
          title={t('Recalled goods were sold on')}
          action={can(noteBuyersTold) && user.facility_ids.length === 0 ? done : undefined}
        >
          {hasOutsiders
            ? t('No notice reaches buyers outside the platform. Tell them yourself.')
            : t('Your partners have got the notice. Check that they have read it.')}
        </Notice>
      )}
      <RowsCard
        title={t('Who bought it')}
        listing={sales}
        exported={(sale) => ({
          [t('Buyer')]: sayBuyer(sale),
          [t('Office phone or email')]: sale.contact,
          [t('Lot')]: sale.code,
          ...quantityCells(sale.qty_g, sale.unit),
          [t('Sent')]: dateCell(sale.at),
          [t('Reference')]: sale.reference,
        })}
        item={(sale) => ({
          title: sayBuyer(sale),
          detail: dotted(
            !sale.to_org_id && t('Outside the platform'),
            sale.contact,
            sale.code,
            formatDay(sale.at),
            sale.reference,
          ),
          trailing: <Text variant="strong">{sayAmount(sale, sale.qty_g)}</Text>,
          href: `/lots/${sale.id}`,
        })}
        empty=""
      />
    </>
  );
}
