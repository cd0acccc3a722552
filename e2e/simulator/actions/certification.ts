import type { Phone } from '../phone.ts';
import { plain, type Actions, type User } from './user.ts';

const isDraft = ({ state }: any) => state === 'draft';
const applied = (user: User) => user.idOf('standards', (standard) => standard.applied);
const draft = (user: User) => user.idOf('standards', isDraft);
const status = ({ pick }: User) =>
  pick(['compliant', 'compliant', 'compliant', 'certified', 'suspended', 'in_conversion']);
const submitted = (user: User) => user.idOf('inspections', ({ state }) => state === 'submitted');
const audited = async (user: User): Promise<string> =>
  (await user.row('shares', ({ to_org_id }) => to_org_id === user.org_id)).from_org_id;

/** Mostly a producer, and now and then a site. */
export const subject = async (user: User, from?: Phone) =>
  user.chance(20)
    ? { facility_id: await user.idOf('facilities', undefined, from) }
    : { producer_id: await user.idOf('producers', undefined, from) };

export const answersTo = async (user: User, standardIds: string[]) =>
  (await user.all('requirements', ({ standard_id }) => standardIds.includes(standard_id))).map(({ id }) => ({
    requirement_id: id,
    value: user.pick(['yes', 'yes', 'yes', 'no', 'na']),
  }));

async function draftRequirement(user: User) {
  const id = await draft(user);
  return user.row('requirements', ({ standard_id }) => standard_id === id);
}

export const STANDARD_ACTIONS: Actions = {
  'standard.create': [
    2,
    async (user) => {
      const previous_id = user.pick(
        await user.all('standards', (own) => own.owner_org_id === user.org_id),
      )?.id;
      const next = previous_id && user.maybe(60, { previous_id, start_from: 'previous' });
      const terms = next || {
        suspension: user.maybe(50, 'ends_claim'),
        scheme: user.maybe(40, 'fairtrade'),
        custody: user.maybe(50, 'mass_balance'),
      };
      return { id: user.id(), name: user.word(), version: user.word(), ...terms };
    },
  ],
  'standard.update': [
    1,
    async (user) => ({ standard_id: await draft(user), name: user.word(), version: user.word() }),
  ],
  'standard.discard': [1, async (user) => ({ standard_id: await draft(user) })],
  'standard.publish': [2, async (user) => ({ standard_id: await draft(user) })],
  'standard.retire': [1, async (user) => ({ standard_id: await applied(user) })],
  'standard.apply': [
    3,
    async (user) => ({
      standard_id: await user.idOf(
        'standards',
        ({ state }) => state === 'published',
        user.phoneIn(user.otherOrg()),
      ),
    }),
  ],
  'standard.reorder': [
    1,
    async (user) => ({ requirement_id: (await draftRequirement(user)).id, position: 1 + user.below(2) }),
  ],
  'requirement.create': [
    2,
    async (user) => ({
      id: user.id(),
      standard_id: await draft(user),
      code: user.word(),
      text: 'Shade trees',
      critical: user.chance(50),
    }),
  ],
  'requirement.update': [
    1,
    async (user) => {
      const { id, version } = await draftRequirement(user);
      return { id, base_version: version, text: user.word() };
    },
  ],
  'requirement.restore': [1, (user) => user.archived('requirements')],
  'requirement.archive': [1, async (user) => ({ id: (await draftRequirement(user)).id })],
  ...plain(
    'certificate',
    'certificates',
    async (user) => ({
      standard_id: await applied(user),
      facility_id: user.maybe(15, (await user.all('facilities'))[0]?.id),
      number: user.word(),
      body: 'Certifier',
      valid_from: user.day(user.pick([-30, -30, -2])),
      valid_until: user.day(user.pick([-1, 300, 300])),
    }),
    ({ word, day, pick }) => ({ number: word(), valid_until: day(pick([-1, 300])) }),
  ),
  'certificate.archive': [
    2,
    async ({ idOf, chance }) => ({ id: await idOf('certificates'), mistake: chance(40) }),
  ],
};

export const INSPECTION_ACTIONS: Actions = {
  'inspection.submit': [
    5,
    async (user) => {
      const [first, second] = [
        await user.row('standards', (each) => each.applied),
        await user.row('standards', (each) => each.applied),
      ];
      const also =
        first.family_id !== second.family_id && user.chance(40)
          ? [{ id: user.id(), standard_id: second.id }]
          : [];
      return {
        id: user.id(),
        ...(await subject(user)),
        standard_id: first.id,
        also,
        date: user.day(-user.below(3)),
        ...user.maybe(30, { lat: 5.4, lng: user.pick([-6.5, -4]), minutes: user.below(90) }),
        answers: await answersTo(user, [first.id, ...also.map(({ standard_id }) => standard_id)]),
      };
    },
  ],
  'inspection.approve': [5, async (user) => ({ inspection_id: await submitted(user), status: status(user) })],
  'inspection.reject': [1, async (user) => ({ inspection_id: await submitted(user), reason: user.reason })],
  'corrective_action.add': [
    2,
    async ({ id, row, day, pick }) => {
      const { id: inspection_id, failed_ids } = await row('inspections');
      return { id: id(), inspection_id, requirement_id: pick(failed_ids), text: 'Plant trees', due: day(30) };
    },
  ],
  'corrective_action.close': [
    2,
    async ({ idOf }) => ({ id: await idOf('corrective_actions'), evidence: 'Planted' }),
  ],
  'producer.set_status': [
    7,
    async (user) => ({
      producer_id: await user.idOf('producers'),
      status: status(user),
      reason: user.reason,
      standard_id: user.maybe(60, await applied(user)),
      since: user.maybe(25, user.day(-user.below(6))),
    }),
  ],
  'facility.set_status': [
    2,
    async (user) => ({
      facility_id: await user.idOf('facilities'),
      standard_id: await applied(user),
      status: status(user),
      reason: user.reason,
    }),
  ],
  'standing.retract': [3, async ({ idOf, reason }) => ({ standing_id: await idOf('standings'), reason })],
  'standing.set_many': [
    2,
    async (user) => ({
      standard_id: await applied(user),
      status: status(user),
      reason: user.reason,
      producers: (await user.all('producers', () => user.chance(60))).map(({ id }) => ({
        producer_id: id,
        inspected_on: user.maybe(50, user.day(user.pick([-40, -2]))),
      })),
    }),
  ],
  'exception.resolve': [
    6,
    async ({ row, pick }) => {
      const { id, purchase_id } = await row('exceptions');
      return { exception_id: id, resolution: 'Seen', claim: purchase_id && pick(['restore', 'withdraw']) };
    },
  ],
  'share.grant': [
    1,
    ({ id, otherOrg, pick, day }) => ({
      id: id(),
      to_org_id: otherOrg(),
      scope: pick(['audit', 'standard_stats']),
      expires: day(pick([-2, 30])),
    }),
  ],
  'share.revoke': [
    1,
    async ({ idOf, org_id }) => ({ id: await idOf('shares', (share) => share.from_org_id === org_id) }),
  ],
  'sample.draw': [
    4,
    async (user) => ({
      id: user.id(),
      audited_org_id: await audited(user),
      rule: 'square_root',
      seed: user.word(),
    }),
  ],
  'finding.record': [
    10,
    async (user) => ({
      id: user.id(),
      ...(await subject(user, user.phoneIn(await audited(user)))),
      severity: user.pick(['minor', 'major']),
      text: 'No records',
    }),
  ],
  'finding.answer': [2, async ({ idOf }) => ({ id: await idOf('findings'), response: 'Kept now' })],
  'finding.close': [6, async ({ idOf }) => ({ id: await idOf('findings') })],
};
