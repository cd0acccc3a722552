import { blendClaims } from '@trace/domain/certification/claims';
import { transformLots } from '@trace/domain/lots/transform';
import { massOf, sum, toGrams, toKg } from '@trace/domain/quantity';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { newId, useNewId } from '~/data/ids';
import { useWorkplace, usualChoice } from '~/data/workplace';
import { BlendWarning } from '~/features/certification/claim-badges';
import { DraftNotice, FormFailure, saveAction, useField } from '~/forms/fields';
import { BlendReadiness } from '~/features/eudr/blend-readiness';
import { useCommandForm } from '~/forms/use-command-form';
import { formatQuantity, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { Card, Facts } from '~/ui/card';
import { toast } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { LotChooser } from './lot-chooser';
import { useLot, type LotRow } from './lot-rows';
import { ProcessTypeField } from './processes/process-types';
import { StockFacility, useStock } from './stock';
import { InputLines, OutputLines, type InputLine, type OutputLine } from './transform-lines';

const allOf = (lot: LotRow): InputLine => ({ lot_id: lot.id, qty: toKg(lot.remaining_g) });

function TransformForm({ first }: { first: LotRow | null }): ReactNode {
  const { ownFacilities, commodity, remembered } = useWorkplace();
  const [isChoosing, setChoosing] = useState(false);
  const form = useCommandForm({
    command: transformLots,
    draft: { name: `transform ${first?.id ?? ''}` },
    defaults: {
      facility_id:
        first?.facility_id ??
        usualChoice(ownFacilities, remembered.transforming_at ?? remembered.facility_id),
      inputs: first ? [allOf(first)] : [],
      outputs: [{ lot_id: useNewId(), commodity_id: first?.commodity_id }],
    },
    remembers: ({ facility_id }) => ({ transforming_at: facility_id }),
    onSaved({ data }) {
      toast(t('Transformed, with a yield of {{yield}}.', { yield: sayYield }));
      router.replace(data.outputs.length === 1 ? `/lots/${data.outputs[0]?.lot_id}` : '/lots');
    },
  });
  const [facility] = useField<string>(form, 'facility_id');
  const [inputs, outputs] = form.state.watch(['inputs', 'outputs']) as [InputLine[], OutputLine[]];
  const inStock = useStock(facility.value);
  const stock = new Map(inStock.map((lot) => [lot.id, lot]));

  function massIn(commodityId: string | null | undefined, qty: number | null): number {
    const measure = commodity(commodityId);
    return measure && qty && qty > 0 ? massOf(measure, toGrams(qty)) : 0;
  }
  const parts = inputs.flatMap(({ lot_id, qty }) => {
    const lot = stock.get(lot_id);
    return lot
      ? [{ certified_share: lot.certified_share, claims: lot.claims, mass_g: massIn(lot.commodity_id, qty) }]
      : [];
  });
  const [input_g, output_g] = [
    sum(parts, (part) => part.mass_g),
    sum(outputs, (line) => massIn(line.commodity_id, line.qty)),
  ];
  const main_g = sum(outputs, (line) => (line.by_product ? 0 : massIn(line.commodity_id, line.qty)));
  const sayYield = input_g > 0 && main_g > 0 ? formatShare(main_g / input_g) : '—';

  function choose(lots: LotRow[]): void {
    const typed = new Map(inputs.map((line) => [line.lot_id, line]));
    form.state.clearErrors();
    form.state.setValue(
      'inputs',
      lots.map((lot) => typed.get(lot.id) ?? allOf(lot)),
    );
    if (!outputs[0]?.commodity_id) form.state.setValue('outputs.0.commodity_id', lots[0]?.commodity_id);
  }

  return (
    <Screen
      kind="form"
      title={t('Transform lots')}
      subtitle={t('Dry, process or blend')}
      back="/lots"
      primary={saveAction(form, t('Save transform'))}
    >
      <DraftNotice form={form} />
      <StockFacility form={form} />
      <ProcessTypeField form={form} optional />
      <InputLines form={form} stock={stock} onChoose={() => setChoosing(true)} />
      <OutputLines
        form={form}
        lines={outputs}
        onAdd={() =>
          form.state.setValue('outputs', [
            ...outputs,
            { lot_id: newId(), commodity_id: outputs[0]?.commodity_id },
          ])
        }
      />
      <Card>
        <Facts
          facts={[
            [t('In'), formatQuantity(input_g)],
            [t('Out'), formatQuantity(output_g)],
            [t('Yield'), sayYield],
            [t('Certified share'), input_g > 0 ? formatShare(blendClaims(parts).certified_share) : '—'],
          ]}
        />
      </Card>
      <BlendWarning parts={parts} />
      <BlendReadiness lotIds={inputs.map(({ lot_id }) => lot_id)} />
      <FormFailure form={form} />
      {isChoosing && (
        <LotChooser
          lots={inStock}
          chosen={inputs.map(({ lot_id }) => lot_id)}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

export function TransformScreen(): ReactNode {
  const first = useLot(useLocalSearchParams<{ lot?: string }>().lot);
  return first === undefined ? <Loading /> : <TransformForm first={first} />;
}
