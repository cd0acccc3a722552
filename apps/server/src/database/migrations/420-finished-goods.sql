call create_record_table('recipes', $$
  commodity_id uuid not null,
  ingredients jsonb not null,
  piece_g bigint not null check (piece_g > 0),
  per_case integer,
  cases_per_pallet integer,
  case_gtin text,
  shelf_months integer
$$);
create index on recipes (org_id, commodity_id);

call create_record_table('brands', 'name text not null, colour text, photo_key text, gs1_prefix text');

alter table lots add column batch text, add column best_before date, add column pack jsonb;
create index on lots (org_id, batch) where batch is not null;
alter table shipments add column batch text, add column best_before date, add column pack jsonb;
alter table recalls add column batch text, add column commodity_id uuid;
