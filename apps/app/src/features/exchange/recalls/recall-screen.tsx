import { releaseLots } from '@trace/domain/exchange/recall';
import type { Recall } from '@trace/domain/ledger/records';
import { useLocalSearchParams } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactNode } from 'react';
import { useListing } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { shipmentCells, useLotCells } from '~/features/ledger/lot-cells';
import { LotChooser } from '~/features/ledger/lot-chooser';
import { lotItem, selectLots } from '~/features/ledger/lot-rows';
import { shipmentItem } from '~/features/ledger/shipment-rows';
import { Whereabouts } from '~/features/ledger/whereabouts';
import { ReasonDialog } from '~/forms/reason-dialog';
import { formatMoment, formatNumber, formatQuantity } from '~/i18n/format';
import { plural, t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { names, useHeldLots, useHeldProcesses, useRecall, useRecalledShipments } from './queries';
import { RecalledSales } from './recalled-sales';

export const sayIssuer = ({ direction }: Recall): string =>
  direction === 'out' ? t('Issued by you') : t('From up the chain');

const sayRelease = (count: number): string =>
  plural(count, 'Release {{count}} lot', 'Release {{count}} lots');

function RecallPage({ recall }: { recall: Recall }): ReactNode {
  const { id, reached } = recall;
  const [releasing, setReleasing] = useState<string[]>([]);
  const [isChoosing, setChoosing] = useState(false);
  const affected = useListing(
    ['recalled lots', id],
    (db) => selectLots(db).where(names('lots.recall_ids', id)).orderBy('lots.remaining_g', 'desc'),
    25,
  );
  const held = useHeldLots(id) ?? [];
  const shipped = useRecalledShipments(id);
  const running = useHeldProcesses(id);
  const lotCells = useLotCells();
  const mayRelease = useWorkplace().can(releaseLots) && held.length > 0;

  return (
    <Screen
      title={t('Recall')}
      subtitle={sayIssuer(recall)}
      back="/recalls"
      primary={mayRelease && { label: t('Release lots'), icon: LockOpen, onPress: () => setChoosing(true) }}
    >
      <Notice tone={held.length > 0 ? 'bad' : 'neutral'}>{recall.notice}</Notice>
      <Card>
        <Facts
          facts={[
            [t('Batch'), recall.batch],
            [t('Issued'), formatMoment(recall.at)],
            [
              t('Lots in stock on hold'),
              formatNumber(held.filter(({ remaining_g }) => remaining_g > 0).length),
            ],
            [
              t('Other organizations told'),
              recall.direction === 'out' &&
                (reached === null ? t('At the next sync') : formatNumber(reached)),
            ],
            [t('Reason'), recall.reason],
          ]}
        />
      </Card>
      {Boolean(running.total) && (
        <RowsCard
          title={t('Processes on hold')}
          listing={running}
          item={(process) => ({
            icon: Hourglass,
            title: process.name,
            trailing: <Text variant="strong">{formatQuantity(process.input_g)}</Text>,
            href: `/processes/${process.id}`,
          })}
          empty=""
        />
      )}
      <Whereabouts of={[id]} among={names('lots.recall_ids', id)} />
      <RecalledSales recall={recall} />
      <RowsCard
        title={t('Your affected lots')}
        listing={affected}
        exported={lotCells}
        item={(lot) => ({ ...lotItem(lot), href: `/lots/${lot.id}` })}
        empty={t('None of it has reached your stock yet.')}
      />
      {Boolean(shipped.total) && (
        <RowsCard
          title={t('Affected shipments')}
          listing={shipped}
          exported={shipmentCells}
          item={(row) => ({ ...shipmentItem(row), href: `/shipments/${row.id}` })}
          empty=""
        />
      )}
      {isChoosing && (
        <LotChooser
          among={(db) => selectLots(db).where(names('lots.hold_ids', id)).orderBy('lots.remaining_g', 'desc')}
          chosen={[]}
          sayUse={sayRelease}
          onChoose={(lots) => setReleasing(lots.map((lot) => lot.id))}
          onClose={() => setChoosing(false)}
        />
      )}
      {releasing.length > 0 && (
        <ReasonDialog
          label={sayRelease(releasing.length)}
          text={t(
            'They can be used and sold again, and their public pages drop the notice. Your reason stays in their history.',
          )}
          command={releaseLots}
          data={{ recall_id: id, lot_ids: releasing }}
          onClose={() => setReleasing([])}
        />
      )}
    </Screen>
  );
}

export function RecallDetail({ id }: { id: string }): ReactNode {
  const found = useRecall(id);
  return (
    <Found record={found} back="/recalls">
      {(recall) => <RecallPage key={id} recall={recall} />}
    </Found>
  );
}

export function RecallScreen(): ReactNode {
  return <RecallDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
