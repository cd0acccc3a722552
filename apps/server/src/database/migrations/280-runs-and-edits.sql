-- Who last set each field of a record, by which a late edit is merged or shown as a conflict.
do $$ declare name text; begin
  for name in select table_name from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = current_schema() and column_name = 'editor_base' and table_type = 'BASE TABLE'
  loop
    execute format('alter table %I add column edits jsonb', name);
  end loop;
end $$;

create or replace procedure create_record_table(name text, own_columns text, privileges text default 'select, insert, update')
language plpgsql as $$ begin
  execute format('create table %I (
    org_id uuid not null,
    id uuid not null,
    step bigint not null,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    version integer not null,
    editor_base integer not null,
    editor text,
    edits jsonb,
    %s,
    primary key (org_id, id))', name, own_columns);
  execute format('create index on %I (org_id, step, id)', name);
  call confine_to_org(name, privileges);
end $$;

call create_record_table('payment_runs', $$
  state text not null,
  line_count integer not null,
  open_count integer not null,
  date date not null,
  at timestamptz not null,
  actor_id uuid
$$);

call create_record_table('payment_run_lines', $$
  run_id uuid not null,
  producer_id uuid not null,
  amount numeric not null,
  currency text not null,
  state text not null,
  payment_id uuid
$$);
create index on payment_run_lines (org_id, run_id);
create index on payment_run_lines (org_id, producer_id);

alter table accounts add column overpaid numeric not null default 0;

alter table premiums add column standard_id uuid, add column reversed_on date;
grant update on premiums to trace_app;
create index on payments (org_id, premium_id) where premium_id is not null;

alter table cash_entries add column corrects_id uuid;
