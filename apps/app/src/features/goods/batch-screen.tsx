import { issueRecall } from '@trace/domain/exchange/recall';
import { useLocalSearchParams } from 'expo-router';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useLotCells } from '~/features/ledger/lot-cells';
import { lotItem } from '~/features/ledger/lot-rows';
import { Whereabouts } from '~/features/ledger/whereabouts';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import type { BatchRow } from './batch-rows';
import { printGoodsLabels } from './goods-labels';
import { useGoodsLabel } from './packing-card';
import { isOfBatch, useBatchOfLot, useLotsOfBatch, usePalletsOfBatch } from './queries';

function BatchPage({ row }: { row: BatchRow }): ReactNode {
  const { can } = useWorkplace();
  const labelOf = useGoodsLabel();
  const { batch, commodity_id } = row;
  const lots = useLotsOfBatch(row);
  const pallets = usePalletsOfBatch(row);
  return (
    <Screen
      title={t('Batch {{batch}}', { batch })}
      subtitle={row.commodity}
      back="/batches"
      primary={
        Boolean(pallets?.length) && {
          label: t('Print pallet labels'),
          icon: Printer,
          onPress: () => tryAction(() => printGoodsLabels((pallets ?? []).map(labelOf))),
        }
      }
      actions={[
        can(issueRecall) && {
          label: t('Recall'),
          icon: OctagonAlert,
          href: `/recalls/new?batch=${encodeURIComponent(`${commodity_id} ${batch}`)}`,
        },
      ]}
    >
      <Card>
        <Facts
          facts={[
            [t('Pieces'), formatNumber(row.total)],
            [t('In stock'), formatNumber(row.in_stock)],
            [t('On hold'), row.on_hold > 0 && formatNumber(row.on_hold)],
            [t('Best before'), row.best_before && formatDay(row.best_before)],
            [t('Date'), formatDay(row.made_at)],
          ]}
        />
      </Card>
      <Whereabouts of={[batch, commodity_id]} among={isOfBatch(row)} />
      <RowsCard
        title={t('Lots and pallets')}
        listing={lots}
        exported={useLotCells()}
        item={(lot) => ({
          ...lotItem(lot),
          detail: dotted(lot.pack?.sscc && t('Pallet'), lot.facility),
          href: `/lots/${lot.id}`,
        })}
        empty=""
      />
    </Screen>
  );
}

export function BatchScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const found = useBatchOfLot(id);
  return (
    <Found record={found} back="/batches">
      {(row) => <BatchPage row={row} />}
    </Found>
  );
}
