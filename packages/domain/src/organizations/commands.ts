import { z } from 'zod';
import type { Command } from '../commands/command.ts';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { lots, processes } from '../lots/records.ts';
import { UNITS } from '../quantity.ts';
import { refuse } from '../refusals.ts';
import { addPartner, removePartner, setPartnerDisclosure } from './partners.ts';
import { commodities, facilities, FACILITY_KINDS } from './records.ts';
import { revokeAccess } from './revocation.ts';
import { updateOrganization } from './settings.ts';
import { userCommands } from './users.ts';

export const facilityCommands = plainCommands({
  noun: 'facility',
  record: facilities,
  roles: ['admin'],
  fields: z.object({
    name: input.name,
    kind: z.enum(FACILITY_KINDS),
    lat: input.latitude.nullish(),
    lng: input.longitude.nullish(),
  }),
  settle(fields) {
    const [hasLat, hasLng] = [typeof fields.lat === 'number', typeof fields.lng === 'number'];
    if (hasLat !== hasLng) refuse('position_incomplete', { field: hasLat ? 'lng' : 'lat' });
    return fields;
  },
  beforeArchive({ id }, context) {
    const hasStock = context.where(lots, 'facility_id', id).some((lot) => lot.remaining_g > 0);
    const isBusy = context
      .all(processes)
      .some(({ facility_id, state }) => facility_id === id && state === 'open');
    if (hasStock || isBusy || context.where(lots, 'to_facility', id).length > 0) refuse('facility_has_stock');
  },
});

export const commodityCommands = plainCommands({
  noun: 'commodity',
  record: commodities,
  roles: ['admin'],
  fields: z.object({
    name: input.name,
    unit: z.enum(UNITS),
    density: z.number().min(0.1).max(5).nullish(),
    grades: z.array(input.code).max(100).optional(),
  }),
  settle(fields, context, stored) {
    const density =
      fields.unit === 'l' ? (fields.density ?? refuse('density_required', { field: 'density' })) : null;
    // Stored quantities would silently mean another mass. Between kg and t only the display changes.
    if (stored && stored.density !== density && context.where(lots, 'commodity_id', stored.id).length > 0) {
      refuse('measure_in_use', { field: 'unit' });
    }
    return { ...fields, density, grades: [...new Set(fields.grades)] };
  },
  beforeArchive({ id }, context) {
    if (context.where(lots, 'commodity_id', id).some((lot) => lot.remaining_g > 0))
      refuse('commodity_has_stock');
  },
});

export const ORGANIZATION_COMMANDS: readonly Command[] = [
  ...Object.values(userCommands),
  ...Object.values(facilityCommands),
  ...Object.values(commodityCommands),
  updateOrganization,
  revokeAccess,
  addPartner,
  removePartner,
  setPartnerDisclosure,
];
