import { massOf, sum, toGrams } from '@trace/domain/values/quantity';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkplace } from '~/data/workplace';
import { CommodityField, GradeField } from '~/features/base/fields';
import { sayProducer } from '~/features/farms/producers/labels';
import { sayLotQuantity, type LotLine } from '~/features/ledger/lot-rows';
import { MeasureFields } from '~/features/ledger/measure-fields';
import { CheckField, NumberField, useField } from '~/forms/fields';
import { weighedIn } from '~/forms/units';
import type { Form } from '~/forms/use-form';
import { dotted } from '~/i18n/format';
import { t } from '~/i18n/t';
import { newId } from '~/platform/ids';
import { Button, IconButton } from '~/ui/button';
import { Card } from '~/ui/card';
import { Column, Grid, Row } from '~/ui/layout';
import { Text } from '~/ui/text';

export interface InputLine {
  lot_id: string;
  qty: number | null;
}

export interface OutputLine extends InputLine {
  commodity_id?: string | null;
  by_product?: boolean | null;
}

/** Hundreds of purchases go in whole; a field for each would only slow the screen. */
const FIRST_SHOWN = 8;

export function InputLines({
  form,
  title = t('Goes in'),
  stock,
  onChoose,
}: {
  form: Form;
  title?: string;
  stock: Map<string, LotLine>;
  onChoose: () => void;
}): ReactNode {
  const [{ value, error }] = useField<InputLine[]>(form, 'inputs');
  const [shown, setShown] = useState(FIRST_SHOWN);
  const lines = value ?? [];
  function choose(): void {
    if (form.shown.has('facility_id') && !form.state.getValues('facility_id'))
      form.blame([{ code: 'field_required', details: { field: 'facility_id' } }]);
    else onChoose();
  }
  return (
    <Card title={title} action={{ label: t('Choose lots'), icon: Plus, onPress: choose }}>
      {lines.length === 0 && (
        <Text color={error ? 'bad' : 'muted'}>{t('Choose one or more lots that are in stock here.')}</Text>
      )}
      {lines.slice(0, shown).map(({ lot_id }, index) => {
        const lot = stock.get(lot_id);
        return (
          <Row key={lot_id} align="flex-start">
            <Column fill>
              <Text variant="strong">{lot?.code}</Text>
              <Text variant="small">
                {lot &&
                  dotted(
                    sayProducer(lot.producer) ?? lot.commodity,
                    t('{{quantity}} left', { quantity: sayLotQuantity(lot) }),
                  )}
              </Text>
            </Column>
            <View style={{ width: 140 }}>
              <NumberField
                bare
                form={form}
                name={`inputs.${index}.qty`}
                label={t('Quantity from {{code}}', { code: lot?.code })}
                {...weighedIn(lot)}
              />
            </View>
          </Row>
        );
      })}
      {lines.length > shown && (
        <Button
          kind="quiet"
          label={t('Show more ({{count}} left)', { count: lines.length - shown })}
          onPress={() => setShown(shown * 5)}
        />
      )}
    </Card>
  );
}

/** The grams in a typed quantity of a commodity, or 0 while either is missing. */
export function useMass(): (commodityId: string | null | undefined, qty: number | null) => number {
  const { commodity } = useWorkplace();
  return (commodityId, qty) => {
    const measure = commodity(commodityId);
    return measure && qty && qty > 0 ? massOf(measure, toGrams(qty)) : 0;
  };
}

/** The grams of a form's `outputs` that count in its yield. */
export function useMainOutput(form: Form): number {
  const massIn = useMass();
  const lines = form.state.watch('outputs') as OutputLine[];
  return sum(lines, (line) => (line.by_product ? 0 : massIn(line.commodity_id, line.qty)));
}

export function OutputLines({ form }: { form: Form }): ReactNode {
  const { commodity } = useWorkplace();
  const lines = form.state.watch('outputs') as OutputLine[];
  const add = (): void =>
    form.state.setValue('outputs', [...lines, { lot_id: newId(), commodity_id: lines[0]?.commodity_id }]);
  const remove = (line: OutputLine): void =>
    form.state.setValue(
      'outputs',
      // The first output is the main one, and has no box to untick.
      lines
        .filter((other) => other !== line)
        .map((kept, index) => (index === 0 ? { ...kept, by_product: null } : kept)),
    );
  return (
    <Card title={t('Comes out')} action={{ label: t('Add output'), icon: Plus, onPress: add }}>
      {lines.map((line, index) => (
        <Row key={`${line.lot_id} ${index}`} align="flex-end">
          <Column fill gap={12}>
            <CommodityField form={form} name={`outputs.${index}.commodity_id`} />
            <Grid min={130} gap={12}>
              <NumberField
                form={form}
                name={`outputs.${index}.qty`}
                label={t('Output quantity')}
                {...weighedIn(commodity(line.commodity_id))}
              />
              <GradeField form={form} at={`outputs.${index}.`} />
            </Grid>
            <MeasureFields form={form} at={`outputs.${index}.`} />
            {index > 0 && (
              <CheckField
                form={form}
                name={`outputs.${index}.by_product`}
                label={t('By-product')}
                hint={t('Such as husks. It does not count in the yield.')}
              />
            )}
          </Column>
          {lines.length > 1 && (
            <IconButton label={t('Remove this output')} icon={X} onPress={() => remove(line)} />
          )}
        </Row>
      ))}
    </Card>
  );
}
