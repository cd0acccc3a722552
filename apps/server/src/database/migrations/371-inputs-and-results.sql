alter table payments add column repays_loan boolean not null default false, add column project_id uuid;
create index on payments (org_id, project_id) where project_id is not null;
alter table accounts add column loan numeric not null default 0;

call create_record_table('loans', $$
  producer_id uuid not null,
  handout_id uuid not null,
  name text not null,
  amount numeric not null,
  currency text not null,
  repay_percent float8 not null,
  date date not null
$$);
create index on loans (org_id, producer_id);
call confine_to_sections('loans');

alter table premiums
  add column all_deliveries boolean not null default false,
  add column rate_per_kg numeric,
  add column grade_rates jsonb not null default '[]',
  add column project_id uuid,
  add column project_percent float8,
  add column project_amount numeric not null default 0;

alter table shares add column project_id uuid, add column project_name text;
alter table activities add column supply_id uuid;
alter table attendances add column supply_id uuid;

alter table resources
  add column source text not null default 'typed',
  add column activity_id uuid,
  add column user_id uuid,
  add column typed_actual float8;
update resources set user_id = (
  select id from users where org_id = resources.org_id and deleted_at is null and lower(name) = lower(resources.name)
  order by id limit 1
) where kind = 'labor';

call create_record_table('expenses', $$
  project_id uuid not null,
  resource_id uuid not null,
  date date not null,
  amount numeric not null,
  currency text not null,
  title text not null,
  photo_key text
$$);
create index on expenses (org_id, project_id);

call create_record_table('supplies', $$
  name text not null,
  unit text not null,
  unit_price numeric,
  currency text not null,
  repay_percent float8 not null,
  in_stock float8 not null
$$);

call create_record_table('supply_entries', $$
  supply_id uuid not null,
  kind text not null,
  quantity float8 not null,
  date date not null,
  reference text
$$);
create index on supply_entries (org_id, supply_id);

call create_record_table('farm_actions', $$
  producer_id uuid not null,
  plot_id uuid not null,
  text text not null,
  due date not null,
  state text not null,
  agreed_on date not null,
  note text,
  visited_on date
$$);
create index on farm_actions (org_id, producer_id);
create index on farm_actions (org_id, plot_id);
call confine_to_sections('farm_actions');

call create_record_table('indicators', $$
  project_id uuid not null,
  name text not null,
  unit text,
  baseline float8,
  target float8,
  result float8
$$);
create index on indicators (org_id, project_id);
