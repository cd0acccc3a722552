import { ssccOf } from '@trace/domain/values/gs1';
import { plain, renamed, type Actions } from './user.ts';

const isFree = ({ state, hold_ids }: any) => ['created', 'received'].includes(state) && hold_ids.length === 0;

export const GOODS_ACTIONS: Actions = {
  ...plain(
    'recipe',
    'recipes',
    async ({ idOf, row, pick }) => ({
      commodity_id: await idOf('commodities'),
      ingredients: [{ commodity_id: (await row('lots', isFree)).commodity_id, percent: 100 }],
      // One gram, so that every quantity that other actions choose is a whole number of pieces.
      piece_kg: 0.001,
      per_case: pick([6, 24]),
    }),
    ({ below }) => ({ shelf_months: 1 + below(24) }),
  ),
  'brand.create': [1, (user) => ({ id: user.id(), ...renamed(user) })],
  'brand.update': [1, async (user) => ({ ...(await user.edit('brands')), ...renamed(user) })],
  'lot.pack': [
    8,
    async ({ id, row, below }) => {
      const recipe = await row('recipes');
      const lot = await row(
        'lots',
        (each) => isFree(each) && each.commodity_id === recipe.ingredients[0].commodity_id,
      );
      const grams = 1 + below(lot.remaining_g);
      return {
        lot_id: id(),
        recipe_id: recipe.id,
        facility_id: lot.facility_id,
        inputs: [{ lot_id: lot.id, qty: grams / 1000 }],
        pieces: Math.ceil(grams * 0.9),
        batch: `B${below(3)}`,
      };
    },
  ],
  'lot.intake_epcis': [
    2,
    async ({ id, idOf, kg, word, below }) => ({
      facility_id: await idOf('facilities'),
      supplier: 'Importer',
      consignments: [
        {
          lot_id: id(),
          commodity_id: await idOf('commodities'),
          qty: kg(),
          epc: word(),
          key: `K${below(40)}`,
          country: 'EC',
        },
      ],
    }),
  ],
  'lot.palletize': [
    4,
    async ({ id, row, below }) => ({
      lot_id: (await row('lots', (lot) => isFree(lot) && lot.pack)).id,
      pallets: [{ new_lot_id: id(), sscc: ssccOf('9521234', `${below(1e9)}`), cases: 1 + below(5) }],
    }),
  ],
};
