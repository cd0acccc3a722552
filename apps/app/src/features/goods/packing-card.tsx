import { buildPallets } from '@trace/domain/goods/pallets';
import { casesIn, type Pack } from '@trace/domain/ledger/pieces';
import { weightOf } from '@trace/domain/ledger/weight';
import { sayElements } from '@trace/domain/values/gs1';
import Layers from 'lucide-react-native/icons/layers';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSyncStatus } from '~/data/device';
import { useWorkplace } from '~/data/workplace';
import { useLabelLines } from '~/features/ledger/label-lines';
import type { LotRow } from '~/features/ledger/lot-rows';
import { sayAmount, sayCases } from '~/features/ledger/pieces';
import { formatDay } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Row } from '~/ui/layout';
import { tryAction } from '~/ui/overlays';
import { Text } from '~/ui/text';
import { PAPER, radius } from '~/ui/theme';
import { drawBarcode } from './barcode';
import { batchHref } from './batch-rows';
import { caseLabel, palletLabel, printGoodsLabels, type GoodsLabel } from './goods-labels';
import { PalletsDialog } from './pallets-dialog';

/** The label of a lot's outermost packing: its pallet or, without one, its cases. */
export function useGoodsLabel(): (lot: LotRow) => GoodsLabel {
  const { publicUrl = '' } = useSyncStatus();
  const linesOf = useLabelLines();
  return (lot) => (lot.pack?.sscc ? palletLabel : caseLabel)(publicUrl, lot, linesOf(lot).claim);
}

/** What a packed lot is in pieces and cases, and the way to its batch. */
export function PackingCard({
  lot,
  pack,
  isMovable,
}: {
  lot: LotRow;
  pack: Pack;
  isMovable: boolean;
}): ReactNode {
  const { can } = useWorkplace();
  const [isStacking, setStacking] = useState(false);
  const mayStack = isMovable && can(buildPallets) && !pack.sscc && casesIn(pack, lot.remaining_g).cases > 0;
  return (
    <Card
      title={pack.sscc ? t('Pallet') : t('Finished goods')}
      action={{ label: t('Open the batch'), href: batchHref(lot) }}
    >
      <Facts
        facts={[
          [t('Batch'), lot.batch],
          [t('Best before'), lot.best_before && formatDay(lot.best_before)],
          [t('Pieces'), sayAmount(lot, lot.state === 'consumed' ? 0 : weightOf(lot))],
          [t('In cases'), lot.state !== 'consumed' && sayCases(pack, weightOf(lot))],
          [t('GTIN'), pack.gtin],
        ]}
      />
      {/*
        An SSCC's 18 digits need a whole row. It is left out where it is also the lot's code, as it is for the
        organization that built the pallet.
      */}
      {pack.sscc && pack.sscc !== lot.code && <Facts facts={[['SSCC', pack.sscc]]} />}
      {mayStack && (
        <Row>
          <Button label={t('Build pallets')} icon={Layers} onPress={() => setStacking(true)} />
        </Row>
      )}
      {isStacking && <PalletsDialog lot={lot} pack={pack} onClose={() => setStacking(false)} />}
    </Card>
  );
}

/** The barcodes of a lot's pallet or cases, and the button that prints them. */
export function GoodsBarcodes({ lot }: { lot: LotRow }): ReactNode {
  const label = useGoodsLabel()(lot);
  if (!lot.pack?.per_case) return null;
  return (
    <>
      {label.barcodes.map((elements) => {
        const { path, modules } = drawBarcode(elements);
        const words = sayElements(elements);
        return (
          <View key={words} style={{ padding: 12, borderRadius: radius.card, backgroundColor: PAPER.ground }}>
            <Svg aria-hidden width="100%" height={56} viewBox={`0 0 ${modules} 1`} preserveAspectRatio="none">
              <Path d={path} fill={PAPER.ink} />
            </Svg>
            <Text variant="small" align="center" style={{ color: PAPER.ink }}>
              {words}
            </Text>
          </View>
        );
      })}
      <Button
        label={lot.pack.sscc ? t('Print pallet label') : t('Print case label')}
        icon={Printer}
        onPress={() => tryAction(() => printGoodsLabels([label]))}
      />
    </>
  );
}
