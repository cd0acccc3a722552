import { MODULES } from '@trace/domain/engine/organization';
import { plain, renamed, type Actions } from './user.ts';

export const STAFF_ROLES = ['ims_manager', 'facility_operator', 'project_manager', 'case_worker'];

export const SETTING_ACTIONS: Actions = {
  ...plain(
    'user',
    'users',
    (user) => ({ ...renamed(user), roles: STAFF_ROLES }),
    renamed,
    ({ id }, { phones }) => phones.every(({ login }) => login.user_id !== id),
  ),
  'user.update': [
    2,
    async ({ edit, pick, idOf, maybe }) => ({
      ...(await edit('users', ({ roles }) => !roles.includes('admin'))),
      roles: pick([['facility_operator'], ['field_officer'], STAFF_ROLES, STAFF_ROLES]),
      facility_ids: maybe(20, [await idOf('facilities')]) ?? [],
      section_ids: maybe(60, [await idOf('sections'), await idOf('sections')].slice(pick([0, 1]))) ?? [],
    }),
  ],
  'user.set_daily_mail': [1, ({ pick }) => ({ mail_language: pick(['fr', null]) })],
  ...plain(
    'saved_view',
    'saved_views',
    (user) => ({ ...renamed(user), list: '/purchases', query: 'by=section' }),
    renamed,
  ),
  ...plain(
    'facility',
    'facilities',
    (user) => ({ ...renamed(user), kind: 'warehouse' }),
    async (user) => ({ ...renamed(user), section_id: user.maybe(70, await user.idOf('sections')) ?? null }),
  ),
  ...plain(
    'commodity',
    'commodities',
    (user) => ({ ...renamed(user), unit: user.pick(['kg', 't']) }),
    async (user) => ({
      ...renamed(user),
      form_of: user.maybe(70, await user.idOf('commodities')) ?? null,
      // Factors that a double holds exactly, so that the model's arithmetic has one result.
      crop_kg_per_kg: user.pick([0.5, 1.25, 5]),
      local_unit_id: user.pick(await user.all('local_units'))?.id,
    }),
  ),
  ...plain(
    'local_unit',
    'local_units',
    (user) => ({ ...renamed(user), symbol: 'qq', measures: 'weight', size: 46 }),
    ({ pick }) => ({ size: pick([45.36, 55.2]) }),
  ),
  ...plain(
    'process_type',
    'process_types',
    (user) => ({ ...renamed(user), min_yield: 30, max_yield: 90 }),
    renamed,
  ),
  ...plain(
    'season',
    'seasons',
    ({ below, word }) => {
      const year = new Date().getFullYear() - 2 + below(6);
      return { name: word(), starts: `${year}-10-01`, ends: `${year + 1}-09-30` };
    },
    renamed,
  ),
  'organization.update': [
    1,
    async ({ edit, chance, pick }) => ({
      ...(await edit('organizations')),
      time_zone: pick(['Africa/Abidjan', 'Pacific/Kiritimati', 'America/Lima']),
      modules: MODULES.filter(() => chance(92)),
    }),
  ],
  'credential.revoke': [2, ({ pick, credentialIds }) => ({ credential_id: pick(credentialIds) })],
  'partner.add': [2, ({ otherOrg }) => ({ org_id: otherOrg() })],
  'partner.remove': [1, ({ otherOrg }) => ({ org_id: otherOrg() })],
  'partner.set_disclosure': [
    1,
    ({ otherOrg, pick }) => ({ org_id: otherOrg(), default_disclose: pick(['region', 'plots']) }),
  ],
  'custom_field.create': [
    1,
    ({ id, word }) => ({ id: id(), applies_to: 'lots', label: word(), kind: 'text' }),
  ],
  'custom_field.update': [
    1,
    async ({ edit, chance }) => ({ ...(await edit('custom_fields')), retired: chance(30) }),
  ],
  'lot.set_custom': [
    1,
    async ({ idOf, row, word }) => ({
      lot_id: await idOf('lots'),
      custom: { [(await row('custom_fields')).key]: word() },
    }),
  ],
};
