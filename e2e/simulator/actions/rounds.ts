import { answersTo, subject } from './certification.ts';
import { plain, type Actions, type User } from './user.ts';

const applied = (user: User) => user.idOf('standards', (standard) => standard.applied);
const assessment = (user: User, side: string) => user.row('assessments', (row) => row[side] === user.org_id);

export const ROUND_ACTIONS: Actions = {
  ...plain(
    'round',
    'rounds',
    async (user) => ({
      name: user.word(),
      standard_ids: [await applied(user)],
      starts: user.day(-user.below(4)),
      ends: user.day(30),
    }),
    async (user) => ({
      starts: user.day(-user.below(4)),
      standard_ids: [await applied(user), await applied(user)],
    }),
  ),
  'round.assign': [
    4,
    async (user) => {
      const inspector_id = await user.idOf('users', ({ roles }) => roles.includes('field_officer'));
      const visits = [await subject(user), await subject(user)].map((each) => ({ ...each, inspector_id }));
      return { round_id: await user.idOf('rounds'), visits };
    },
  ],
  'round.drop': [1, async ({ idOf }) => ({ visit_ids: [await idOf('planned_visits')] })],
  'assessment.request': [
    1,
    async (user) => ({
      id: user.id(),
      supplier_org_id: user.otherOrg(),
      standard_id: await applied(user),
      due: user.day(30),
    }),
  ],
  'assessment.answer': [
    2,
    async (user) => {
      const { id, standard_id } = await assessment(user, 'supplier_org_id');
      return { id, answers: await answersTo(user, [standard_id]) };
    },
  ],
  'assessment.review': [
    1,
    async (user) => ({
      id: (await assessment(user, 'buyer_org_id')).id,
      state: user.pick(['accepted', 'returned', 'withdrawn']),
    }),
  ],
};
