call create_record_table('lots', $$
  code text not null,
  commodity_id uuid not null,
  qty_g bigint not null check (qty_g > 0),
  remaining_g bigint not null check (remaining_g >= 0),
  unit text not null,
  facility_id uuid not null,
  to_facility uuid,
  state text not null,
  certified_share float8 not null check (certified_share between 0 and 1),
  claims jsonb not null,
  grade text,
  made_by text not null,
  made_at timestamptz not null,
  producer_id uuid,
  supplier text,
  sources jsonb not null,
  bags integer,
  moisture float8,
  by_product boolean not null,
  recall_ids jsonb not null,
  hold_ids jsonb not null,
  unique (org_id, code)
$$);
create index on lots (org_id, producer_id) where producer_id is not null;
create index on lots (org_id, to_facility) where to_facility is not null;
create index on lots (org_id, facility_id);
create index on lots (org_id, commodity_id);

call create_record_table('purchases', $$
  lot_id uuid not null,
  facility_id uuid not null,
  producer_id uuid not null,
  plot_id uuid,
  commodity_id uuid not null,
  gross_g bigint not null,
  net_g bigint not null check (net_g > 0 and net_g <= gross_g),
  price_per_kg numeric not null check (price_per_kg > 0),
  currency text not null,
  grade text,
  paid boolean not null,
  certified_share float8 not null,
  claims jsonb not null,
  at timestamptz not null,
  date date not null,
  actor_id uuid,
  unique (org_id, lot_id)
$$);
create index on purchases (org_id, producer_id);
create index on purchases (org_id, plot_id) where plot_id is not null;

call create_record_table('lot_events', $$
  lot_id uuid not null,
  position integer not null,
  kind text not null,
  from_facility uuid,
  to_facility uuid,
  to_org_id uuid,
  qty_g bigint not null,
  drawn_g bigint not null,
  linked_lot_ids jsonb not null,
  note text,
  bags integer,
  moisture float8,
  delivery_id uuid,
  reference text,
  at timestamptz not null,
  actor_id uuid,
  unique (org_id, lot_id, position)
$$, 'select, insert');

call create_record_table('shipments', $$
  direction text not null,
  partner_org_id uuid not null,
  state text not null,
  lot_id uuid not null,
  lot_code text not null,
  to_facility uuid,
  commodity_name text not null,
  unit text not null,
  density float8,
  qty_g bigint not null,
  grade text,
  certified_share float8 not null,
  claims jsonb not null,
  disclose text not null,
  at timestamptz not null,
  bags integer,
  moisture float8,
  delivery_id uuid,
  reference text,
  reason text,
  hold_ids jsonb not null,
  received_g bigint,
  received_lot_id uuid
$$);
create index on shipments (org_id, lot_id);
create index on shipments (org_id, lot_code);

call create_record_table('process_types', $$
  name text not null,
  min_yield float8 not null,
  max_yield float8 not null
$$);

call create_record_table('processes', $$
  process_type_id uuid not null,
  facility_id uuid not null,
  state text not null,
  draws jsonb not null,
  input_g bigint not null,
  output_g bigint,
  output_lot_ids jsonb not null,
  opened_at timestamptz not null,
  closed_at timestamptz
$$);

call create_record_table('recalls', $$
  direction text not null,
  notice text not null,
  at timestamptz not null,
  reason text,
  lot_id uuid,
  producer_id uuid,
  plot_id uuid,
  reached integer
$$);

call create_record_table('products', $$
  commodity_id uuid not null,
  name text not null,
  gtin text,
  photo_key text
$$);
create index on products (org_id, commodity_id);
