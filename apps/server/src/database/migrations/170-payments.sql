alter table producers add column mobile_money text, add column language text;

alter table purchases
  add column paid_on date,
  add column over_g bigint not null default 0,
  add column full_claim jsonb,
  add column excess_accepted boolean not null default false;
create index on purchases (org_id, commodity_id);

call create_record_table('estimates', $$
  producer_id uuid not null,
  commodity_id uuid not null,
  season text not null,
  harvest_g bigint not null,
  unique (org_id, producer_id, commodity_id, season)
$$);

call create_record_table('harvest_rules', $$
  commodity_id uuid not null,
  yield_kg_per_ha float8,
  tolerance_percent float8 not null,
  unique (org_id, commodity_id)
$$);

call create_record_table('prices', $$
  commodity_id uuid not null,
  grade text,
  valid_from date not null,
  currency text not null,
  price_per_kg numeric not null,
  floor_per_kg numeric,
  reference_per_kg numeric
$$);

call create_record_table('accounts', $$
  producer_id uuid not null,
  currency text not null,
  owed numeric not null,
  unique (org_id, producer_id, currency)
$$);

call create_record_table('payments', $$
  producer_id uuid not null,
  kind text not null,
  amount numeric not null,
  currency text not null,
  method text,
  reference text,
  note text,
  purchase_id uuid,
  premium_id uuid,
  reverses_id uuid,
  agent_id uuid,
  date date not null,
  at timestamptz not null,
  actor_id uuid
$$);
create index on payments (org_id, producer_id);
create index on payments (org_id, agent_id) where agent_id is not null;
create unique index on payments (org_id, reverses_id) where reverses_id is not null;

-- An erasure may blank an entry's words. Nothing may change its money.
create function keep_money() returns trigger language plpgsql as $$ begin
  raise integrity_constraint_violation using message = 'A payment cannot be changed';
end $$;
create trigger keep_money before update on payments for each row
  when ((old.producer_id, old.kind, old.amount, old.currency, old.deleted_at) is distinct from (new.producer_id, new.kind, new.amount, new.currency, new.deleted_at))
  execute function keep_money();

call create_record_table('premiums', $$
  commodity_id uuid not null,
  season text not null,
  amount numeric not null,
  currency text not null,
  certified_g bigint not null,
  producer_count integer not null,
  date date not null,
  at timestamptz not null,
  actor_id uuid
$$, 'select, insert');

call create_record_table('cash_entries', $$
  agent_id uuid not null,
  kind text not null,
  amount numeric not null,
  currency text not null,
  counted numeric,
  date date not null,
  at timestamptz not null,
  actor_id uuid
$$, 'select, insert');
create index on cash_entries (org_id, agent_id);

call create_record_table('purchase_corrections', $$
  purchase_id uuid not null,
  producer_id uuid not null,
  was jsonb not null,
  became jsonb not null,
  reason text,
  date date not null,
  at timestamptz not null,
  actor_id uuid
$$);
create index on purchase_corrections (org_id, purchase_id);
create index on purchase_corrections (org_id, producer_id);
