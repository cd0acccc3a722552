import { openException } from '../base/exceptions/open.ts';
import type { Context } from '../engine/command.ts';
import { lots } from '../ledger/records.ts';

/**
 * A purchase that the office voided while a device was offline was never among that device's inputs, and must not stop
 * the rest of its work. A manager is told. With no other input there is no work to keep, so all are given back.
 */
export function withoutVoided<Input extends { lot_id: string }>(
  context: Context,
  inputs: Input[],
  madeLotId?: string,
): Input[] {
  const voided = new Set(
    inputs.filter(({ lot_id }) => {
      const lot = context.get(lots, lot_id);
      return lot?.made_by === 'purchase' && lot.state === 'reversed' && !context.knew(lot);
    }),
  );
  if (voided.size === inputs.length) return inputs;
  for (const { lot_id } of voided)
    openException(
      context,
      'voided_meanwhile',
      { lot_id: madeLotId ?? lot_id },
      { code: context.need(lots, lot_id).code },
    );
  return inputs.filter((input) => !voided.has(input));
}
