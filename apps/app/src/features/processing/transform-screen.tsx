import { scopeOf } from '@trace/domain/engine/regulation';
import { blend, relevantIn } from '@trace/domain/ledger/ingredient';
import { transformLots } from '@trace/domain/processing/transform';
import { sum } from '@trace/domain/values/quantity';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useWorkplace } from '~/data/workplace';
import { useUsualFacility } from '~/features/base/fields';
import { useLot, type LotLine, type LotRow } from '~/features/ledger/lot-rows';
import { confirmYield } from '~/features/ledger/weight-questions';
import { DraftNotice, FormFailure, saveAction } from '~/forms/fields';
import { useCommandForm } from '~/forms/use-command-form';
import { formatQuantity, formatShare } from '~/i18n/format';
import { t } from '~/i18n/t';
import { useNewId } from '~/platform/ids';
import { Card } from '~/ui/card';
import { Facts } from '~/ui/facts';
import { toast } from '~/ui/overlays';
import { Screen } from '~/ui/screen';
import { Loading } from '~/ui/states';
import { ProcessTypeField } from './process-types';
import { allOf, StockFacility, StockInputs, useInputLots } from './stock-inputs';
import { OutputLines, useMainOutput, useMass, type InputLine, type OutputLine } from './transform-lines';

function TransformForm({ first }: { first: LotRow | null }): ReactNode {
  const massIn = useMass();
  const usualFacility = useUsualFacility('processing');
  const form = useCommandForm({
    command: transformLots,
    draft: { name: `transform ${first?.id ?? ''}` },
    defaults: {
      facility_id: first?.facility_id ?? usualFacility,
      inputs: first ? [allOf(first)] : [],
      outputs: [{ lot_id: useNewId(), commodity_id: first?.commodity_id }],
    },
    shouldSave: (): Promise<boolean> => confirmYield(input_g, output_g),
    remembers: ({ facility_id }) => ({ transforming_at: facility_id }),
    onSaved({ data }) {
      toast(t('Processed, with a yield of {{yield}}.', { yield: sayYield }));
      router.replace(data.outputs.length === 1 ? `/lots/${data.outputs[0]?.lot_id}` : '/lots');
    },
  });
  const [inputs, outputs] = form.state.watch(['inputs', 'outputs']) as [InputLine[], OutputLine[]];
  const { commodity } = useWorkplace();
  const inputLots = useInputLots(form);

  const parts = inputs.flatMap(({ lot_id, qty }) => {
    const lot = inputLots?.get(lot_id);
    return lot
      ? [
          {
            ...lot,
            ...relevantIn(lot, commodity(lot.commodity_id)),
            lot_id,
            mass_g: massIn(lot.commodity_id, qty),
          },
        ]
      : [];
  });
  const input_g = sum(parts, (part) => part.mass_g);
  const output_g = sum(outputs, (line) => massIn(line.commodity_id, line.qty));
  const main_g = useMainOutput(form);
  const sayYield = input_g > 0 && main_g > 0 ? formatShare(main_g / input_g) : '—';

  function suggestOutput([lot]: LotLine[]): void {
    if (!outputs[0]?.commodity_id) form.state.setValue('outputs.0.commodity_id', lot?.commodity_id);
  }

  return (
    <Screen
      kind="form"
      title={t('Blend or process lots')}
      subtitle={t('Dry, process or blend')}
      back="/lots"
      primary={saveAction(form, t('Save the result'))}
    >
      <DraftNotice form={form} />
      <Card>
        <StockFacility form={form} />
        <ProcessTypeField form={form} optional />
      </Card>
      <StockInputs form={form} mixedWith={[]} onChosen={suggestOutput} />
      <OutputLines form={form} />
      <Card>
        <Facts
          facts={[
            [t('In'), formatQuantity(input_g)],
            [t('Out'), formatQuantity(output_g)],
            [t('Yield'), sayYield],
            [
              t('Certified share'),
              input_g > 0
                ? formatShare(
                    blend(parts, commodity(outputs[0]?.commodity_id) ?? scopeOf(null, null)).certified_share,
                  )
                : '—',
            ],
          ]}
        />
      </Card>
      <FormFailure form={form} />
    </Screen>
  );
}

export function TransformScreen(): ReactNode {
  const first = useLot(useLocalSearchParams<{ lot?: string }>().lot);
  return first === undefined ? <Loading /> : <TransformForm first={first} />;
}
