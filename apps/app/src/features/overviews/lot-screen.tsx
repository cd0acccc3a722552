import { sayIngredient } from '@trace/domain/ledger/ingredient';
import { isInStock } from '@trace/domain/ledger/ledger';
import { transferLot } from '@trace/domain/ledger/send';
import { useLocalSearchParams } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Globe from 'lucide-react-native/icons/globe';
import Merge from 'lucide-react-native/icons/merge';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Truck from 'lucide-react-native/icons/truck';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { useHasEudr } from '~/data/eudr';
import { useSupplier } from '~/data/suppliers';
import { useWorkplace } from '~/data/workplace';
import { SyncBadge } from '~/features/base/sync-badge';
import { PurchaseCard } from '~/features/buying/purchase-card';
import { ClaimBreakdown } from '~/features/claims/claim-breakdown';
import { ClaimChangeNotice } from '~/features/claims/claim-changes';
import { CreditSaleCard } from '~/features/credits/credit-sale-card';
import { DocumentsCard, SellersDocuments } from '~/features/documents/documents-card';
import { LotEudr } from '~/features/eudr/lot-eudr';
import { LotQuality } from '~/features/exchange/quality';
import { DispatchDialog, TransferDialog } from '~/features/exchange/send-dialogs';
import { SupplierDeclaration } from '~/features/exchange/supplier-declaration';
import { sayProducer } from '~/features/farms/producers/labels';
import { GoodsBarcodes, PackingCard } from '~/features/goods/packing-card';
import { ClaimBadges } from '~/features/ledger/claim-badges';
import { HoldNotices } from '~/features/ledger/hold-notices';
import { MAKER_LABELS } from '~/features/ledger/labels';
import { LotCorrections } from '~/features/ledger/lot-corrections';
import { LotFields } from '~/features/ledger/lot-fields';
import { LotHistory } from '~/features/ledger/lot-history';
import { LotLabel, usePublicPage } from '~/features/ledger/lot-label';
import { PrintLabelButton } from '~/features/ledger/lot-labels';
import { lookOf, sayLotQuantity, useLot, type LotRow } from '~/features/ledger/lot-rows';
import { sayMeasures } from '~/features/ledger/measure-fields';
import { sayAmount } from '~/features/ledger/pieces';
import { useAreClaimsSettled } from '~/features/ledger/settled';
import { Downstream, Upstream } from '~/features/ledger/trace/trace-views';
import {
  countryName,
  dotted,
  formatBothWays,
  formatDay,
  formatQuantity,
  formatShare,
  shownUnit,
} from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Column, Row } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Badge, Notice } from '~/ui/status';
import { Tabs } from '~/ui/tabs';
import { useLayout } from '~/ui/theme';

type View = 'upstream' | 'claim' | 'downstream' | 'history' | 'eudr' | 'documents' | 'label';

function Summary({ lot, worksHere }: { lot: LotRow; worksHere: boolean }): ReactNode {
  const { facility } = useWorkplace();
  const { isPhone } = useLayout();
  const isSettled = useAreClaimsSettled();
  const supplier = useSupplier(lot.supplier_id);
  const ingredient = lot.ingredient_share < 1 && sayIngredient(lot.ingredient, t);
  const claims = <ClaimBadges goods={lot} />;
  return (
    <Card>
      <Row>
        <Row fill wrap>
          <Badge {...lookOf(lot)} />
          <SyncBadge state={lot.sync_state} />
          {!isPhone && claims}
        </Row>
        <LotCorrections lot={lot} worksHere={worksHere} />
      </Row>
      {isPhone && claims}
      <Facts
        facts={[
          [
            t('Remaining'),
            lot.pack ? sayAmount(lot, lot.remaining_g) : formatBothWays(lot.remaining_g, shownUnit(lot)),
          ],
          [t('Started with'), sayAmount(lot, lot.started_g)],
          [
            t('Last weighed'),
            lot.last_g !== null && lot.state !== 'dispatched' && formatQuantity(lot.last_g, shownUnit(lot)),
          ],
          [t('Dispatched'), lot.state === 'dispatched' && sayLotQuantity(lot)],
          [t('Relevant ingredient'), ingredient && dotted(ingredient, formatShare(lot.ingredient_share))],
          [
            ingredient ? t('Certified share of it') : t('Certified share'),
            isSettled && formatShare(lot.certified_share),
          ],
          [isInStock(lot) ? t('Location') : t('Last at'), lot.facility],
          [t('Destination'), facility(lot.to_facility)?.name],
          [t('Producer'), sayProducer(lot.producer)],
          [t('Supplier'), supplier?.name ?? lot.supplier],
          [t('Declared origin'), lot.declared_country && countryName(lot.declared_country)],
          [t('Bags and moisture'), sayMeasures(lot)],
          [t(MAKER_LABELS[lot.made_by]), formatDay(lot.made_at)],
        ]}
      />
    </Card>
  );
}

function LotPage({ lot }: { lot: LotRow }): ReactNode {
  const { can, ownFacilities } = useWorkplace();
  const publicPage = usePublicPage(lot.id);
  const { hasAllSections } = useWorkplace();
  const eudr = useHasEudr() && hasAllSections ? [{ value: 'eudr' as const, label: t('EUDR') }] : [];
  const asked = useLocalSearchParams().view;
  const [view, setView] = useState<View>(
    asked === 'claim' || (asked === 'eudr' && eudr.length > 0) ? asked : 'upstream',
  );
  const [sending, setSending] = useState<'transfer' | 'dispatch'>();
  const worksAt = (facilityId: string | null): boolean =>
    can(transferLot) && ownFacilities.some(({ id }) => id === facilityId);
  const isMovable = isInStock(lot) && lot.hold_ids.length === 0 && worksAt(lot.facility_id);
  const isStandIn = lot.made_by === 'receipt' && lot.supplier === null && lot.sync_state !== 'synced';
  const receive = worksAt(lot.to_facility) && {
    label: t('Receive'),
    icon: ScanLine,
    href: `/lots/receive?lot=${lot.id}`,
  };

  return (
    <Screen
      title={lot.code}
      subtitle={dotted(lot.commodity, lot.grade, lot.by_product && t('By-product'))}
      back="/lots"
      primary={
        isMovable ? { label: t('Transfer'), icon: Truck, onPress: () => setSending('transfer') } : receive
      }
      actions={[
        isMovable && { label: t('Blend or process'), icon: Merge, href: `/lots/transform?lot=${lot.id}` },
        isMovable && { label: t('Dispatch'), icon: ArrowUpRight, onPress: () => setSending('dispatch') },
      ]}
    >
      {lot.hold_ids.length > 0 && <HoldNotices recallIds={lot.hold_ids} />}
      <ClaimChangeNotice lot={lot} onWhy={() => setView('claim')} />
      <Summary lot={lot} worksHere={worksAt(lot.facility_id)} />
      {lot.pack && lot.state !== 'reversed' && (
        <PackingCard lot={lot} pack={lot.pack} isMovable={isMovable} />
      )}
      <CreditSaleCard lot={lot} />
      <LotFields lot={lot} mayEdit={worksAt(lot.facility_id)} />
      {lot.made_by === 'intake' && <SupplierDeclaration lotId={lot.id} />}
      {lot.made_by === 'purchase' && <PurchaseCard lotId={lot.id} />}
      <LotQuality lot={lot} worksHere={worksAt(lot.facility_id)} />
      <Tabs
        value={view}
        onChange={setView}
        options={[
          { value: 'upstream', label: t('Upstream') },
          { value: 'downstream', label: t('Downstream') },
          { value: 'claim', label: t('Certification') },
          { value: 'history', label: t('History') },
          ...eudr,
          { value: 'documents', label: t('Documents') },
          { value: 'label', label: t('QR label') },
        ]}
      />
      {view === 'upstream' && <Upstream lot={lot} />}
      {view === 'downstream' && <Downstream lot={lot} />}
      {view === 'claim' && <ClaimBreakdown lot={lot} />}
      {view === 'eudr' && <LotEudr lot={lot} />}
      {view === 'documents' && (
        <>
          <DocumentsCard owner={{ lot_id: lot.id }} />
          <SellersDocuments path={`lots/${lot.id}`} />
        </>
      )}
      {view === 'history' && <LotHistory lot={lot} />}
      {view === 'label' && lot.state === 'reversed' && (
        <Notice tone="neutral">{t('This lot was undone. Take its labels off the goods.')}</Notice>
      )}
      {view === 'label' && isStandIn && (
        <Notice>
          {t('Keep the label that came with the goods. This code only stands in until the sender syncs.')}
        </Notice>
      )}
      {view === 'label' && lot.state !== 'reversed' && !isStandIn && (
        <Column gap={12} style={{ maxWidth: 420 }}>
          <LotLabel lot={lot} />
          <PrintLabelButton lot={lot} />
          <GoodsBarcodes lot={lot} />
          <Button
            label={t('Open the public page')}
            icon={Globe}
            onPress={() => Linking.openURL(publicPage)}
          />
        </Column>
      )}
      {sending === 'transfer' && <TransferDialog lot={lot} onClose={() => setSending(undefined)} />}
      {sending === 'dispatch' && <DispatchDialog lot={lot} onClose={() => setSending(undefined)} />}
    </Screen>
  );
}

export function LotDetail({ id }: { id: string }): ReactNode {
  return (
    <Found record={useLot(id)} subject={id} back="/lots">
      {(lot) => <LotPage key={lot.id} lot={lot} />}
    </Found>
  );
}

export function LotScreen(): ReactNode {
  return <LotDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
