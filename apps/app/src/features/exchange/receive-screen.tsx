import type { LocalDb } from '@trace/device/storage/tables';
import { receiveLot } from '@trace/domain/exchange/receive';
import { readLabel } from '@trace/domain/ledger/label';
import { toGrams } from '@trace/domain/values/quantity';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useDevice } from '~/data/device';
import { useListing, useLocal } from '~/data/queries';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, FacilityField, useUsualFacility } from '~/features/base/fields';
import { HoldNotices } from '~/features/ledger/hold-notices';
import { lotItem, sayLotQuantity, selectLots, useLot, type LotRow } from '~/features/ledger/lot-rows';
import { MeasureFields } from '~/features/ledger/measure-fields';
import { selectShipments, shipmentItem, type ShipmentRow } from '~/features/ledger/shipment-rows';
import { confirmArrival, sayGain } from '~/features/ledger/weight-questions';
import { LotScanner } from '~/features/scanning/lot-scanner';
import { DraftNotice, FormFailure, NumberField, saveAction, TextField } from '~/forms/fields';
import { weighedIn } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { dotted, formatQuantity, shownUnit } from '~/i18n/format';
import { sayProblem, t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Item } from '~/ui/item';
import { RowsCard } from '~/ui/rows-card';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { Notice } from '~/ui/status';
import { IncomingShipments } from './shipments/open-shipments';
import { awaitsSealCheck, SealFields } from './shipments/seals';

/** A lot code that is shorter than this is still being typed, and is not looked up yet. */
const SHORTEST_CODE = 16;

function findLot(db: LocalDb, scanned: string | null | undefined): Promise<LotRow | undefined> {
  const { lot_id, lot_code } = readLabel(scanned ?? '');
  return selectLots(db)
    .where(lot_id ? 'lots.id' : 'lots.code', '=', lot_id ?? lot_code)
    .executeTakeFirst();
}

function findShipment(db: LocalDb, scanned: string | null | undefined): Promise<ShipmentRow | undefined> {
  const { lot_id, lot_code } = readLabel(scanned ?? '');
  return selectShipments(db)
    .where(lot_id ? 'shipments.lot_id' : 'shipments.lot_code', '=', lot_id ?? lot_code)
    .where('shipments.direction', '=', 'in')
    .where('shipments.state', 'in', ['sent', 'received'])
    .executeTakeFirst();
}

const UNWEIGHED = {
  qty: null,
  bags: null,
  moisture: null,
  commodity_id: null,
  seals_found: null,
  seal_broken: null,
};

/**
 * Whether the form is kept as a draft. A weight without its lot code is not, since it would go to whichever
 * lot is scanned next. Nor is a scan alone, which is quickly done again.
 */
const isWorthKeeping = ({ lot_code, qty, bags, moisture }: FieldValues): boolean =>
  Boolean(lot_code && (qty || bags || moisture || !readLabel(lot_code as string).lot_id));

function sayWeighed(lot: LotRow | undefined, qty: number | null | undefined): string | undefined {
  if (!lot || !qty) return undefined;
  if (toGrams(qty) > lot.remaining_g) return sayGain(lot.remaining_g, shownUnit(lot));
  return t('{{sent}} was sent, and {{weighed}} was weighed.', {
    sent: formatQuantity(lot.remaining_g, shownUnit(lot)),
    weighed: formatQuantity(toGrams(qty), shownUnit(lot)),
  });
}

function ReceiveForm({ expected }: { expected: LotRow | null }): ReactNode {
  const device = useDevice();
  const { ownFacilities, facility } = useWorkplace();
  const usualFacility = useUsualFacility('receiving');
  const [last, setLast] = useState<{
    tone: 'good' | 'info';
    title?: string;
    text?: string;
    holdIds?: string[];
  }>();

  // The lot as it was sent. Saving the receipt writes off any missing weight, so the stored lot no longer
  // tells.
  const sent = useRef<LotRow>(undefined);

  const form = useCommandForm({
    command: receiveLot,
    draft: {
      name: `receipt ${expected?.id ?? ''}`,
      withhold: (values) => (isWorthKeeping(values) ? [] : Object.keys(values)),
    },
    defaults: {
      facility_id: expected?.to_facility ?? usualFacility,
      lot_code: expected?.code,
    },
    // If this device has not heard of the scanned lot, it makes a lot of its own for the goods, so that work
    // need not wait for a sync.
    toData: async ({ lot_code: scanned, commodity_id, ...receipt }) => {
      const label = scanned ? readLabel(scanned as string) : {};
      const known = await findLot(device.db, scanned as string);
      sent.current = known;
      return known
        ? { ...receipt, ...label, facility_id: receipt.facility_id ?? known.to_facility }
        : { ...receipt, ...label, commodity_id, new_lot_id: newId() };
    },
    async shouldSave({ lot_id, lot_code, qty }) {
      const bought = await findShipment(device.db, lot_id ?? lot_code);
      if (sent.current?.state === 'in_transit')
        return confirmArrival(sent.current.remaining_g, qty, shownUnit(sent.current));
      return bought?.state !== 'sent' || confirmArrival(bought.qty_g, qty, bought.unit);
    },
    remembers: ({ facility_id }) => ({ receiving_at: facility_id }),
    async onSaved({ data: { facility_id, lot_id, lot_code, qty }, problem }) {
      const own = await findLot(device.db, lot_id ?? lot_code);
      const bought = await findShipment(device.db, lot_id ?? lot_code);
      const code = own?.code ?? bought?.lot_code ?? lot_code;
      setLast(
        problem
          ? { tone: 'info', text: sayProblem(problem) }
          : {
              tone: 'good',
              title: t('Lot {{code}} is received.', { code }),
              text: sayWeighed(sent.current, qty),
              holdIds: (own ?? bought)?.hold_ids,
            },
      );
      form.state.reset({ facility_id, lot_code: null, ...UNWEIGHED });
    },
  });

  const [facilityId, scanned] = form.state.watch(['facility_id', 'lot_code']) as (string | null)[];
  const lot = useLocal(['scanned lot', scanned], (db) => findLot(db, scanned), { keepPrevious: true });
  const shipment = useLocal(['scanned shipment', scanned], (db) => findShipment(db, scanned), {
    keepPrevious: true,
  });
  const isUnknown = lot === null && shipment === null && (scanned?.length ?? 0) >= SHORTEST_CODE;
  const awaitedAt = facilityId ? [facilityId] : ownFacilities.map(({ id }) => id);
  const incoming = useListing(
    ['incoming', awaitedAt],
    (db) => selectLots(db).where('lots.to_facility', 'in', awaitedAt).orderBy('lots.updated_at'),
    20,
  );
  /** What was weighed for one lot never passes to another. */
  async function turnTo(label: string): Promise<void> {
    const held = form.state.getValues('lot_code') as string | null;
    const isSame = !held || held === label || (lot && lot.id === (await findLot(device.db, label))?.id);
    if (!isSame) for (const name of Object.keys(UNWEIGHED)) form.state.setValue(name, null);
    form.state.setValue('lot_code', label);
  }
  async function choose({ code, to_facility }: LotRow): Promise<void> {
    form.state.clearErrors();
    form.state.setValue('facility_id', to_facility);
    await turnTo(code);
    form.state.setFocus('qty');
  }
  const awaited = (
    <>
      <IncomingShipments />
      <RowsCard
        title={t('On the way here')}
        listing={incoming}
        item={(row) => ({
          ...lotItem(row),
          detail: dotted(row.commodity, `${row.facility} → ${facility(row.to_facility)?.name}`),
          onPress: () => void choose(row),
        })}
        empty={t('Nothing is on its way to this facility.')}
      />
    </>
  );

  return (
    <Screen
      kind="form"
      title={t('Receive a lot')}
      back="/lots"
      primary={saveAction(form, t('Receive'))}
      below={awaited}
    >
      <DraftNotice form={form} />
      <LotScanner form={form} onLabel={turnTo} />
      {last && !scanned && (
        <Notice tone={last.tone} title={last.title}>
          {last.text}
        </Notice>
      )}
      <HoldNotices recallIds={(scanned ? (lot ?? shipment)?.hold_ids : last?.holdIds) ?? []} />
      <Card>
        <FacilityField form={form} label={t('Receiving at')} />
        <TextField
          form={form}
          name="lot_code"
          label={t('Lot code')}
          autoCapitalize="characters"
          autoCorrect={false}
          submitBehavior="submit"
          blurOnSubmit={false}
          hint={
            lot ? dotted(lot.commodity, sayLotQuantity(lot), lot.facility) : t('As printed on the label.')
          }
        />
        {shipment && <Item {...shipmentItem(shipment)} href={`/shipments/${shipment.id}`} />}
        <NumberField
          form={form}
          name="qty"
          label={(lot ?? shipment)?.pack ? t('Pieces counted') : t('Weight on the scale')}
          optional
          {...weighedIn(lot ?? shipment)}
          hint={t('A loss is written off. A gain is noted, and adds nothing.')}
        />
        <MeasureFields form={form} />
        {awaitsSealCheck(shipment) && <SealFields form={form} />}
        {isUnknown && (
          <Notice>
            {t(
              'This device has not heard of this lot. With its weight and commodity, you can work with it until the sender syncs.',
            )}
          </Notice>
        )}
        {isUnknown && <CommodityField form={form} optional />}
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}

export function ReceiveScreen(): ReactNode {
  const expected = useLot(useLocalSearchParams<{ lot?: string }>().lot);
  return expected === undefined ? <Loading /> : <ReceiveForm expected={expected} />;
}
