import { check } from '@trace/domain/engine/input';
import { MAX_BAGS, weigh, weighingSchema, type Weighing } from '@trace/domain/ledger/weighing';
import { weightScale } from '@trace/domain/values/local-unit';
import { toGrams } from '@trace/domain/values/quantity';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWorkplace, type Choices } from '~/data/workplace';
import { weighingRows } from '~/features/ledger/weighing-rows';
import { NumberField } from '~/forms/fields';
import { weighedIn } from '~/forms/units';
import type { Form } from '~/forms/use-form';
import { formatBothWays, shownUnit, type Measured } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Button } from '~/ui/button';
import { Column, Grid, Row } from '~/ui/layout';
import { Text } from '~/ui/text';

interface Props {
  form: Form;
  unit: Omit<Measured, 'unit'>;
}

type Typed = Omit<Weighing, 'bags'> & { bags: { gross_kg?: number | null }[] };

/** A field that was left empty is no bag. One that cannot be read stays, to be refused. */
const filledIn = (typed: Typed): Typed => {
  const last = typed.bags.findLastIndex(({ gross_kg }) => gross_kg !== null && gross_kg !== undefined);
  return { ...typed, bags: typed.bags.slice(0, Math.max(1, last + 1)) };
};

/** The form's values, with the weights that its bags come to. */
export function withWeights(values: FieldValues, { unit_kg }: Props['unit']): FieldValues {
  if (!values.weighing) return values;
  const typed = filledIn(values.weighing as Typed);
  const { data: weighing } = check(weighingSchema, typed);
  const { gross_kg = null, net_kg = null } = weighing ? weigh(weighing, unit_kg) : {};
  return { ...values, weighing: typed, gross_kg, net_kg };
}

/** The tare and the agreed moisture stay the same all day. */
export const weighingChoices = (weighing: Weighing | null | undefined): Choices => ({
  by_bag: weighing ? 'yes' : 'no',
  ...(weighing && { tare_kg: weighing.tare_kg?.toString(), dry_moisture: weighing.dry_moisture?.toString() }),
});

export const newWeighing = ({ tare_kg, dry_moisture }: Choices, gross_kg: unknown = null): FieldValues => ({
  bags: [{ gross_kg }],
  tare_kg: tare_kg ? Number(tare_kg) : null,
  dry_moisture: dry_moisture ? Number(dry_moisture) : null,
});

/** The figures on the screen were read off the scale, so they stay when a commodity with another unit is chosen. */
export function keepWeightsAsTyped({ state }: Form, was: Props['unit'], now: Props['unit']): void {
  if (was.unit_kg === now.unit_kg) return;
  const bags = (state.getValues('weighing') as Typed | undefined)?.bags ?? [];
  for (const name of ['gross_kg', 'net_kg', ...bags.map((_, index) => `weighing.bags.${index}.gross_kg`)]) {
    const kg = state.getValues(name) as number | null | undefined;
    if (kg)
      state.setValue(
        name,
        weightScale(now.unit_kg ?? 1)
          .stored(weightScale(was.unit_kg ?? 1).shown(kg))
          .toNumber(),
      );
  }
  state.setValue('price_per_kg', null);
}

function AllAtOnce({ form, unit }: Props): ReactNode {
  const [gross_kg, net_kg] = form.state.watch(['gross_kg', 'net_kg']) as unknown[];
  // The net weight follows the gross until the user gives it a value of its own.
  const isNetTyped = useRef(false);
  function followGross(gross: unknown): void {
    if (!net_kg) isNetTyped.current = false;
    else if (net_kg !== gross_kg) isNetTyped.current = true;
    if (!isNetTyped.current) form.state.setValue('net_kg', Number.isNaN(gross) ? null : gross);
  }
  return (
    <Grid min={130} gap={12}>
      <NumberField
        form={form}
        name="gross_kg"
        label={t('Gross weight')}
        {...weighedIn(unit)}
        large
        onValue={followGross}
      />
      <NumberField
        form={form}
        name="net_kg"
        label={t('Net weight')}
        {...weighedIn(unit)}
        large
        onValue={() => (isNetTyped.current = true)}
      />
    </Grid>
  );
}

function BagByBag({ form, unit }: Props): ReactNode {
  const { bags } = form.state.watch('weighing') as Typed;
  const { weighing, net_kg } = withWeights(form.state.getValues(), unit) as {
    weighing: Weighing;
    net_kg: number | null;
  };
  const [openedWith] = useState(bags.length);
  /** Enter leads on to the next bag, and does not save the purchase. */
  function goOn(index: number): void {
    if (index < bags.length - 1) form.state.setFocus(`weighing.bags.${index + 1}.gross_kg`);
    else if (bags.length < MAX_BAGS) form.state.setValue('weighing.bags', [...bags, { gross_kg: null }]);
  }
  return (
    <>
      <Grid min={130} gap={12}>
        {bags.map((_, index) => (
          <NumberField
            key={index}
            form={form}
            name={`weighing.bags.${index}.gross_kg`}
            label={t('Bag {{number}}', { number: index + 1 })}
            {...weighedIn(unit)}
            autoFocus={index >= openedWith}
            onSubmitEditing={() => goOn(index)}
          />
        ))}
      </Grid>
      <Button label={t('Next bag')} icon={Plus} onPress={() => goOn(bags.length - 1)} />
      <Grid min={130} gap={12}>
        <NumberField form={form} name="weighing.tare_kg" label={t('Tare of a bag')} {...weighedIn(unit)} />
        <NumberField
          form={form}
          name="weighing.quality_percent"
          label={t('Deduction for defects')}
          suffix="%"
          small
        />
        <NumberField form={form} name="weighing.moisture" label={t('Moisture')} suffix="%" small />
        <NumberField form={form} name="weighing.dry_moisture" label={t('Agreed moisture')} suffix="%" small />
      </Grid>
      {net_kg !== null && (
        <Column gap={4}>
          {weighingRows({ ...unit, weighing }).map(([label, value]) => (
            <Row key={label} justify="space-between">
              <Text color="muted" style={{ flex: 1 }}>
                {label}
              </Text>
              <Text>{value}</Text>
            </Row>
          ))}
          <Row justify="space-between" wrap>
            <Text color="muted">{t('Net weight')}</Text>
            <Text variant="strong" color={net_kg > 0 ? 'ink' : 'bad'}>
              {formatBothWays(toGrams(net_kg), shownUnit(unit))}
            </Text>
          </Row>
        </Column>
      )}
    </>
  );
}

/** A purchase's weight: all at once, or bag by bag with what is deducted. */
export function WeightFields({ form, unit }: Props): ReactNode {
  const { remembered } = useWorkplace();
  const isByBag = Boolean(form.state.watch('weighing'));
  function switchWay(): void {
    const { gross_kg, net_kg } = withWeights(form.state.getValues(), unit);
    form.state.setValue('gross_kg', gross_kg);
    form.state.setValue('net_kg', net_kg);
    form.state.setValue('weighing', isByBag ? null : newWeighing(remembered, gross_kg));
    form.state.clearErrors();
  }
  return (
    <>
      {isByBag ? <BagByBag form={form} unit={unit} /> : <AllAtOnce form={form} unit={unit} />}
      <Button
        kind="quiet"
        label={isByBag ? t('Weigh all at once') : t('Weigh bag by bag')}
        onPress={switchWay}
      />
    </>
  );
}
