alter table standards add column credit_rules jsonb;
alter table lots add column held_claim jsonb, add column physical_claim jsonb;
alter table shipments add column physical_claim jsonb;
alter table lot_events add column sold_as jsonb;

call create_record_table('credit_books', 'opened_on date not null, entry_count integer not null default 0');

call create_record_table('credit_entries', $$
  kind text not null,
  position integer not null,
  date date not null,
  facility_id uuid not null,
  to_facility uuid,
  lot_id uuid not null,
  lot_code text not null,
  commodity_id uuid not null,
  event_id uuid,
  qty_g bigint not null check (qty_g >= 0),
  amounts jsonb not null default '{}',
  sold_as jsonb,
  stated jsonb,
  covered jsonb not null default '{}',
  versions jsonb not null default '{}',
  yields jsonb not null default '{}',
  countries jsonb,
  certified_countries jsonb
$$);
create index on credit_entries (org_id, lot_id);
