alter table organizations
  add column eudr_role text,
  add column is_sme boolean not null default false,
  add column eori text;
alter table statements add column net_mass_kg float8, add column is_suppliers boolean not null default false;
-- Numbers that were saved together with their intake came from its supplier.
update statements set is_suppliers = true from lots
  where (lots.org_id, lots.id, lots.created_at) = (statements.org_id, lot_id, statements.created_at) and made_by = 'intake';

call create_record_table('risk_assessments', $$
  lot_id uuid not null,
  state text not null,
  legality jsonb not null,
  judgements jsonb not null,
  conclusion text,
  signer_name text,
  signer_function text,
  signer_id uuid,
  signed_at timestamptz,
  signed_on date,
  facts jsonb,
  fingerprint jsonb not null,
  reason text
$$);
create index on risk_assessments (org_id, lot_id);

call create_record_table('filings', $$
  lot_id uuid not null,
  assessment_id uuid not null,
  system text not null,
  part integer not null,
  parts integer not null,
  internal_reference text not null,
  goods jsonb not null,
  state text not null,
  uuid text,
  reference_number text,
  verification_number text,
  message text,
  sent_at timestamptz not null,
  actor_id uuid
$$);
create index on filings (org_id, lot_id);
create index on filings (sent_at);

call create_record_table('statement_checks', $$
  reference_number text not null,
  verification_number text not null,
  system text not null,
  result text not null,
  checked_at timestamptz not null
$$);

-- No request's role may read it. The key is encrypted with a secret that is in neither the store nor its backups.
create table eu_accounts (
  org_id uuid not null,
  system text not null,
  username text not null,
  client_id text not null,
  sealed_key text not null,
  primary key (org_id, system)
);

-- An organization's own forest data. A plot is screened against it apart from the operator's, with that
-- organization as the reader. The nil id stands for the operator, whose results hold for everyone.
alter table forest_datasets add column org_id uuid, add column bytes bigint;
alter table screenings
  add column reader_id uuid not null default '00000000-0000-0000-0000-000000000000',
  drop constraint screenings_pkey,
  add primary key (org_id, plot_id, reader_id);

create or replace function forest_edition() returns text language sql stable security definer set search_path = public
  return (select md5(string_agg(id::text, '' order by id)) from forest_datasets where org_id is null);

-- Null while the organization has no data of its own.
create function forest_edition(reader uuid) returns text language sql stable security definer set search_path = public
  return (select md5(string_agg(id::text, '' order by id)) from forest_datasets
    where org_id is null or org_id = reader having bool_or(org_id = reader));

create or replace view flagged_plots with (security_invoker) as
  select org_id, id, step, editor, editor_base, version, created_at, updated_at, deleted_at from plots plot
  where exists (
    select from screenings found where (found.org_id, plot_id) = (plot.org_id, plot.id)
      and reader_id in (plot.org_id, '00000000-0000-0000-0000-000000000000') and (result = 'loss' or protected_ha > 0))
  and not exists (
    select from overrules where (org_id, plot_id) = (plot.org_id, plot.id) and deleted_at is null and result = 'clear');

-- What lies behind each delivery, for the sourcing dashboard. It is worked out again when its `stamps` are outdated.
create table delivery_summaries (
  org_id uuid not null,
  lot_id uuid not null,
  stamps jsonb not null,
  summary jsonb not null,
  primary key (org_id, lot_id)
);
call confine_to_org('delivery_summaries', 'select');

-- Rises whenever what an existing lot of the organization is made of has changed.
create table trace_revisions (org_id uuid primary key, revision bigint not null);

create function revise_trace() returns trigger language plpgsql security definer set search_path = public as $$ begin
  insert into trace_revisions values (new.org_id, 1) on conflict (org_id) do update set revision = trace_revisions.revision + 1;
  return null;
end $$;
create trigger revise_trace after update on lots for each row
  when (old.producer_id is distinct from new.producer_id or old.sources <> new.sources or old.counted_shares <> new.counted_shares)
  execute function revise_trace();
create index on standings (org_id, step) where facility_id is not null;

create index on supplier_plots (org_id, lot_id, step);
