import { openException } from '../base/exceptions/open.ts';
import type { Context } from '../engine/command.ts';
import { lots } from '../ledger/records.ts';

/**
 * Drops from a device's inputs any purchase that the office voided while it was offline, so that the rest of
 * its work stands. A manager is told. If all inputs were voided there is no work to keep, and they are
 * returned as they are.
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
