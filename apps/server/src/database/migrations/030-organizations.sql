call create_record_table('organizations', $$
  name text not null,
  code text not null constraint org_code_is_unique unique,
  type text not null,
  country text not null,
  time_zone text not null,
  currency text not null,
  modules jsonb not null,
  check (id = org_id)
$$);

call create_record_table('users', $$
  name text not null,
  email text,
  auth_id text,
  roles jsonb not null,
  facility_ids jsonb not null
$$);
create index on users (email);

call create_record_table('facilities', $$
  name text not null,
  kind text not null,
  lat float8,
  lng float8
$$);

call create_record_table('commodities', $$
  name text not null,
  unit text not null,
  density float8,
  check ((unit = 'l') = (density is not null))
$$);

call create_record_table('partners', $$
  partner_org_id uuid not null,
  name text,
  added_by_us boolean not null,
  added_by_them boolean not null,
  default_disclose text not null,
  unique (org_id, partner_org_id)
$$);
