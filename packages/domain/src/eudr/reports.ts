import { z } from 'zod';
import { coded, expecting, input } from '../engine/input.ts';
import { eoriInput } from '../engine/organization.ts';
import { geometrySchema } from '../farms/plots/geometry.ts';
import { INGREDIENTS } from '../ledger/ingredient.ts';
import { msg } from '../values/text.ts';

const SCREENING_RESULTS = ['clear', 'loss', 'not_screened'] as const;
export type ScreeningResult = (typeof SCREENING_RESULTS)[number];

export const screeningSchema = z.object({
  result: z.enum(SCREENING_RESULTS).describe("A manager's, where one has overruled the data."),
  loss_ha: z.number(),
  protected_ha: z.number(),
  protected_area: z.string().nullable(),
  datasets: z.array(z.string()),
  screened_on: z.iso.date().nullable(),
  overruled: z.boolean(),
  by_owners_data: z.boolean().describe("Only forest data that the plot's own organization added covers it."),
});
export type Screening = z.output<typeof screeningSchema>;

/** Each lot's readiness is a trace of its own, so one request asks about no more than these. */
export const MAX_LOTS_JUDGED = 1000;

export const BLOCKER_LABELS = {
  reversed: msg('The lot was undone'),
  unknown_origin: msg('Unknown origin'),
  mixed_crops: msg('Several crops are mixed'),
  not_disclosed: msg('Boundaries not disclosed'),
  no_plot: msg('No plot'),
  not_screened: msg('Not screened'),
  loss: msg('Forest loss after 2020'),
  protected_area: msg('In a protected area'),
};
export type BlockerKind = keyof typeof BLOCKER_LABELS;
export const BLOCKER_KINDS = Object.keys(BLOCKER_LABELS) as BlockerKind[];

/** These leave the geolocation file incomplete. The others block only the statement. */
export const GAPS: readonly BlockerKind[] = [
  'reversed',
  'unknown_origin',
  'mixed_crops',
  'not_disclosed',
  'no_plot',
];

export function screeningBlocker({ result, protected_ha, overruled }: Screening): BlockerKind | undefined {
  if (result !== 'clear') return result;
  return protected_ha > 0 && !overruled ? 'protected_area' : undefined;
}

export const MOST_CAUSES = 50;

const causeSchema = z.object({
  name: z.string(),
  lot_id: z.guid().optional(),
  producer_id: z.guid().optional(),
  plot_id: z.guid().optional(),
});
export type Cause = z.output<typeof causeSchema>;

const readinessSchema = z.object({
  ready: z
    .boolean()
    .describe(
      'Every plot behind the relevant ingredient is located and clear. A statement also needs due diligence.',
    ),
  kg: z.number(),
  ingredient: z
    .enum(INGREDIENTS)
    .nullable()
    .describe('What is judged: the cocoa in chocolate, and not its sugar.'),
  ingredient_kg: z.number(),
  blocked_kg: z.number().describe('Each kg once, though several blockers may touch it.'),
  supplier_declared_kg: z.number(),
  blockers: z.array(
    z.object({
      kind: z.enum(BLOCKER_KINDS),
      kg: z.number(),
      causes: z
        .array(causeSchema)
        .describe(`The first ${MOST_CAUSES}. Ids are given for the caller's own records only.`),
    }),
  ),
  plots: z.int(),
  area_ha: z.number(),
  overruled_plots: z.int(),
  mistaken_plots: z
    .int()
    .describe('Plots with forest loss that a manager called a mistake. The dossier lists them.'),
  datasets: z.array(z.string()),
  screened_on: z.iso.date().nullable(),
});
export type Readiness = z.output<typeof readinessSchema>;

const filedStatementSchema = z.object({
  reference_number: z.string(),
  verification_number: z.string(),
  upstream: z.boolean().describe('Filed for goods that went into the lot.'),
});
export type FiledStatement = z.output<typeof filedStatementSchema>;

export const keptExportSchema = z.object({
  id: z.guid(),
  kind: z.enum(['geolocation', 'statement']),
  file_name: z.string(),
  media_type: z.string(),
  plots: z.int(),
  at: z.iso.datetime(),
});
export type KeptExport = z.output<typeof keptExportSchema>;

export const lotReportSchema = readinessSchema.extend({
  statements: z.array(filedStatementSchema),
  exports: z.array(keptExportSchema),
});
export type LotReport = z.output<typeof lotReportSchema>;

/** What the EU's system asks for beside the geolocation. */
export const statementFieldsSchema = z
  .strictObject({
    activity: z.enum(['DOMESTIC', 'IMPORT', 'EXPORT']),
    hs_heading: z
      .string()
      .overwrite((typed) => typed.replace(/[\s.]/g, ''))
      .regex(/^\d{2,6}$/, expecting('hs_heading')),
    description: input.text(150),
    net_mass_kg: input.kg,
    eori: eoriInput.nullish(),
  })
  .refine(({ activity, eori }) => activity === 'DOMESTIC' || Boolean(eori), {
    ...coded('field_required'),
    path: ['eori'],
    // This check runs even if other fields have problems, so that a form shows all of them at once.
    when: ({ value }) => value instanceof Object,
  });
export type StatementFields = z.output<typeof statementFieldsSchema>;

const FLAW_KINDS = [
  'overlap',
  'duplicate',
  'spike',
  'outside_country',
  'no_plot',
  'loss',
  'protected_area',
  'not_screened',
] as const;
export type FlawKind = (typeof FLAW_KINDS)[number];

/** Those that an officer puts right in the field. */
export const REMAPPED: readonly FlawKind[] = ['overlap', 'duplicate', 'spike', 'outside_country', 'no_plot'];

const flawSchema = z.object({
  kind: z.enum(FLAW_KINDS),
  producer_id: z.guid(),
  producer_name: z.string(),
  village: z.string().nullable(),
  plot_id: z.guid().optional(),
  plot_ref: z.string().nullish(),
  geometry: geometrySchema.optional(),
  other_plot_id: z.guid().optional(),
  other_geometry: geometrySchema.optional(),
  other_producer_name: z.string().optional(),
  ha: z.number().optional(),
  kg: z.number().optional(),
});
export type Flaw = z.output<typeof flawSchema>;

export const plotQualitySchema = z.object({
  plots: z.int(),
  screened: z.record(z.enum(SCREENING_RESULTS), z.int()),
  datasets: z.array(z.string()),
  flaws: z.array(flawSchema),
});
export type PlotQuality = z.output<typeof plotQualitySchema>;
