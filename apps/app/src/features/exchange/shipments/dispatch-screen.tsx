import { dispatchDelivery } from '@trace/domain/exchange/dispatch';
import { sum, toGrams } from '@trace/domain/values/quantity';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useUsualFacility } from '~/features/base/fields';
import { useDeliveryNote } from '~/features/ledger/delivery-note';
import { usePrintLabels } from '~/features/ledger/lot-labels';
import { lotItem } from '~/features/ledger/lot-rows';
import { StockFacility, StockInputs, useInputLots } from '~/features/processing/stock-inputs';
import { useMass, type InputLine } from '~/features/processing/transform-lines';
import { DraftNotice, FormFailure, saveAction } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { newId, useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Notice } from '~/ui/status';
import { useOverdeliveryQuestion } from '../contracts/overdelivery';
import { BuyerFields, withBuyer } from './buyer-fields';
import { useDeliveryLots } from './queries';
import { SoldAsFields, soldAsFor } from './sold-as-fields';

function Dispatched({ id }: { id: string }): ReactNode {
  const listing = useDeliveryLots(id);
  return (
    <Screen
      kind="form"
      title={t('Dispatched')}
      back="/shipments"
      primary={useDeliveryNote()(id)}
      actions={[usePrintLabels(listing.read)]}
    >
      <Notice tone="good">
        {t('Send the delivery note with the goods. A part that was split off has a new label.')}
      </Notice>
      <RowsCard
        listing={listing}
        item={(lot) => ({ ...lotItem(lot), href: `/lots/${lot.id}` })}
        empty={t('No lots yet')}
      />
    </Screen>
  );
}

function DispatchForm({ id, onSaved }: { id: string; onSaved: () => void }): ReactNode {
  // A contract's page opens the form for its buyer.
  const { contract, partner, buyer } =
    useLocalSearchParams<Partial<Record<'contract' | 'partner' | 'buyer', string>>>();
  const opened = { contract_id: contract, to_org_id: partner, buyer_id: buyer };
  const form = useCommandForm({
    command: dispatchDelivery,
    draft: { name: dotted('delivery', contract) },
    defaults: {
      id,
      facility_id: useUsualFacility('processing'),
      inputs: [],
      ...opened,
    },
    toData({ facility_id: from_facility, inputs, sold_as, ...terms }) {
      // An emptied quantity must be refused, and not taken for the whole lot.
      const lots = (inputs as InputLine[]).map(({ lot_id, qty }) => ({
        lot_id,
        from_facility,
        ...(toGrams(qty ?? 0) !== inputLots?.get(lot_id)?.remaining_g && {
          qty: qty ?? 0,
          new_lot_id: newId(),
        }),
        sold_as: soldAsFor({ sold_as }, qty ?? 0),
      }));
      return { ...withBuyer(terms), lots };
    },
    shouldSave: (): Promise<boolean> =>
      confirmMass(
        sum(form.state.getValues('inputs') as InputLine[], ({ lot_id, qty }) =>
          massIn(inputLots?.get(lot_id)?.commodity_id, qty),
        ),
      ),
    onSaved,
  });
  const inputLots = useInputLots(form);
  const massIn = useMass();
  const confirmMass = useOverdeliveryQuestion(form.state.watch('contract_id') as string | undefined);
  // Dispatching waits until the chosen lots have been read. Before that, a whole lot would be taken for a
  // part of one.
  const isReady = inputLots && (form.state.watch('inputs') as InputLine[]).length > 0;
  return (
    <Screen
      kind="form"
      title={t('Dispatch lots')}
      back="/shipments"
      primary={{ ...saveAction(form, t('Dispatch')), disabled: !isReady }}
    >
      <DraftNotice form={form} />
      <Card>
        <StockFacility form={form} />
      </Card>
      <StockInputs form={form} title={t('Goes out')} />
      <Card>
        <BuyerFields form={form} />
        <SoldAsFields form={form} facilityId={form.state.watch('facility_id') as string} />
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}

export function DispatchScreen(): ReactNode {
  const id = useNewId();
  const [isSaved, setSaved] = useState(false);
  return isSaved ? <Dispatched id={id} /> : <DispatchForm id={id} onSaved={() => setSaved(true)} />;
}
