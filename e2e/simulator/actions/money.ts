import { plain, type Actions, type User } from './user.ts';

const money = ({ pick, below }: User) =>
  pick([
    { amount: `${1 + below(90_000)}`, currency: 'XOF' },
    { amount: `${1 + below(200)}.${10 + below(90)}`, currency: 'EUR' },
  ]);

export const MONEY_ACTIONS: Actions = {
  ...plain(
    'price',
    'prices',
    async ({ idOf, day, below }) => ({
      commodity_id: await idOf('commodities'),
      valid_from: day(-below(9)),
      currency: 'XOF',
      price_per_kg: '1800',
      floor_per_kg: '900',
    }),
    ({ below }) => ({ price_per_kg: `${1000 + below(900)}` }),
  ),
  'estimate.set': [
    4,
    async ({ idOf, kg }) => ({
      producer_id: await idOf('producers'),
      commodity_id: await idOf('commodities'),
      kg: kg(),
    }),
  ],
  'harvest_rule.set': [
    2,
    async ({ idOf, below }) => ({
      commodity_id: await idOf('commodities'),
      yield_kg_per_ha: 1 + below(200),
      tolerance_percent: below(20),
    }),
  ],
  'payment.record': [
    8,
    async (user) => ({
      id: user.id(),
      producer_id: await user.idOf('producers'),
      kind: user.pick(['payment', 'advance', 'deduction']),
      method: user.pick(['cash', 'mobile_money']),
      reference: user.maybe(30, `T${user.below(3)}`),
      ...money(user),
    }),
  ],
  'payment.reverse': [5, async ({ idOf, reason }) => ({ payment_id: await idOf('payments'), reason })],
  'premium.distribute': [
    3,
    async (user) => ({ id: user.id(), commodity_id: await user.idOf('commodities'), ...money(user) }),
  ],
  'cash.record': [
    4,
    async (user) => ({
      id: user.id(),
      agent_id: await user.idOf('users'),
      kind: user.pick(['top_up', 'hand_back', 'count']),
      ...money(user),
    }),
  ],
  'purchase.correct': [
    8,
    async ({ idOf, reason, kg, maybe, below }) => ({
      purchase_id: await idOf('purchases'),
      reason,
      producer_id: maybe(40, await idOf('producers')),
      price_per_kg: maybe(40, `${1 + below(3000)}`),
      ...maybe(60, { gross_kg: 200, net_kg: kg() }),
    }),
  ],
  'purchase.rule': [
    3,
    async ({ idOf, pick, reason }) => ({
      purchase_id: await idOf('purchases'),
      claim: pick(['restore', 'withdraw']),
      reason,
    }),
  ],
  'purchase.accept_excess': [
    4,
    async ({ idOf, reason }) => ({
      purchase_id: await idOf('purchases', ({ full_claim }) => full_claim),
      reason,
    }),
  ],
};
