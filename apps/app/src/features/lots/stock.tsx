import { toKg } from '@trace/domain/quantity';
import { useState, type ReactNode } from 'react';
import { useLocal } from '~/data/queries';
import { BlendWarning } from '~/features/certification/claim-badges';
import { BlendReadiness } from '~/features/eudr/blend-readiness';
import { FacilityField } from '~/features/organizations/fields';
import type { Form } from '~/forms/use-form';
import { LotChooser } from './lot-chooser';
import { selectLots, type LotRow } from './lot-rows';
import { InputLines, type InputLine } from './transform-lines';

/** The lots that can be worked with at a facility, oldest first, once they are read. */
export const useStock = (facilityId: string | null | undefined): LotRow[] | undefined =>
  useLocal(['stock', facilityId], async (db) => {
    const lots = await selectLots(db)
      .where('lots.facility_id', '=', facilityId ?? '')
      .where('lots.state', 'in', ['created', 'received'])
      .orderBy('lots.made_at')
      .execute();
    return lots.filter(({ hold_ids }) => hold_ids.length === 0);
  }) ?? undefined;

export const allOf = (lot: LotRow): InputLine => ({ lot_id: lot.id, qty: toKg(lot.remaining_g) });

/** A form's `facility_id`. Another choice empties its `inputs`. */
export function StockFacility({ form }: { form: Form }): ReactNode {
  return <FacilityField form={form} onPick={() => form.state.setValue('inputs', [])} />;
}

/** A form's `inputs`: lots chosen from the stock, each whole unless less is typed. */
export function StockInputs({
  form,
  stock,
  title,
  mixedWith,
  onChosen,
}: {
  form: Form;
  stock: LotRow[] | undefined;
  title?: string;
  /** For inputs that will be mixed: what else is in the mix. */
  mixedWith?: readonly Pick<LotRow, 'id' | 'claims'>[];
  onChosen?: (lots: LotRow[]) => void;
}): ReactNode {
  const [isChoosing, setChoosing] = useState(false);
  const inputs = form.state.watch('inputs') as InputLine[];
  const typed = new Map(inputs.map((line) => [line.lot_id, line]));
  function choose(lots: LotRow[]): void {
    form.state.clearErrors();
    form.state.setValue(
      'inputs',
      lots.map((lot) => typed.get(lot.id) ?? allOf(lot)),
    );
    onChosen?.(lots);
  }
  return (
    <>
      <InputLines
        form={form}
        title={title}
        stock={new Map(stock?.map((lot) => [lot.id, lot]))}
        onChoose={() => setChoosing(true)}
      />
      {mixedWith && (
        <BlendWarning parts={[...mixedWith, ...(stock ?? []).filter(({ id }) => typed.has(id))]} />
      )}
      {mixedWith && (
        <BlendReadiness lotIds={[...new Set([...mixedWith.map(({ id }) => id), ...typed.keys()])]} />
      )}
      {isChoosing && (
        <LotChooser
          lots={stock}
          chosen={inputs.map(({ lot_id }) => lot_id)}
          onChoose={choose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
