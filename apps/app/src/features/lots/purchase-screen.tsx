import { router, useLocalSearchParams } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { SlipDialog } from '~/features/payments/slip-dialog';
import { receiptOf } from '~/features/payments/slips';
import { ClaimBadges } from '~/features/certification/claim-badges';
import { SyncBadge } from '~/features/sync/sync-badge';
import { dotted, formatQuantity } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card, Item } from '~/ui/card';
import { Found, Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { LotLabel } from './lot-label';
import { useLot } from './lot-rows';
import { PurchaseForm } from './purchase-form';
import { sayAmount, selectPurchases } from './purchase-rows';

function PurchaseSaved({ lotId }: { lotId: string }): ReactNode {
  const purchase = useLocal(['purchase of', lotId], (db) =>
    selectPurchases(db).where('purchases.lot_id', '=', lotId).executeTakeFirst(),
  );
  const [showsReceipt, setShowsReceipt] = useState(false);
  const next = {
    label: t('Next purchase'),
    icon: Plus,
    onPress: () => router.setParams({ saved: undefined }),
  };
  return (
    <Found record={useLot(lotId)} back="/purchases">
      {(lot) => (
        <Screen kind="form" title={t('Purchase saved')} back="/purchases" primary={next}>
          {purchase && (
            <Notice tone="good" title={purchase.producer ?? ''}>
              {dotted(
                formatQuantity(purchase.net_g),
                sayAmount(purchase),
                purchase.paid ? t('Paid') : t('Not paid yet'),
              )}
            </Notice>
          )}
          <ClaimBadges claims={lot.claims} />
          <LotLabel lot={lot} />
          {showsReceipt && <SlipDialog id={lotId} read={receiptOf} onClose={() => setShowsReceipt(false)} />}
          <Card list>
            <Item icon={ReceiptText} title={t('Receipt')} onPress={() => setShowsReceipt(true)} />
            <Item
              icon={Package}
              title={t('Open the lot')}
              href={`/lots/${lot.id}`}
              trailing={lot.sync_state !== 'synced' && <SyncBadge state={lot.sync_state} />}
            />
          </Card>
        </Screen>
      )}
    </Found>
  );
}

/** The form, then the label. The saved lot is in the address, so that a reload does not lose the label. */
export function PurchaseScreen(): ReactNode {
  const { producer, saved } = useLocalSearchParams<{ producer?: string; saved?: string }>();
  if (saved) return <PurchaseSaved lotId={saved} />;
  return (
    <PurchaseForm
      producerId={producer}
      onSaved={(lotId) => router.setParams({ saved: lotId, producer: undefined })}
    />
  );
}
