import { plain, renamed, type Actions, type User } from './user.ts';

const period = ({ day }: User) => ({ start: day(-30), end: day(300) });
const line = async ({ idOf, pick }: User) => ({
  project_id: await idOf('projects'),
  kind: pick(['budget', 'input', 'labor']),
  name: 'Nursery',
});
const visit = async ({ idOf }: User) => ({
  activity_id: await idOf('activities'),
  producer_id: await idOf('producers'),
});

export const PROJECT_ACTIONS: Actions = {
  ...plain(
    'project',
    'projects',
    (user) => ({ ...renamed(user), start: user.day(-400), end: user.day(900) }),
    ({ pick }) => ({ state: pick(['active', 'closed']) }),
  ),
  ...plain(
    'activity',
    'activities',
    async (user) => ({
      project_id: await user.idOf('projects'),
      title: user.word(),
      assignee_id: await user.idOf('users'),
      tally: user.pick(['manual', 'producers', 'quantity', 'quantity']),
      supply_id: await user.idOf('supplies'),
      ...period(user),
    }),
    ({ below }) => ({ target: below(99) }),
  ),
  ...plain(
    'resource',
    'resources',
    async (user) => ({ ...(await line(user)), month: '2027-03', planned: user.below(999) }),
    ({ below }) => ({ actual: below(999) }),
  ),
  ...plain(
    'supply',
    'supplies',
    (user) => ({
      ...renamed(user),
      unit: 'bags',
      unit_price: `${1 + user.below(900)}`,
      repay_percent: user.pick([25, 100]),
    }),
    ({ below }) => ({ unit_price: `${1 + below(900)}` }),
  ),
  ...plain(
    'supply_entry',
    'supply_entries',
    async ({ idOf, pick, kg, day }) => ({
      supply_id: await idOf('supplies'),
      kind: pick(['received', 'lost']),
      quantity: kg(),
      date: day(-2),
    }),
    ({ kg }) => ({ quantity: kg() }),
  ),
  ...plain(
    'expense',
    'expenses',
    async ({ idOf, word, day, below }) => ({
      resource_id: await idOf('resources', ({ kind }) => kind === 'budget'),
      title: word(),
      date: day(-2 - below(60)),
      amount: `${1 + below(900)}`,
    }),
    ({ below }) => ({ amount: `${1 + below(900)}` }),
  ),
  ...plain(
    'farm_action',
    'farm_actions',
    async ({ idOf, word, day }) => ({ plot_id: await idOf('plots'), text: word(), due: day(30) }),
    ({ word }) => ({ state: 'done', note: word() }),
  ),
  ...plain(
    'indicator',
    'indicators',
    async (user) => ({ ...renamed(user), project_id: await user.idOf('projects'), baseline: 3, target: 18 }),
    ({ below }) => ({ result: below(30) }),
  ),
  'activity.report': [
    2,
    async ({ idOf, pick, below }) => ({
      id: await idOf('activities'),
      state: pick(['doing', 'done']),
      actual: below(9),
    }),
  ],
  'project.set_public': [
    1,
    async ({ idOf, chance }) => ({ id: await idOf('projects'), is_public: chance(70) }),
  ],
  'project.enrol': [
    2,
    async ({ idOf }) => ({ project_id: await idOf('projects'), producer_ids: [await idOf('producers')] }),
  ],
  'project.unenrol': [
    1,
    async ({ idOf }) => ({ project_id: await idOf('projects'), producer_id: await idOf('producers') }),
  ],
  'attendance.record': [8, async (user) => ({ ...(await visit(user)), received: user.maybe(50, user.kg()) })],
  'attendance.remove': [1, visit],
  'plan_line.set': [
    2,
    async (user) => {
      const { kind, ...rest } = await line(user);
      const source = user.maybe(
        40,
        kind === 'budget' ? user.pick(['typed', 'expenses', 'payments']) : 'visits',
      );
      const user_id = kind === 'labor' ? user.user_id : undefined;
      return {
        ...rest,
        kind,
        source,
        user_id,
        cells: [{ month: user.pick(['2027-03', '2027-04']), planned: user.below(999) }],
      };
    },
  ],
  'plan_line.remove': [1, line],
};
