import { organizations, type Organization } from '../../engine/organization.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { msg } from '../../values/text.ts';
import { checkUnitFits } from '../crops/units.ts';

export const updateOrganization = plainCommands({
  noun: 'organization',
  labels: { update: msg('Organization edited') },
  record: organizations,
  roles: ['admin'],
  fields: inputsOf(organizations),
  settle(fields, context, stored) {
    checkUnitFits(context, fields.area_unit_id, 'area', 'area_unit_id');
    return { ...(stored as Organization), ...fields, regions: [...new Set(fields.regions)] };
  },
}).update;
