import { z } from 'zod';
import { readCustomFields, settleCustom } from '../../base/custom-fields/values.ts';
import { commodities } from '../../base/organizations/records.ts';
import { needLive, needLiveOrPast, ofArchivedInput } from '../../base/references.ts';
import { defineCommand, isBeingEntered } from '../../engine/command.ts';
import { storeVerdict } from '../../engine/follower.ts';
import { input } from '../../engine/input.ts';
import { plainCommands } from '../../engine/plain.ts';
import { inputsOf } from '../../engine/record-type.ts';
import { refuse } from '../../engine/refusals.ts';
import { FIELD_ROLES } from '../../engine/roles.ts';
import { photoKeySchema } from '../../values/photo-key.ts';
import { msg } from '../../values/text.ts';
import { producers } from '../producers/records.ts';
import { areaHa } from './area.ts';
import { boundsOf } from './geometry.ts';
import { plots } from './records.ts';
import { tidyGeometry } from './tidy.ts';
import { declaredAreaProblem, geometryProblem } from './validity.ts';

const plain = plainCommands({
  noun: 'plot',
  labels: { create: msg('New plot'), update: msg('Plot edited') },
  record: plots,
  roles: FIELD_ROLES,
  fields: inputsOf(plots).extend({ of_archived: ofArchivedInput }),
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

    const thisYear = Number(context.today.slice(0, 4));
    const isNewYear = fields.planting_year !== stored?.planting_year;
    if ((fields.planting_year ?? 0) > thisYear && isNewYear && isBeingEntered(context))
      refuse('field_too_large', { field: 'planting_year', maximum: thisYear });

    const subject = { producer_id: fields.producer_id };
    if (fields.producer_id !== stored?.producer_id) {
      // An archived producer can be given a past plot, but not one who was erased, since no boundary may be
      // kept of them.
      const isPast = fields.of_archived && context.get(producers, fields.producer_id)?.consent;
      needLiveOrPast(isPast)(context, producers, fields.producer_id, 'producer_id', subject);
    }
    if (fields.commodity_id !== stored?.commodity_id)
      needLive(context, commodities, fields.commodity_id, 'commodity_id', subject);

    const area_ha = area_declared ? Number(fields.area_ha) : areaHa(geometry);
    const custom = settleCustom(context, 'plots', fields.custom, stored?.custom);
    return { ...fields, ...boundsOf(geometry), geometry, area_ha, area_declared, custom };
  },
  beforeRestore({ producer_id }, context) {
    if (!context.need(producers, producer_id).consent) refuse('consent_withdrawn');
    return { mistake: false, evidence: null, photo_keys: [] };
  },
});

const archivePlot = defineCommand({
  type: 'plot.archive',
  label: msg('Plot archived'),
  writes: [plots],
  summary: 'Archives a plot. Sent again for an archived one, it corrects why.',
  schema: z.strictObject({
    id: input.id,
    mistake: z
      .boolean()
      .nullish()
      .describe('The plot never counted. Without it, the plot counts for purchases up to now.'),
    evidence: input.note.nullish().describe("A manager's grounds, which a mistake with forest loss needs."),
    photo_keys: z.array(photoKeySchema).max(10).nullish(),
  }),
  roles: FIELD_ROLES,
  reads: ({ id }, view) => void view.get(plots, id),
  decide({ id, evidence, photo_keys, ...given }, context) {
    const stored = context.need(plots, id, 'id');
    const mistake = given.mistake ?? stored.mistake;
    if (evidence && !context.actor.roles.includes('ims_manager')) refuse('mistake_needs_manager');
    const grounds = !mistake
      ? { evidence: null, photo_keys: [] }
      : evidence && { evidence, photo_keys: photo_keys ?? [] };
    const archived = storeVerdict(context, plots, stored, { mistake, ...grounds });
    if (!archived.deleted_at) context.update(plots, id, { deleted_at: context.now });
  },
});

export const plotCommands = { ...plain, archive: archivePlot };
