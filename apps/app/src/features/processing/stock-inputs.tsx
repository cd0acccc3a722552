import { listOf } from '@trace/device/storage/replica';
import type { Relevant } from '@trace/domain/ledger/ingredient';
import { toKg } from '@trace/domain/values/quantity';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { FacilityField } from '~/features/base/fields';
import { BlendWarning } from '~/features/ledger/claim-badges';
import { LotChooser } from '~/features/ledger/lot-chooser';
import {
  selectLotLines,
  selectLots,
  selectStock,
  type LotLine,
  type LotRow,
} from '~/features/ledger/lot-rows';
import type { Form } from '~/forms/use-form';
import { BlendReadiness } from './blend-readiness';
import { InputLines, type InputLine } from './transform-lines';

type InputLots = Map<string, LotLine & Pick<LotRow, 'claims' | 'made_by' | keyof Relevant>>;

/** The lots that a form's `inputs` name, once they are read. */
export function useInputLots(form: Form): InputLots | undefined {
  const ids = (form.state.watch('inputs') as InputLine[]).map(({ lot_id }) => lot_id);
  const lots = useLocal(['input lots', ids], (db) =>
    selectLotLines(selectLots(db))
      .select(['lots.claims', 'lots.made_by', 'lots.ingredient', 'lots.ingredient_share'])
      .where('lots.id', 'in', listOf(ids))
      .execute(),
  );
  return lots ? new Map(lots.map((lot) => [lot.id, lot])) : undefined;
}

export const allOf = (lot: LotLine): InputLine => ({ lot_id: lot.id, qty: toKg(lot.remaining_g) });

/** A form's `facility_id`. Another choice empties its `inputs`. */
export function StockFacility({ form }: { form: Form }): ReactNode {
  return <FacilityField form={form} onPick={() => form.state.setValue('inputs', [])} />;
}

/** A form's `inputs`: lots chosen from the stock, each whole unless less is typed. */
export function StockInputs({
  form,
  facilityId = form.state.watch('facility_id') as string | undefined,
  title,
  mixedWith,
  onChosen,
}: {
  form: Form;
  facilityId?: string;
  title?: string;
  /** For inputs that will be mixed: what else is in the mix. */
  mixedWith?: readonly Pick<LotRow, 'id' | 'claims'>[];
  onChosen?: (lots: LotLine[]) => void;
}): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const inputs = form.state.watch('inputs') as InputLine[];
  const typed = new Map(inputs.map((line) => [line.lot_id, line]));
  const inputLots: InputLots = useInputLots(form) ?? new Map();
  function choose(lots: LotLine[]): void {
    form.state.clearErrors();
    form.state.setValue(
      'inputs',
      lots.map((lot) => typed.get(lot.id) ?? allOf(lot)),
    );
    onChosen?.(lots);
  }
  return (
    <>
      <InputLines form={form} title={title} stock={inputLots} onChoose={() => setChoosing(true)} />
      {mixedWith && <BlendWarning parts={[...mixedWith, ...inputLots.values()]} />}
      {mixedWith && (
        <BlendReadiness lotIds={[...new Set([...mixedWith.map(({ id }) => id), ...typed.keys()])]} />
      )}
      {isChoosing && (
        <LotChooser
          among={(db) => selectStock(db, facilityId).orderBy('lots.made_at')}
          chosen={inputs.map(({ lot_id }) => lot_id)}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
