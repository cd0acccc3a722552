import { Found } from '~/ui/found';
import type { LocalDb } from '@trace/device/storage/tables';
import { router, useLocalSearchParams } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useEffect, useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { SyncBadge } from '~/features/base/sync-badge';
import { sayProducer } from '~/features/farms/producers/labels';
import { ClaimBadges } from '~/features/ledger/claim-badges';
import { LotLabel } from '~/features/ledger/lot-label';
import { PrintLabelButton } from '~/features/ledger/lot-labels';
import { selectLots, type LotRow } from '~/features/ledger/lot-rows';
import { sayAmount, sayNet, selectPurchases, type PurchaseRow } from '~/features/ledger/purchase-rows';
import { PayBalance } from '~/features/money/balance-at-scale';
import { SlipDialog } from '~/features/money/slip-dialog';
import { receiptOf } from '~/features/money/slips';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { useIsJustShown } from '~/ui/double-tap';
import { Item } from '~/ui/item';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { PurchaseForm } from './purchase-form';

interface Saved {
  lot: LotRow;
  purchase: PurchaseRow | undefined;
}

async function readSaved(db: LocalDb, lotId: string | undefined): Promise<Saved | undefined> {
  const lot = lotId && (await selectLots(db).where('lots.id', '=', lotId).executeTakeFirst());
  if (!lot) return undefined;
  return {
    lot,
    purchase: await selectPurchases(db).where('purchases.lot_id', '=', lot.id).executeTakeFirst(),
  };
}

function PurchaseSaved({ lot, purchase, onNext }: Saved & { onNext: () => void }): ReactNode {
  const [showsReceipt, setShowsReceipt] = useState(false);
  const next = { label: t('Next purchase'), icon: Plus, onPress: onNext, disabled: useIsJustShown() };
  return (
    <Screen kind="form" title={t('Purchase saved')} back="/purchases" primary={next}>
      {purchase && (
        <Notice tone="good" title={sayProducer(purchase.producer) ?? ''}>
          {dotted(sayNet(purchase), sayAmount(purchase), purchase.paid ? t('Paid') : t('Not paid yet'))}
        </Notice>
      )}
      {purchase && !purchase.seller_name && <PayBalance {...purchase} />}
      {purchase?.seller_name && lot.sync_state !== 'synced' && (
        <Notice>
          {t(
            'The server decides whether they are certified when this syncs. Keep these goods apart until then.',
          )}
        </Notice>
      )}
      <ClaimBadges goods={lot} />
      <LotLabel lot={lot} />
      <PrintLabelButton lot={lot} />
      {showsReceipt && <SlipDialog id={lot.id} read={receiptOf} onClose={() => setShowsReceipt(false)} />}
      <Card list>
        <Item icon={ReceiptText} title={t('Receipt')} opens onPress={() => setShowsReceipt(true)} />
        <Item
          icon={Package}
          title={t('Open the lot')}
          detail={t('Its trace, history and public page')}
          href={`/lots/${lot.id}`}
          trailing={lot.sync_state !== 'synced' && <SyncBadge state={lot.sync_state} />}
        />
      </Card>
    </Screen>
  );
}

/**
 * Shows the purchase form and, after saving, the lot's label. The lot's id goes into the address so that a
 * reload keeps the label. That is done only once the label is showing, because a change of address renders
 * the whole app again.
 */
export function PurchaseScreen(): ReactNode {
  const { producer, saved } = useLocalSearchParams<{ producer?: string; saved?: string }>();
  const [justSaved, setJustSaved] = useState<string>();
  const lotId = saved ?? justSaved;
  const found = useLocal(['saved purchase', lotId], (db) => readSaved(db, lotId));
  const shownId = found?.lot.id;
  if (saved && justSaved) setJustSaved(undefined);
  useEffect(() => {
    if (saved || !shownId) return undefined;
    const timer = setTimeout(() => router.setParams({ saved: shownId, producer: undefined }));
    return () => clearTimeout(timer);
  }, [saved, shownId]);
  function next(): void {
    setJustSaved(undefined);
    router.setParams({ saved: undefined, producer: undefined });
  }

  if (!lotId) return <PurchaseForm producerId={producer} onSaved={setJustSaved} />;
  return (
    <Found record={found} id={lotId} back="/purchases">
      {(read) => <PurchaseSaved {...read} onNext={next} />}
    </Found>
  );
}
