import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { msg } from '../../values/text.ts';
import { checkUnitFits, localUnits } from '../crops/units.ts';
import { needOwnName } from '../names.ts';
import { commodities, facilities, sections } from './records.ts';

export const facilityCommands = plainCommands({
  noun: 'facility',
  labels: { create: msg('New facility'), update: msg('Facility edited'), archive: msg('Facility archived') },
  record: facilities,
  roles: ['admin'],
  fields: inputsOf(facilities),
  reads: (_, view) => [view.all(sections), view.all(facilities)],
  settle(fields, context, stored) {
    needOwnName(context, facilities, fields, stored);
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
  reads: ({ local_unit_id }, view) => [view.all(commodities), view.get(localUnits, local_unit_id)],
  settle(fields, context, stored) {
    needOwnName(context, commodities, fields, stored);
    if (fields.form_of) context.need(commodities, fields.form_of, 'form_of');
    const crop_kg_per_kg = fields.form_of
      ? (fields.crop_kg_per_kg ?? refuse('field_required', { field: 'crop_kg_per_kg' }))
      : null;
    const local_unit_id = fields.unit === 'l' ? null : fields.local_unit_id;
    checkUnitFits(context, local_unit_id, 'weight', 'local_unit_id');
    const density =
      fields.unit === 'l' ? (fields.density ?? refuse('density_required', { field: 'density' })) : null;

    return { ...fields, density, crop_kg_per_kg, local_unit_id, grades: [...new Set(fields.grades)] };
  },
});
