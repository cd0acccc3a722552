call create_record_table('buyers', $$
  name text not null,
  country text,
  address text,
  contact text
$$);

call create_record_table('contracts', $$
  reference text not null,
  direction text not null,
  partner_org_id uuid,
  buyer_id uuid,
  commodity_id uuid,
  commodity_name text not null,
  qty_g bigint not null check (qty_g > 0),
  currency text not null,
  price_per_kg numeric not null,
  premium_per_kg numeric,
  standard_id uuid,
  starts date not null,
  ends date not null,
  is_ours boolean not null,
  state text not null,
  revision integer not null,
  delivered_g bigint not null,
  on_way_g bigint not null,
  left_g bigint not null
$$);

-- The upgrade's rework fills it from the dispatches that were stored.
call create_record_table('outside_shipments', $$
  buyer_id uuid,
  state text not null,
  lot_id uuid not null,
  lot_code text not null,
  commodity_name text not null,
  unit text not null,
  density float8,
  qty_g bigint not null,
  at timestamptz not null,
  bags integer,
  moisture float8,
  delivery_id uuid,
  reference text,
  contract_id uuid,
  vehicle text,
  container text,
  seals jsonb not null,
  bill_of_lading text,
  share_quality boolean not null,
  quality jsonb not null,
  reason text
$$);
call confine_to_sections('outside_shipments');
create index on outside_shipments (org_id, lot_id);
create index on outside_shipments (org_id, delivery_id);
create index on outside_shipments (org_id, contract_id);
create index on outside_shipments (org_id, buyer_id);

alter table shipments
  add column contract_id uuid,
  add column vehicle text,
  add column container text,
  add column seals jsonb not null default '[]',
  add column bill_of_lading text,
  add column share_quality boolean not null default false,
  add column quality jsonb not null default '[]',
  add column seals_found jsonb,
  add column seal_broken boolean not null default false;
create index on shipments (org_id, delivery_id);
create index on shipments (org_id, contract_id);

alter table submissions add column lot_id uuid;
create index on submissions (org_id, lot_id);
