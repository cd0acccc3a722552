import { plain, renamed, type Actions, type User } from './user.ts';

const sealsOf = ({ pick }: User) => pick([[], ['S1'], ['S1', 'S2']]);

/** A buyer, perhaps a contract of theirs, and the papers of a delivery. */
export async function shipping(user: User, to_org_id?: string) {
  const buyer_id = to_org_id ? undefined : user.pick(await user.all('buyers'))?.id;
  const sales = await user.all(
    'contracts',
    (each) => each.direction === 'out' && (each.partner_org_id ?? each.buyer_id) === (to_org_id ?? buyer_id),
  );
  return {
    ...(!to_org_id && (buyer_id ? { buyer_id } : { buyer: user.pick(['Market', 'MARKET', user.word()]) })),
    contract_id: user.maybe(50, user.pick(sales)?.id),
    seals: sealsOf(user),
    share_quality: user.chance(50),
  };
}

export const sealCheck = (user: User) => ({ seals_found: sealsOf(user), seal_broken: user.chance(20) });

export const CONTRACT_ACTIONS: Actions = {
  ...plain('buyer', 'buyers', renamed, renamed),
  ...plain(
    'contract',
    'contracts',
    async (user) => {
      const buyer_id = user.maybe(25, user.pick(await user.all('buyers'))?.id);
      return {
        reference: user.word(),
        ...(buyer_id
          ? { direction: 'out', buyer_id }
          : { direction: user.pick(['out', 'out', 'in']), partner_org_id: user.otherOrg() }),
        commodity_id: await user.idOf('commodities'),
        kg: user.kg(),
        price_per_kg: '2.5',
        currency: 'EUR',
        starts: user.day(-5),
        ends: user.day(60),
      };
    },
    ({ kg }) => ({ kg: kg() }),
    ({ is_ours }) => is_ours,
  ),
  'contract.answer': [
    3,
    async ({ row, chance }) => {
      const { id, revision } = await row('contracts', ({ is_ours }) => !is_ours);
      return { id, revision, agrees: chance(80) };
    },
  ],
  'delivery.correct': [
    4,
    async (user) => {
      const sent = [
        ...(await user.all('shipments', ({ direction }) => direction === 'out')),
        ...(await user.all('outside_shipments')),
      ];
      const { delivery_id, partner_org_id } = user.one(sent);
      return { delivery_id, bill_of_lading: user.word(), ...(await shipping(user, partner_org_id)) };
    },
  ],
  'shipment.check_seals': [
    3,
    async (user) => ({
      id: await user.idOf('shipments', ({ direction }) => direction === 'in'),
      ...sealCheck(user),
    }),
  ],
};
