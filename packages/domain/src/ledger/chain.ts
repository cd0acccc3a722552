import { z } from 'zod';
import { FACILITY_KINDS } from '../base/organizations/records.ts';
import { geometrySchema } from '../farms/plots/geometry.ts';
import { originSchema } from './origins.ts';

/** Many lots, told only as far as the reader may know them. */
const stopSchema = z.object({
  id: z.string(),
  kind: z.enum(['own', 'partner', 'beyond', 'origin']),
  name: z.string().optional().describe('A direct partner, or a producer whose name was disclosed.'),
  facility_kind: z.enum(FACILITY_KINDS).optional(),
  country: z.string().nullable().optional(),
  region: z.string().nullable().optional(),
  supplier_declared: originSchema.shape.supplier_declared,
});
export type ChainStop = z.output<typeof stopSchema>;

const regionMarkSchema = z.object({
  region: z.string(),
  share: z.number(),
  position: z.tuple([z.number(), z.number()]).describe('Longitude and latitude, to half a degree.'),
});
export type RegionMark = z.output<typeof regionMarkSchema>;

export const chainUpstreamSchema = z.object({
  origins: z.array(originSchema),
  stops: z.array(stopSchema).describe("The first is the caller's own."),
  links: z
    .array(z.object({ from: z.string(), to: z.string(), share: z.number() }))
    .describe('From each stop to those behind it, nearest first.'),
  regions: z.array(regionMarkSchema),
  plots: z.array(
    z.object({
      id: z.guid().describe("For another organization's plot, a pseudonym that differs for each caller."),
      geometry: geometrySchema,
      area_ha: z.number(),
      producer_name: z.string().optional(),
      supplier_declared: z.literal(true).optional(),
    }),
  ),
});
export type ChainUpstream = z.output<typeof chainUpstreamSchema>;

export const placesAheadSchema = z.array(
  z.object({ country: z.string(), facility_kind: z.enum(FACILITY_KINDS) }),
);
export type PlacesAhead = z.output<typeof placesAheadSchema>;

const position = z.tuple([z.number(), z.number()]);

export const destinationsSchema = z.object({
  facilities: z.array(z.object({ name: z.string(), position })).describe("The caller's own."),
  countries: z.array(
    z.object({
      country: z.string(),
      position: position.nullable().describe('The middle of the country, as longitude and latitude.'),
      buyers: z.array(z.string()).describe('The direct buyers that are based there.'),
    }),
  ),
});
export type Destinations = z.output<typeof destinationsSchema>;
