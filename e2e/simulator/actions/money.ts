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
      project_id: user.maybe(20, await user.idOf('projects')),
      ...money(user),
    }),
  ],
  'payment.reverse': [5, async ({ idOf, reason }) => ({ payment_id: await idOf('payments'), reason })],
  'premium.distribute': [
    3,
    async (user) => ({
      id: user.id(),
      commodity_id: await user.idOf('commodities'),
      ...money(user),
      ...user.maybe(30, {
        amount: undefined,
        rate_per_kg: `${1 + user.below(90)}`,
        all_deliveries: user.chance(50),
      }),
      ...user.maybe(30, { project_id: await user.idOf('projects'), project_percent: 25 }),
    }),
  ],
  'premium.set_public': [
    1,
    async ({ idOf, chance }) => ({ id: await idOf('premiums'), is_public: chance(70) }),
  ],
  'premium.reverse': [2, async ({ idOf, reason }) => ({ premium_id: await idOf('premiums'), reason })],
  'payment_run.open': [
    4,
    async (user) => {
      const { producer_id, owed, currency } = await user.row(
        'accounts',
        (account) => Number(account.owed) > 0,
      );
      return { id: user.id(), lines: [{ producer_id, amount: owed, currency }] };
    },
  ],
  'payment_run.pay': [
    4,
    async ({ id, idOf, below }) => ({
      id: id(),
      line_id: await idOf('payment_run_lines'),
      reference: `T${below(3)}`,
    }),
  ],
  'payment_run.release': [2, async ({ idOf }) => ({ run_id: await idOf('payment_runs') })],
  'cash.correct': [
    3,
    async ({ idOf, below, reason }) => ({
      entry_id: await idOf('cash_entries'),
      amount: `${below(900)}`,
      reason,
    }),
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
    async ({ idOf, reason, kg, maybe, below, day, pick }) => ({
      purchase_id: await idOf('purchases'),
      reason,
      producer_id: maybe(40, await idOf('producers')),
      price_per_kg: maybe(40, `${1 + below(3000)}`),
      commodity_id: maybe(15, await idOf('commodities')),
      facility_id: maybe(15, await idOf('facilities')),
      currency: maybe(15, pick(['XOF', 'EUR'])),
      date: maybe(20, day(-below(5))),
      receipt_no: maybe(10, `R${below(9)}`),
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
