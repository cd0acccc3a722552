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
    (user) => ({ ...renamed(user), ...period(user) }),
    ({ pick }) => ({ state: pick(['active', 'closed']) }),
  ),
  ...plain(
    'activity',
    'activities',
    async (user) => ({
      project_id: await user.idOf('projects'),
      title: user.word(),
      assignee_id: await user.idOf('users'),
      tally: user.pick(['manual', 'producers', 'quantity']),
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
  'activity.report': [
    2,
    async ({ idOf, pick, below }) => ({
      id: await idOf('activities'),
      state: pick(['doing', 'done']),
      actual: below(9),
    }),
  ],
  'project.enrol': [
    2,
    async ({ idOf }) => ({ project_id: await idOf('projects'), producer_ids: [await idOf('producers')] }),
  ],
  'project.unenrol': [
    1,
    async ({ idOf }) => ({ project_id: await idOf('projects'), producer_id: await idOf('producers') }),
  ],
  'attendance.record': [4, async (user) => ({ ...(await visit(user)), received: user.maybe(50, user.kg()) })],
  'attendance.remove': [1, visit],
  'plan_line.set': [
    2,
    async (user) => ({
      ...(await line(user)),
      cells: [{ month: user.pick(['2027-03', '2027-04']), planned: user.below(999) }],
    }),
  ],
  'plan_line.remove': [1, line],
};
