call create_record_table('standards', $$
  name text not null,
  edition text not null,
  state text not null,
  owner_org_id uuid not null,
  family_id uuid not null,
  previous_id uuid,
  custody text not null
$$);

call create_record_table('standings', $$
  producer_id uuid not null,
  standard_id uuid,
  position integer not null,
  status text not null,
  reason text,
  inspection_id uuid,
  decided_on date not null,
  valid_until date not null,
  actor_id uuid,
  unique (org_id, producer_id, position)
$$);

call create_record_table('exceptions', $$
  kind text not null,
  state text not null,
  change_id uuid not null,
  producer_id uuid,
  purchase_id uuid,
  lot_id uuid,
  details jsonb not null,
  resolution text
$$);
