import type { Actions } from './user.ts';

/** What an import sends besides its rows' own commands. */
export const IMPORT_ACTIONS: Actions = {
  'import.start': [
    2,
    ({ id, word }) => ({
      id: id(),
      kind: 'producers',
      file_name: `${word()}.csv`,
      file_bytes: 100,
      headers: ['Name'],
      column_choices: {},
      unit_sizes: {},
    }),
  ],
  'import.note_rows': [
    2,
    async ({ idOf, row, below, user_id }) => {
      const { id, name } = await row('producers');
      return {
        import_id: await idOf('imports', ({ actor_id }) => actor_id === user_id),
        unchanged: below(3),
        rows: [{ line: 1 + below(1000), effect: 'added', record_id: id, producer_id: id, cells: [name] }],
      };
    },
  ],
  'purchase.set_paid': [
    3,
    async ({ id, idOf, chance }) => ({ id: id(), purchase_id: await idOf('purchases'), paid: chance(70) }),
  ],
};
