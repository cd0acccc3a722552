import { z } from 'zod';
import type { Reading } from '../plots/read-plots.ts';
import { readNamedPlots, type NamedPlot } from './named-plots.ts';

/** The member `package` of the GeoJSON file that a seller on another server exported. */
const packageSchema = z.object({
  supplier: z.string(),
  kg: z.number(),
  certificates: z.array(
    z.object({
      standard: z.string(),
      number: z.string(),
      body: z.string(),
      valid_from: z.string(),
      valid_until: z.string(),
    }),
  ),
  statements: z.array(z.object({ reference_number: z.string(), verification_number: z.string() })),
});
export type SupplierPackage = z.output<typeof packageSchema>;

export interface SupplierRow extends Pick<
  NamedPlot,
  'ref' | 'geometry' | 'area_ha' | 'problems' | 'notes' | 'country'
> {
  producer_name?: string;
}

function packageIn(bytes: Uint8Array): SupplierPackage | undefined {
  try {
    return packageSchema.parse(
      (JSON.parse(new TextDecoder().decode(bytes)) as { package?: unknown }).package,
    );
  } catch {
    return undefined;
  }
}

/** Any map file. One in the EU's form also gives each plot's country and producer, and a package its papers. */
export async function readSupplierFile(
  bytes: Uint8Array,
  fileName: string,
  reading?: Reading,
): Promise<{ rows: SupplierRow[]; papers?: SupplierPackage }> {
  const named = await readNamedPlots(
    bytes,
    fileName,
    'producer name,farmer name,nom producteur,nombre productor',
    { ...reading, isSupplied: true },
  );
  const rows = named.map(({ ref, geometry, area_ha, problems, notes, country, name }) => ({
    ref,
    geometry,
    area_ha,
    problems,
    notes,
    country,
    producer_name: name,
  }));
  return { rows, papers: packageIn(bytes) };
}
