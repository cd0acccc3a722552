import type { View } from '../../engine/command.ts';
import { changes, storeVerdict, type Follower, type Write, type Written } from '../../engine/follower.ts';
import { refuse } from '../../engine/refusals.ts';
import { commodities, type Commodity } from '../organizations/records.ts';

/** A commodity as a form of the crop that is grown. One that is a form of nothing is its own crop. */
export type CropForm = Pick<Commodity, 'id' | 'crop_id' | 'crop_factor'>;

export const cropIdAmong = (forms: readonly CropForm[], id: string): string =>
  forms.find((form) => form.id === id)?.crop_id ?? id;

/** The kilograms of its crop behind one of the commodity. */
export const cropFactorAmong = (forms: readonly CropForm[], id: string): number =>
  forms.find((form) => form.id === id)?.crop_factor ?? 1;

export const areOneCrop = (forms: readonly CropForm[], one: string, other: string | null): boolean =>
  other !== null && cropIdAmong(forms, one) === cropIdAmong(forms, other);

/** The commodity, its crop, and that crop's other forms. */
export const kinOf = (forms: readonly CropForm[], id: string): string[] => [
  id,
  ...forms.flatMap((form) => (form.id !== id && areOneCrop(forms, id, form.id) ? form.id : [])),
];

/** `areOneCrop`, for a command. */
export const isSameCrop = (view: View, one: string, other: string | null): boolean =>
  one === other || areOneCrop(view.all(commodities), one, other);

/** Green coffee may be a form of parchment, and that of cherry. This follows the steps to their end. */
function cropOf(view: View, commodity: Commodity): Omit<CropForm, 'id'> {
  const passed = new Set([commodity.id]);
  let [step, factor] = [commodity, 1];
  while (step.form_of) {
    if (passed.has(step.form_of)) refuse('form_of_itself', { field: 'form_of' });
    passed.add(step.form_of);
    factor *= step.crop_kg_per_kg ?? 1;
    step = view.get(commodities, step.form_of) ?? refuse('not_found', { field: 'form_of' });
  }
  return { crop_id: step === commodity ? null : step.id, crop_factor: Number(factor.toPrecision(12)) };
}

export const followForms: Follower = {
  follow(written, context) {
    const isChanged = (write: Write<typeof commodities>): boolean =>
      write.before ? changes(write, 'form_of', 'crop_kg_per_kg') : Boolean(write.after.form_of);
    if (!written.of(commodities).some(isChanged)) return;
    for (const commodity of context.all(commodities))
      storeVerdict(context, commodities, commodity, cropOf(context, commodity));
  },
};

/** The commodities that a change has made forms of another crop, or given another factor. */
export const reformed = (written: Written): Write<typeof commodities>[] =>
  written.of(commodities).filter((write) => write.before && changes(write, 'crop_id', 'crop_factor'));
