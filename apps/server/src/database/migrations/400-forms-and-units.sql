call create_record_table('local_units', $$
  name text not null,
  symbol text not null,
  measures text not null,
  size double precision not null check (size > 0)
$$);

alter table organizations add column area_unit_id uuid;

alter table commodities
  add column form_of uuid,
  add column crop_kg_per_kg double precision,
  add column crop_id uuid,
  add column crop_factor double precision not null default 1,
  add column local_unit_id uuid;

alter table purchases
  add column unit_symbol text,
  add column unit_kg double precision,
  add column local_amount numeric,
  add column weighing jsonb;
