import { SQUARE } from '../../support/cooperative.ts';
import { plain, renamed, type Actions, type User } from './user.ts';

const point = ({ below }: User) => ({
  geometry: { type: 'Point', coordinates: [-1.5, 6 + below(99) / 100] },
  area_ha: 2,
});

/** Producers, their plots, and the papers for the EU. */
export const REGISTRY_ACTIONS: Actions = {
  ...plain(
    'producer',
    'producers',
    async ({ below, word, maybe, idOf }) => ({
      code: `P${below(12)}`,
      name: word(),
      consent: true,
      section_id: maybe(80, await idOf('sections')),
    }),
    ({ word, maybe, below }) => ({ village: word(), group: maybe(30, `Section ${below(4)}`) }),
  ),
  'producer.withdraw_consent': [1, async ({ idOf }) => ({ producer_id: await idOf('producers') })],
  ...plain(
    'plot',
    'plots',
    async (user) => ({
      producer_id: await user.idOf('producers'),
      commodity_id: await user.idOf('commodities'),
      ...user.pick([{ geometry: SQUARE }, point(user)]),
    }),
    async ({ idOf, below, maybe }) => ({
      trees: below(900),
      producer_id: maybe(30, await idOf('producers')),
    }),
  ),
  'plot.archive': [2, async ({ idOf, chance }) => ({ id: await idOf('plots'), mistake: chance(50) })],
  'lot.declare_plots': [
    2,
    async (user) => ({
      lot_id: await user.idOf('lots', ({ made_by }) => made_by === 'intake'),
      plots: [{ ref: user.word(), country: 'CI', ...point(user) }],
    }),
  ],
  'screening.overrule': [
    2,
    async ({ id, idOf, reason }) => ({
      id: id(),
      plot_id: await idOf('plots'),
      result: 'clear',
      reason,
      loss_ha: 0.2,
    }),
  ],
  ...plain(
    'statement',
    'statements',
    async ({ idOf, word }) => ({
      lot_id: await idOf('lots'),
      reference_number: word(),
      verification_number: word(),
    }),
    ({ word }) => ({ verification_number: word() }),
  ),
  ...plain(
    'product',
    'products',
    async (user) => ({ commodity_id: await user.idOf('commodities'), ...renamed(user) }),
    renamed,
  ),
};
