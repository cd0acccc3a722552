import { issueRecall } from '@trace/domain/exchange/recall';
import { useLocalSearchParams } from 'expo-router';
import { sql } from 'kysely';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useListing, useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { useLotCells } from '~/features/ledger/lot-cells';
import { lotItem, selectLots } from '~/features/ledger/lot-rows';
import { Whereabouts } from '~/features/ledger/whereabouts';
import { dotted, formatDay, formatNumber } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { selectBatches, type BatchRow } from './batch-rows';
import { printGoodsLabels } from './goods-labels';
import { useGoodsLabel } from './packing-card';

function BatchPage({ row }: { row: BatchRow }): ReactNode {
  const [{ can }, labelOf, { batch, commodity_id }] = [useWorkplace(), useGoodsLabel(), row];
  const among = sql<boolean>`lots.batch = ${batch} and lots.commodity_id = ${commodity_id}`;
  const lots = useListing(
    ['batch lots', batch, commodity_id],
    (db) => selectLots(db).where(among).orderBy('lots.made_at').orderBy('lots.code'),
    25,
  );
  const pallets = useLocal(['batch pallets', batch, commodity_id], (db) =>
    selectLots(db)
      .where(among)
      .where(sql<boolean>`lots.remaining_g > 0 and lots.pack ->> 'sscc' is not null`)
      .execute(),
  );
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
      <Whereabouts of={[batch, commodity_id]} among={among} />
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
  const found = useLocal(['batch', id], (db) =>
    selectBatches(db)
      .where(
        sql<boolean>`(lots.batch, lots.commodity_id) = (select batch, commodity_id from lots where id = ${id})`,
      )
      .executeTakeFirst(),
  );
  return (
    <Found record={found} back="/batches">
      {(row) => <BatchPage row={row} />}
    </Found>
  );
}
