import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { msg } from '../../values/text.ts';
import { commodities, facilities, sections } from './records.ts';

export const facilityCommands = plainCommands({
  noun: 'facility',
  labels: { create: msg('New facility'), update: msg('Facility edited'), archive: msg('Facility archived') },
  record: facilities,
  roles: ['admin'],
  fields: inputsOf(facilities),
  reads: (_, view) => view.all(sections),
  settle(fields, context) {
    if (fields.section_id) context.need(sections, fields.section_id, 'section_id');
    const [hasLat, hasLng] = [typeof fields.lat === 'number', typeof fields.lng === 'number'];
    if (hasLat !== hasLng) refuse('position_incomplete', { field: hasLat ? 'lng' : 'lat' });
    return fields;
  },
});

export const commodityCommands = plainCommands({
  noun: 'commodity',
  labels: {
    create: msg('New commodity'),
    update: msg('Commodity edited'),
    archive: msg('Commodity archived'),
  },
  record: commodities,
  roles: ['admin'],
  fields: inputsOf(commodities),
  settle(fields) {
    const density =
      fields.unit === 'l' ? (fields.density ?? refuse('density_required', { field: 'density' })) : null;

    return { ...fields, density, grades: [...new Set(fields.grades)] };
  },
});
