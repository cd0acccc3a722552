import { z } from 'zod';
import { input } from '../commands/input.ts';
import { plainCommands } from '../commands/plain.ts';
import { needLive } from '../commands/references.ts';
import { customInput, readCustomFields, settleCustom } from '../custom-fields/values.ts';
import { commodities } from '../organizations/records.ts';
import { FIELD_ROLES } from '../organizations/roles.ts';
import { photoKeySchema } from '../photos/key.ts';
import { producers } from '../producers/records.ts';
import { refuse } from '../refusals.ts';
import { areaHa } from './area.ts';
import { boundsOf } from './geometry.ts';
import { plots } from './records.ts';
import { looseGeometry, tidyGeometry } from './tidy.ts';
import { declaredAreaProblem, geometryProblem } from './validity.ts';

export const plotCommands = plainCommands({
  noun: 'plot',
  record: plots,
  roles: FIELD_ROLES,
  fields: z.object({
    producer_id: input.id,
    commodity_id: input.id,
    ref: input.name.nullish(),
    geometry: looseGeometry,
    area_ha: z.number().positive().nullish().describe('For a point. A polygon is measured.'),
    planting_year: input.year.nullish(),
    trees: z.int().min(0).max(100_000_000).nullish(),
    photo_key: photoKeySchema.nullish(),
    custom: customInput,
  }),
  personal: ['geometry', 'photo_key', 'ref', 'custom'],
  reads: ({ producer_id, commodity_id }, view) => [
    view.get(producers, producer_id),
    view.get(commodities, commodity_id),
    readCustomFields(view),
  ],
  settle(fields, context, stored) {
    const { geometry } = tidyGeometry(fields.geometry);
    const area_declared = geometry.type === 'Point';
    const problem =
      geometryProblem(geometry) ?? (area_declared ? declaredAreaProblem(fields.area_ha) : undefined);
    if (problem) refuse(problem.code, problem.details);

    const subject = { producer_id: fields.producer_id };
    if (fields.producer_id !== stored?.producer_id)
      needLive(context, producers, fields.producer_id, 'producer_id', subject);
    if (fields.commodity_id !== stored?.commodity_id)
      needLive(context, commodities, fields.commodity_id, 'commodity_id', subject);

    const area_ha = area_declared ? Number(fields.area_ha) : areaHa(geometry);
    const custom = settleCustom(context, 'plots', fields.custom, stored?.custom);
    return { ...fields, ...boundsOf(geometry), geometry, area_ha, area_declared, custom };
  },
});
