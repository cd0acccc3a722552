import type { SourcingDashboard, SupplierFigures } from '@trace/domain/sourcing/figures';
import { sum } from '@trace/domain/values/quantity';
import { readOrg, type Database } from '../database/database.ts';
import type { Delivery } from './deliveries.ts';

type Place = SourcingDashboard['places'][number];

/** The whole chain for a map. Another business stands at the middle of its country, since its sites are its own to tell. */
export async function readPlaces(
  db: Database,
  orgId: string,
  deliveries: readonly Delivery[],
  suppliers: readonly SupplierFigures[],
): Promise<Place[]> {
  // It loads the atlas, which a server's start need not wait for.
  const { middleOf } = await import('../ledger/destinations.ts');
  const inCountry = (kind: Place['kind'], name: string, country: string | null, kg: number): Place[] => {
    const position = country ? middleOf(country) : undefined;
    return country && position ? [{ kind, name, country, position, kg }] : [];
  };
  const origins = deliveries.flatMap(({ summary, kg }): Place[] =>
    summary?.regions.length
      ? summary.regions.map(({ region, position, share }) => ({
          kind: 'origin',
          name: region,
          position,
          kg: share * kg,
        }))
      : (summary?.origins.flatMap(({ country, share }) => inCountry('origin', '', country, share * kg)) ??
        []),
  );
  const sites = await readOrg(db, orgId, (tx) =>
    tx.selectFrom('facilities').select(['name', 'lng', 'lat']).where('deleted_at', 'is', null).execute(),
  );
  const all = [
    ...origins,
    ...suppliers.flatMap(({ name, country, kg }) => (kg > 0 ? inCountry('supplier', name, country, kg) : [])),
    ...sites.flatMap(({ name, lng, lat }): Place[] =>
      lng === null || lat === null ? [] : [{ kind: 'own', name, position: [lng, lat], kg: 0 }],
    ),
  ];
  return Array.from(
    Map.groupBy(all, ({ kind, position }) => `${kind} ${position.join()}`).values(),
    (some) => ({
      ...(some[0] as Place),
      name: [...new Set(some.map(({ name }) => name))].slice(0, 3).join(', '),
      kg: sum(some, ({ kg }) => kg),
    }),
  );
}
