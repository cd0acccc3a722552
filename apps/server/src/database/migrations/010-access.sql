-- Requests run as this role. It owns no table, so row-level security always binds it.
do $$ begin
  create role trace_app nologin;
exception when duplicate_object or unique_violation then null;
end $$;

-- Since Postgres 16, creating a role does not allow switching to it.
do $$ begin
  perform set_config('role', 'trace_app', true);
  reset role;
exception when insufficient_privilege then
  grant trace_app to current_user;
end $$;

grant usage on schema public to trace_app;

create function current_org() returns uuid language sql stable
  return nullif(current_setting('app.org_id', true), '')::uuid;

-- Lets requests use a table that has an org_id, each within its own organization.
create procedure confine_to_org(name text, privileges text) language plpgsql as $$ begin
  execute format('alter table %I enable row level security', name);
  execute format('create policy own_org on %I using (org_id = current_org())', name);
  execute format('grant %s on %I to trace_app', privileges, name);
end $$;

-- The table of a record type. Requests can never delete from it; pass 'select, insert' for a ledger.
create procedure create_record_table(name text, own_columns text, privileges text default 'select, insert, update')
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
    %s,
    primary key (org_id, id))', name, own_columns);
  execute format('create index on %I (org_id, step, id)', name);
  call confine_to_org(name, privileges);
end $$;

-- The tables below are read before any organization is known, so requests have no right to them.
create table credentials (
  id uuid primary key default gen_random_uuid(),
  secret_hash text not null unique,
  kind text not null check (kind in ('session', 'token')),
  org_id uuid not null,
  user_id uuid not null,
  email text,
  name text,
  roles jsonb,
  facility_ids jsonb,
  created_at timestamptz not null default now(),
  expires_at timestamptz,
  revoked_at timestamptz
);
create index on credentials (org_id, user_id);

create table one_time_secrets (
  secret_hash text primary key,
  purpose text not null,
  subject text not null,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null,
  used_at timestamptz
);
create index on one_time_secrets (subject, created_at);

create table server_settings (name text primary key, value text not null);
