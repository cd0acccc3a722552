import { recordPurchase } from '@trace/domain/buying/purchase';
import { ANY_STANDARD } from '@trace/domain/claims/assess';
import { check, input } from '@trace/domain/engine/input';
import { producerCommands } from '@trace/domain/farms/producers/commands';
import type { Priced } from '@trace/domain/money/account';
import { localAmountOf } from '@trace/domain/values/local-unit';
import { toGrams } from '@trace/domain/values/quantity';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactNode } from 'react';
import { useDevice } from '~/data/device';
import { useToday } from '~/data/today';
import { useWorkplace } from '~/data/workplace';
import { ClockWarning } from '~/features/base/clock-warning';
import { CustomInputs } from '~/features/base/custom-fields/fields';
import {
  CommodityField,
  FacilityField,
  GradeField,
  useUsualCommodity,
  useUsualFacility,
} from '~/features/base/fields';
import { HarvestClaim } from '~/features/claims/harvest-claim';
import { useHarvestVerdict } from '~/features/claims/queries';
import { usePlotOptions } from '~/features/farms/plots/plot-options';
import { ProducerForm } from '~/features/farms/producers/producer-form-screen';
import { useProducer } from '~/features/farms/producers/queries';
import { sayAmount } from '~/features/ledger/purchase-rows';
import { LoanRepayment } from '~/features/money/balance-at-scale';
import { MoneyFields } from '~/features/money/money-fields';
import { readRepayment } from '~/features/money/queries';
import { DayField } from '~/forms/day-field';
import { CheckField, DraftNotice, FormFailure, PickerField, saveAction, TextField } from '~/forms/fields';
import { pricedIn, priceLabel } from '~/forms/units';
import { useCommandForm } from '~/forms/use-command-form';
import { sayProblem, t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Grid, Row } from '~/ui/layout';
import { Screen } from '~/ui/screen';
import { Text } from '~/ui/text';
import { confirmNotRepeated, confirmPrice, confirmWeight } from './purchase-questions';
import { PurchaseTerms } from './purchase-terms';
import { SellerFields } from './seller-fields';
import { keepWeightsAsTyped, newWeighing, weighingChoices, WeightFields, withWeights } from './weight-fields';

function pricedAt(deal: {
  net_kg: number;
  price_per_kg: string;
  currency: string;
  unit_kg?: number | null;
}): Priced {
  const sale = { net_g: toGrams(deal.net_kg), price_per_kg: deal.price_per_kg, currency: deal.currency };
  return { ...sale, local_amount: localAmountOf({ ...sale, unit_kg: deal.unit_kg }) };
}

export function PurchaseForm({
  producerId,
  onSaved,
}: {
  producerId?: string;
  onSaved: (lotId: string) => void;
}): ReactNode {
  const device = useDevice();
  const { org, can, remembered, commodity } = useWorkplace();
  // The price follows from the commodity, so one that has yet to be chosen is asked for before it.
  const [usualCommodity] = useState(useUsualCommodity());
  // Once the organization has changed its currency, the last one is not offered again, nor is a price in it.
  const keepsCurrency = (remembered.org_currency ?? remembered.currency) === org.currency;
  const last = remembered.commodity_id === usualCommodity ? remembered : {};
  const today = useToday();
  const [isAddingProducer, setAddingProducer] = useState(false);
  const unitOf = (id: unknown): { unit_symbol?: string | null; unit_kg?: number | null } => {
    const { unit_symbol, unit_kg } = commodity(id as string) ?? {};
    return unit_kg ? { unit_symbol, unit_kg } : {};
  };
  const form = useCommandForm({
    command: recordPurchase,
    defaults: {
      id: useNewId(),
      lot_id: useNewId(),
      producer_id: producerId,
      facility_id: useUsualFacility('buying'),
      commodity_id: usualCommodity,
      price_per_kg: keepsCurrency ? last.price_per_kg : undefined,
      currency: keepsCurrency ? remembered.currency : org.currency,
      grade: last.grade,
      paid: remembered.paid === 'yes',
      weighing: remembered.by_bag === 'yes' ? newWeighing(remembered) : undefined,
    },
    // The server books what was withheld here, whatever it knows of the loan by then.
    async toData({ unit_symbol: _symbol, unit_kg: _kg, ...typed }) {
      const values = { ...withWeights(typed, unitOf(typed.commodity_id)), ...unitOf(typed.commodity_id) };
      const { data } = check(recordPurchase.schema, values);
      if (!data || data.repayment) return values;
      const due = await readRepayment(device.db, {
        ...data,
        ...pricedAt(data),
        date: data.date ?? today,
      });
      return { ...values, repayment: due?.amount ?? '0' };
    },
    draft: { name: `purchase ${producerId ?? ''}` },
    async shouldSave(purchase) {
      const dated = { ...purchase, date: purchase.date ?? today };
      return (
        (await confirmNotRepeated(device.db, dated)) &&
        (await confirmWeight(device.db, dated)) &&
        confirmPrice(device.db, dated)
      );
    },
    remembers: ({ facility_id, commodity_id, price_per_kg, currency, grade, paid, weighing }) => ({
      ...weighingChoices(weighing),
      facility_id,
      commodity_id,
      price_per_kg,
      currency,
      org_currency: org.currency,
      grade,
      paid: paid ? 'yes' : 'no',
    }),
    onSaved: ({ data }) => onSaved(data.lot_id),
  });

  const unit = unitOf(form.state.watch('commodity_id'));
  const { producer_id, net_kg, price_per_kg, currency } = withWeights(form.state.watch(), unit) as {
    producer_id: string | null;
    net_kg: number;
    price_per_kg: string;
    currency: string;
  };
  const producer = useProducer(producer_id);
  const [commodityId, date] = form.state.watch(['commodity_id', 'date']) as (string | null)[];
  const plots = usePlotOptions(producer_id, commodityId);
  const verdict = useHarvestVerdict(producer_id, date);
  const forgetPlot = (): void => form.state.setValue('plot_id', null);
  // A grade and a plot belong to one commodity.
  function forgetGoods(): void {
    if (form.state.getValues('commodity_id') === commodityId) return;
    forgetPlot();
    form.state.setValue('grade', null);
    keepWeightsAsTyped(form, unit, unitOf(form.state.getValues('commodity_id')));
  }
  const priced =
    net_kg > 0 &&
    input.money.safeParse(price_per_kg).success &&
    pricedAt({ net_kg, price_per_kg, currency, ...unit });
  const suspension =
    producer?.status === 'suspended' && verdict?.denials[ANY_STANDARD] === 'suspended'
      ? sayProblem({ code: 'producer_suspended', details: {} })
      : undefined;

  // A new producer's form is shown in place of the purchase, and not on a page of its own, so the weights
  // that were typed are still there afterwards.
  function goOnWith(id?: string): void {
    setAddingProducer(false);
    if (!id) return;
    form.state.setValue('producer_id', id);
    form.state.clearErrors('producer_id');
    forgetPlot();
  }
  if (isAddingProducer) return <ProducerForm onDone={goOnWith} />;

  return (
    <Screen
      kind="form"
      title={t('New purchase')}
      back="/purchases"
      primary={saveAction(form, t('Save purchase'))}
      actions={[
        can(producerCommands.create) && {
          label: t('Add producer'),
          icon: UserPlus,
          onPress: () => setAddingProducer(true),
        },
      ]}
    >
      <ClockWarning />
      <DraftNotice form={form} />
      <Card>
        <SellerFields form={form} error={suspension} onPick={forgetPlot} />
        {producer && verdict && !suspension && <HarvestClaim status={producer.status} verdict={verdict} />}
        <WeightFields form={form} unit={unit} />
        {!usualCommodity && <CommodityField form={form} onPick={forgetGoods} />}
        <MoneyFields form={form} name="price_per_kg" label={priceLabel(unit)} scale={pricedIn(unit)} />
        <Row justify="space-between">
          <Text color="muted">{t('Amount')}</Text>
          <Text variant="title" color="primary">
            {priced ? sayAmount(priced) : '—'}
          </Text>
        </Row>
        <PurchaseTerms form={form} unit={unit} net_kg={net_kg} />
        {priced && producer_id && <LoanRepayment sale={{ producer_id, ...priced, date: date ?? today }} />}
        <CheckField form={form} name="paid" label={t('Paid now')} hint={t('The whole amount, in cash.')} />
      </Card>
      <Card>
        <Grid min={220} gap={12}>
          {usualCommodity && <CommodityField form={form} onPick={forgetGoods} />}
          <FacilityField form={form} label={t('Bought at')} />
        </Grid>
        <Grid min={220} gap={12}>
          <GradeField form={form} />
          {plots.length > 0 && (
            <PickerField form={form} name="plot_id" label={t('Plot')} optional options={plots} />
          )}
        </Grid>
        <CustomInputs form={form} host="purchases" />
      </Card>
      <Card title={t('From a paper receipt')}>
        <Grid min={130} gap={12}>
          <DayField form={form} name="date" label={t('Date')} optional />
          <TextField form={form} name="receipt_no" label={t('Receipt number')} optional />
        </Grid>
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}
