call create_record_table('producers', $$
  code text not null,
  name text not null,
  gender text,
  birth_year integer,
  village text,
  region text,
  country text not null,
  household_size integer,
  "group" text,
  consent boolean not null,
  consent_at timestamptz,
  photo_key text,
  status text not null,
  -- Deferred, since one batch may hand a code from one producer to another.
  unique (org_id, code) deferrable initially deferred
$$);

call create_record_table('plots', $$
  producer_id uuid not null,
  commodity_id uuid not null,
  ref text,
  geometry jsonb not null,
  area_ha float8 not null,
  area_declared boolean not null,
  planting_year integer,
  trees integer,
  west float8 not null,
  south float8 not null,
  east float8 not null,
  north float8 not null
$$);
create index on plots (org_id, producer_id);
