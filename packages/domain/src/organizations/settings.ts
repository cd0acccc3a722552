import { z } from 'zod';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { timeZoneInput } from './founding.ts';
import { MODULES, organizations, type Organization } from './records.ts';

export const updateOrganization = plainCommands({
  noun: 'organization',
  record: organizations,
  roles: ['admin'],
  fields: z.object({
    name: input.name,
    country: input.country,
    time_zone: timeZoneInput,
    currency: input.currency,
    regions: z.array(input.name).max(500),
    modules: z.array(z.enum(MODULES)).max(MODULES.length),
  }),
  settle: (fields, _, stored) => ({
    ...(stored as Organization),
    ...fields,
    regions: [...new Set(fields.regions)],
  }),
}).update;
