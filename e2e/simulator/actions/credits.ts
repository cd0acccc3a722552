import type { Actions, User } from './user.ts';

/** Sometimes: all, some or none of these kilograms as certified, under a mass-balance standard that the device knows. */
export async function soldAs({ all, pick, chance }: User, kg: number, percent = 40) {
  const standard = pick(
    await all('standards', ({ custody, state }) => custody === 'mass_balance' && state !== 'draft'),
  );
  const qty = pick([kg, kg, Math.floor(kg * 300) / 1000, 0]);
  return standard && chance(percent) ? { standard_id: standard.family_id, qty } : undefined;
}

export const CREDIT_ACTIONS: Actions = {
  'credit.open': [1, () => ({})],
  'credit.correct_sale': [
    4,
    async (user) => {
      const { lot_id, qty_g } = await user.row('credit_entries', ({ kind }) => kind === 'sale');
      return { lot_id, sold_as: await soldAs(user, qty_g / 1000, 80), reason: user.reason };
    },
  ],
  'standard.set_credit_rules': [
    1,
    async ({ idOf, chance, below }) => ({
      standard_id: await idOf(
        'standards',
        ({ custody, state }) => custody === 'mass_balance' && state === 'draft',
      ),
      conversions: [{ from_code: '1801', to_code: '1803', ratio: 0.82 }],
      credit_months: 1 + below(3),
      matches_origin: chance(50),
    }),
  ],
};
