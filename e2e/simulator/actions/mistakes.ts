import type { Actions } from './user.ts';

/** The ways back. Any purchase, receipt, write-off or producer may turn out to have been a mistake. */
export const MISTAKE_ACTIONS: Actions = {
  'purchase.void': [5, async ({ idOf, reason }) => ({ purchase_id: await idOf('purchases'), reason })],
  'lot.correct_receipt': [
    6,
    async ({ row, pick, reason }) => {
      const { lot_id, qty_g } = await row('lot_events', ({ kind }) => kind === 'receive');
      return { lot_id, qty: Math.ceil(qty_g * pick([0.1, 0.98, 1.02, 10])) / 1000, reason };
    },
  ],
  'lot.undo_write_off': [
    5,
    async ({ row, reason }) => {
      const { id, lot_id } = await row('lot_events', ({ kind }) => kind === 'write_off');
      return { lot_id, event_id: id, reason };
    },
  ],
  'producer.merge': [
    3,
    async ({ idOf, reason }) => ({
      from_id: await idOf('producers'),
      into_id: await idOf('producers'),
      reason,
    }),
  ],
  'producer.tell_apart': [
    1,
    async ({ idOf, chance }) => ({
      producer_id: await idOf('producers'),
      other_id: await idOf('producers'),
      apart: chance(70),
    }),
  ],
  'corrective_action.edit': [
    1,
    async ({ idOf, day, below }) => ({ id: await idOf('corrective_actions'), due: day(below(60) - 9) }),
  ],
  'corrective_action.cancel': [
    2,
    async ({ idOf, reason }) => ({ id: await idOf('corrective_actions'), reason }),
  ],
  'exception.reopen': [
    2,
    async ({ idOf }) => ({
      exception_id: await idOf('exceptions', ({ state, cause_gone }) => state === 'resolved' && !cause_gone),
    }),
  ],
  'exception.resolve_many': [
    1,
    async ({ idOf, reason }) => ({
      exception_ids: [await idOf('exceptions', ({ state }) => state === 'open'), await idOf('exceptions')],
      resolution: reason,
    }),
  ],
};
