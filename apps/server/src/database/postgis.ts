import { sql } from 'kysely';
import type { OrgTransaction } from './database.ts';

/** Where the server has PostGIS, gives plots an indexed geometry that follows their GeoJSON by itself. */
export async function addPlotGeometry(tx: OrgTransaction): Promise<void> {
  await sql
    .raw(
      `do $$ begin
        if not exists (select from pg_available_extensions where name = 'postgis')
          or exists (select from pg_attribute where attrelid = 'plots'::regclass and attname = 'geom') then return; end if;
        create extension if not exists postgis;
        alter table plots add column geom geometry(Geometry, 4326)
          generated always as (ST_SetSRID(ST_GeomFromGeoJSON(geometry), 4326)) stored;
        create index on plots using gist (geom);
      exception when insufficient_privilege then
        raise warning 'Plots get no PostGIS column until someone who may runs: create extension postgis';
      end $$`,
    )
    .execute(tx);
}
