import { plain, type Actions, type User } from './user.ts';

const definition = ({ word }: User) => ({
  items: [
    {
      type: 'integer',
      name: 'workers',
      label: { '': word() },
      required: 'true()',
      constraint: '. >= 0',
      privacy: 'open',
    },
    { type: 'decimal', name: 'wage', relevant: '${workers} > 0', privacy: 'commercial' },
    { type: 'calculate', name: 'wages', calculation: '${workers} * ${wage}', privacy: 'commercial' },
    { type: 'repeat', name: 'people' },
    { type: 'text', name: 'called', depth: 1 },
    { type: 'integer', name: 'age', depth: 1, privacy: 'confidential' },
  ],
});

const answers = ({ below, word }: User) => ({
  answers_open: { workers: below(4) },
  answers_commercial: { wage: below(900) },
  answers: { people: Array.from({ length: below(3) }, () => ({ called: word(), age: below(80) })) },
});

const SUBJECTS: Record<string, (user: User) => Promise<object>> = {
  producer: async ({ idOf }) => ({ producer_id: await idOf('producers') }),
  plot: async ({ idOf }) => ({ plot_id: await idOf('plots') }),
  site: async ({ idOf }) => ({ facility_id: await idOf('facilities') }),
  lot: async ({ idOf }) => ({ lot_id: await idOf('lots') }),
  supplier: async ({ word }) => ({ supplier_name: word() }),
};

const isDraft = ({ state }: any) => state === 'draft';

export const FORM_ACTIONS: Actions = {
  ...plain(
    'form',
    'forms',
    async (user) => {
      const [previous] = user.chance(30) ? await user.all('forms', (form) => !isDraft(form)) : [];
      const about = previous?.about ?? user.pick(['producer', ...Object.keys(SUBJECTS)]);
      return { name: user.word(), about, previous_id: previous?.id, definition: definition(user) };
    },
    (user) => ({ definition: definition(user) }),
    isDraft,
  ),
  'form.publish': [
    4,
    async ({ idOf }) => ({ id: await idOf('forms', ({ state }) => state !== 'published') }),
  ],
  'form.retire': [1, async ({ idOf }) => ({ id: await idOf('forms', (form) => !isDraft(form)) })],
  'submission.record': [
    8,
    async (user) => {
      const { id: form_id, about } = await user.row('forms', (form) => !isDraft(form));
      return { id: user.id(), form_id, ...(await SUBJECTS[about](user)), ...answers(user) };
    },
  ],
  'submission.correct': [
    3,
    async (user) => ({ id: await user.idOf('submissions'), ...answers(user), reason: user.reason }),
  ],
  'submission.void': [2, async ({ idOf, reason }) => ({ id: await idOf('submissions'), reason })],
  'submission.restore': [1, (user) => user.archived('submissions')],
};
