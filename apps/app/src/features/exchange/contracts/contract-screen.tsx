import { judgeClaims } from '@trace/domain/claims/custody';
import { answerContract, contractCommands } from '@trace/domain/exchange/contracts/commands';
import { dispatchDelivery } from '@trace/domain/exchange/dispatch';
import { nameKey } from '@trace/domain/base/names';
import { dayIn } from '@trace/domain/values/calendar';
import { localAmountOf } from '@trace/domain/values/local-unit';
import { amountFor } from '@trace/domain/values/money';
import { useLocalSearchParams } from 'expo-router';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Ban from 'lucide-react-native/icons/ban';
import Handshake from 'lucide-react-native/icons/handshake';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useListing } from '~/data/queries';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { CommodityField } from '~/features/base/fields';
import { shipmentCells } from '~/features/ledger/lot-cells';
import { selectShipments, shipmentItem, type ShipmentRow } from '~/features/ledger/shipment-rows';
import { useStandards } from '~/features/standards/queries';
import { FormDialog } from '~/forms/form-dialog';
import { sayPrice } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatDay, formatMoney } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { Found } from '~/ui/found';
import { Row } from '~/ui/layout';
import { confirm, tryAction } from '~/ui/overlays';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Badge, Meter, Notice } from '~/ui/status';
import { Text } from '~/ui/text';
import { ContractEditor } from './contract-editor';
import { contractLook } from './labels';
import { useContract, useContractQuantity, type ContractRow } from './queries';

export const sayParty = ({ direction, party: partner }: ContractRow): string =>
  direction === 'in' ? t('From {{partner}}', { partner }) : t('To {{partner}}', { partner });

function AgreeDialog({ contract, onClose }: { contract: ContractRow; onClose: () => void }): ReactNode {
  const { id, revision, commodity_name } = contract;
  const { liveCommodities } = useWorkplace();
  const namesake = liveCommodities.find(({ name }) => nameKey(name) === nameKey(commodity_name));
  const form = useCommandForm({
    command: answerContract,
    draft: false,
    defaults: { id, revision, agrees: true, commodity_id: contract.commodity_id ?? namesake?.id },
    onSaved: onClose,
  });
  return (
    <FormDialog
      form={form}
      title={t('Contract {{reference}}', { reference: contract.reference })}
      save={t('Agree')}
      onClose={onClose}
    >
      <Text color="muted">
        {t('{{partner}} sees that you agree to these terms.', { partner: contract.party })}
      </Text>
      {liveCommodities.length > 0 && (
        <CommodityField form={form} label={t('Your name for {{name}}', { name: commodity_name })} optional />
      )}
    </FormDialog>
  );
}

function Shipments({ contract }: { contract: ContractRow }): ReactNode {
  const { org } = useWorkplace();
  const standards = useStandards() ?? [];
  const listing = useListing(
    ['contract shipments', contract.id],
    (db) =>
      selectShipments(db).where('shipments.contract_id', '=', contract.id).orderBy('shipments.at', 'desc'),
    20,
  );
  /**
   * Says how a shipment departs from the contract's terms. Such a shipment still counts as delivered, since
   * it is for the two sides to decide whether to take it.
   */
  function offTerms({ at, claims, state }: ShipmentRow): string {
    if (state === 'cancelled' || state === 'refused') return '';
    const day = dayIn(org.time_zone, at);
    const { standard_id, starts, ends } = contract;
    const isClaimed =
      !standard_id || judgeClaims({ [standard_id]: claims[standard_id] ?? 0 }, standards)[0]?.claimable === 1;
    return dotted(
      (day < starts || day > ends) && t('Sent outside the window'),
      !isClaimed && t('Not fully certified'),
    );
  }
  return (
    <RowsCard
      title={t('Shipments')}
      action={{ label: t('All shipments'), href: `/shipments?direction=${contract.direction}` }}
      listing={listing}
      exported={(row) => ({ ...shipmentCells(row), [t('Details')]: offTerms(row) })}
      item={(row) => ({
        ...shipmentItem(row),
        title: row.lot_code,
        detail: dotted(formatDay(row.at), row.container),
        trailing: (
          <>
            {shipmentItem(row).trailing}
            {Boolean(offTerms(row)) && (
              <Text variant="label" color="bad" align="right" style={{ maxWidth: 150 }}>
                {offTerms(row)}
              </Text>
            )}
          </>
        ),
        href: `/shipments/${row.id}`,
      })}
      empty={t('Nothing has been sent under this contract yet.')}
    />
  );
}

function Terms({ contract }: { contract: ContractRow }): ReactNode {
  const { price_per_kg, premium_per_kg, currency, qty_g, delivered_g } = contract;
  const goods = useWorkplace().commodity(contract.commodity_id);
  const say = useContractQuantity();
  const standards = useStandards();
  const worth = (net_g: number, rate: string | null): string | null =>
    rate &&
    formatMoney(
      localAmountOf({ net_g, price_per_kg: rate, currency, unit_kg: goods?.unit_kg }) ??
        amountFor(net_g, rate, currency),
      currency,
    );
  return (
    <Card title={t('Terms')}>
      <Facts
        facts={[
          [t('Commodity'), contract.commodity_name],
          [t('Quantity'), say(contract, qty_g)],
          [t('Price'), price_per_kg && sayPrice(price_per_kg, currency, goods)],
          [t('Premium'), premium_per_kg && sayPrice(premium_per_kg, currency, goods)],
          [t('Standard'), standards?.find(({ family_id }) => family_id === contract.standard_id)?.name],
          [t('First day'), formatDay(contract.starts)],
          [t('Last day'), formatDay(contract.ends)],
          [t('Worth, without the premium'), worth(qty_g, price_per_kg)],
          [t('Worth of what is delivered'), delivered_g > 0 && worth(delivered_g, price_per_kg)],
          [t('Premium on what is delivered'), delivered_g > 0 && worth(delivered_g, premium_per_kg)],
        ]}
      />
    </Card>
  );
}

function ContractPage({ contract }: { contract: ContractRow }): ReactNode {
  const device = useDevice();
  const { can } = useWorkplace();
  const say = useContractQuantity();
  const today = useToday();
  const [open, setOpen] = useState<'edit' | 'agree'>();
  const close = (): void => setOpen(undefined);
  const {
    id,
    revision,
    state,
    is_ours,
    deleted_at,
    qty_g,
    delivered_g,
    on_way_g,
    left_g,
    partner_org_id,
    buyer_id,
  } = contract;
  const mayAnswer = !is_ours && !deleted_at && can(answerContract);
  const isToFill =
    contract.direction === 'out' &&
    left_g > 0 &&
    state !== 'declined' &&
    !deleted_at &&
    can(dispatchDelivery);
  const over_g = delivered_g + on_way_g - qty_g;
  async function decline(): Promise<void> {
    const question = {
      title: t('Decline the contract?'),
      text: t('Your partner sees it, and can change the terms.'),
      yes: t('Decline'),
      destructive: true,
    };
    if (await confirm(question))
      await tryAction(() => device.run(answerContract, { id, revision, agrees: false }));
  }
  const { party: _, ...stored } = contract;
  return (
    <Screen
      title={contract.reference}
      subtitle={sayParty(contract)}
      back="/contracts"
      primary={
        mayAnswer && state !== 'agreed'
          ? { label: t('Agree'), icon: Handshake, onPress: () => setOpen('agree') }
          : isToFill && {
              label: t('Dispatch lots'),
              icon: ArrowUpRight,
              href: `/shipments/new?contract=${id}&${partner_org_id ? `partner=${partner_org_id}` : `buyer=${buyer_id}`}`,
            }
      }
      actions={[
        is_ours &&
          !deleted_at &&
          can(contractCommands.update) && { label: t('Edit'), icon: Pencil, onPress: () => setOpen('edit') },
        mayAnswer &&
          state !== 'declined' && { label: t('Decline'), icon: Ban, destructive: true, onPress: decline },
      ]}
    >
      {deleted_at && <Notice tone="neutral">{t('This contract is archived.')}</Notice>}
      <Card>
        <Row>
          <Badge {...contractLook(contract, today)} />
        </Row>
        <Meter share={delivered_g / qty_g} />
        <Facts
          facts={[
            [t('Delivered'), say(contract, delivered_g)],
            [t('On its way'), on_way_g > 0 && say(contract, on_way_g)],
            [t('Left to deliver'), say(contract, left_g)],
            [t('Beyond the contract'), over_g > 0 && say(contract, over_g)],
          ]}
        />
      </Card>
      <Terms contract={contract} />
      <Shipments contract={contract} />
      {open === 'edit' && <ContractEditor stored={stored} onClose={close} />}
      {open === 'agree' && <AgreeDialog contract={contract} onClose={close} />}
    </Screen>
  );
}

export function ContractDetail({ id }: { id: string }): ReactNode {
  return (
    <Found record={useContract(id)} id={id} back="/contracts">
      {(contract) => <ContractPage key={id} contract={contract} />}
    </Found>
  );
}

export function ContractScreen(): ReactNode {
  return <ContractDetail id={useLocalSearchParams<{ id: string }>().id} />;
}
