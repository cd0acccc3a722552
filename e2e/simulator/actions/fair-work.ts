import { CASE_KINDS, CASE_OUTCOMES, STEP_KINDS } from '@trace/domain/fair-work/records';
import { presetOf } from '@trace/domain/fair-work/rules';
import { plain, renamed, type Actions, type User } from './user.ts';

const concern = async (user: User) => ({
  id: user.id(),
  kind: user.pick([...CASE_KINDS]),
  text: user.word(),
  producer_id: await user.idOf('producers'),
  opened_on: user.day(-400),
  birth_year: user.maybe(50, 2014),
});
const ofCase = async ({ idOf }: User) => ({ case_id: await idOf('cases') });

export const FAIR_WORK_ACTIONS: Actions = {
  ...plain(
    'labour_rules',
    'labour_rules',
    ({ pick }) => presetOf(pick(['CI', 'GH', 'PE', 'UG', 'ID', 'BR', 'CM', 'EC'])),
    ({ below }) => ({ light_work_hours: below(20) }),
  ),
  ...plain(
    'person',
    'people',
    async (user) => ({
      ...renamed(user),
      kind: user.pick(['household', 'worker']),
      producer_id: await user.idOf('producers'),
      birth_year: user.pick([1990, 2016]),
      hours_per_week: user.pick([0, 30]),
      consent: true,
    }),
    (user) => ({ ...renamed(user), hours_per_week: user.below(40) }),
  ),
  'person.withdraw_consent': [1, async ({ idOf }) => ({ person_id: await idOf('people') })],
  ...plain(
    'household_visit',
    'household_visits',
    async ({ idOf, day, below }) => ({
      producer_id: await idOf('producers'),
      date: day(-2),
      interviewed: true,
      costs: `${below(9000)}`,
    }),
    ({ below }) => ({ other_income: `${below(9000)}` }),
  ),
  ...plain(
    'case_trigger',
    'case_triggers',
    async ({ idOf, below }) => ({
      family_id: await idOf('forms'),
      question: 'workers',
      answer: `${below(4)}`,
      kind: 'safety',
    }),
    ({ below }) => ({ answer: `${below(4)}` }),
  ),
  'case.open': [3, concern],
  'case.report': [3, concern],
  'case.update': [
    2,
    async ({ edit, word }) => ({ ...(await edit('cases')), text: word(), severity: 'severe' }),
  ],
  'case.add_step': [
    4,
    async (user) => ({
      id: user.id(),
      ...(await ofCase(user)),
      kind: user.pick([...STEP_KINDS]),
      text: user.word(),
      is_clear: user.chance(70),
    }),
  ],
  'case.remove_step': [
    1,
    async ({ row, one }) => {
      const { id, steps } = await row('cases', (each) => each.steps.length > 0);
      return { case_id: id, step_id: one<any>(steps).id };
    },
  ],
  'case.close': [
    2,
    async (user) => ({
      ...(await ofCase(user)),
      outcome: user.pick([...CASE_OUTCOMES]),
      resolution: user.word(),
    }),
  ],
  'case.reopen': [1, ofCase],
};
