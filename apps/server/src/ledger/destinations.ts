import type { Destinations } from '@trace/domain/ledger/chain';
import { geoArea, geoCentroid } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { sql } from 'kysely';
import { readOrg, type Database } from '../database/database.ts';
import { outlinesOf } from '../farms/countries.ts';
import { readDownstream } from './trace.ts';

const middles = new Map<string, [number, number] | undefined>();

export function middleOf(country: string): [number, number] | undefined {
  if (!middles.has(country)) middles.set(country, middleOfMainland(country));
  return middles.get(country);
}

/** With its islands overseas, the middle of France would be in the sea. */
function middleOfMainland(country: string): [number, number] | undefined {
  const [mainland] = outlinesOf(country)
    .map(({ geometry }) => geometry as Polygon | MultiPolygon)
    .flatMap((shape) => (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates))
    .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
    .toSorted((a, b) => geoArea(b) - geoArea(a));
  return mainland && geoCentroid(mainland);
}

/** Where a lot and those made from it have been. Past the organization's gate, nothing finer than a country. */
export async function readDestinations(db: Database, orgId: string, lotId: string): Promise<Destinations> {
  const { places, facilities, buyerIds } = await readOrg(db, orgId, async (tx) => {
    const ahead = await readDownstream(tx, lotId);
    const ids = sql`${[lotId, ...ahead.lots.map(({ id }) => id)]}::uuid[]`;
    const own = await sql<{ name: string; lng: number; lat: number }>`
      select name, lng, lat from facilities where lng is not null and lat is not null and id in (
        select facility_id from lots where id = any(${ids})
        union select from_facility from lot_events where lot_id = any(${ids}))
      order by name`.execute(tx);
    const sold = await sql<{ id: string }>`
      select distinct partner_org_id as id from shipments
      where lot_id = any(${ids}) and direction = 'out' and state in ('sent', 'received')`.execute(tx);
    return { places: ahead.places, facilities: own.rows, buyerIds: sold.rows.map(({ id }) => id) };
  });
  const { rows: buyers } = await sql<{ name: string; country: string }>`
    select name, country from organizations where org_id = any(${buyerIds}::uuid[]) order by name`.execute(
    db,
  );

  return {
    facilities: facilities.map(({ name, lng, lat }) => ({ name, position: [lng, lat] })),
    countries: [...new Set([...buyers, ...places].map(({ country }) => country))].map((country) => ({
      country,
      position: middleOf(country) ?? null,
      buyers: buyers.filter((buyer) => buyer.country === country).map(({ name }) => name),
    })),
  };
}
