import { z } from 'zod';
import { defineCommand } from '../engine/command.ts';
import { input } from '../engine/input.ts';
import { refuse } from '../engine/refusals.ts';
import { producers } from '../farms/producers/records.ts';
import { idFromName } from '../values/ids.ts';
import { msg } from '../values/text.ts';
import { SAMPLE_RULES, samples, grants, type Sample } from './records.ts';
import { auditedBooks } from './grants.ts';

/** The EU organic rule. */
export const USUAL_PERCENT_RULE = { percent: 5, minimum: 10 };

function sampleSize(
  population: number,
  { rule, percent, minimum }: Pick<Sample, 'rule' | 'percent' | 'minimum'>,
): number {
  const size = rule === 'square_root' ? Math.sqrt(population) : (population * (percent ?? 0)) / 100;
  return Math.min(population, Math.max(Math.ceil(size), minimum ?? 0));
}

export const drawSample = defineCommand({
  type: 'sample.draw',
  writes: [samples],
  label: msg('Audit sample'),
  summary: 'Draws producers to audit. The same seed and member codes always give the same sample.',
  schema: z.strictObject({
    id: input.id,
    audited_org_id: input.id,
    rule: z.enum(SAMPLE_RULES),
    percent: z.number().positive().max(100).nullish(),
    minimum: z.int().min(0).max(100_000).nullish(),
    seed: input.code,
    season: input.code
      .toLowerCase()
      .nullish()
      .describe('The season under audit: its id, or a calendar year.'),
  }),
  roles: ['auditor'],
  module: 'certification',
  makes: ({ id }) => [id],
  reads: (_, view) => void view.all(grants),
  decide(data, context) {
    if (context.side === 'device') return;
    const audited = auditedBooks(context, data.audited_org_id)[0] ?? refuse('no_live_share');
    const usual = data.rule === 'percent' ? USUAL_PERCENT_RULE : { percent: null, minimum: null };
    const rule = {
      rule: data.rule,
      percent: data.percent ?? usual.percent,
      minimum: data.minimum ?? usual.minimum,
    };
    const tickets = audited
      .skim(producers, 'org_id', audited.orgId, ['id', 'code', 'deleted_at'])
      .filter((producer) => !producer.deleted_at)
      .map(({ id, code }) => ({ id, ticket: idFromName(`${data.seed} ${code}`) }))
      .sort((a, b) => (a.ticket < b.ticket ? -1 : 1));
    context.insert(samples, {
      ...data,
      ...rule,
      population: tickets.length,
      producer_ids: tickets.slice(0, sampleSize(tickets.length, rule)).map(({ id }) => id),
      date: context.today,
    });
  },
});
