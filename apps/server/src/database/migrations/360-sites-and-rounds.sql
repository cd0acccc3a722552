alter table standards add column scheme text, add column inspects text not null default 'producers',
  add column suspension text not null default 'blocks_purchases';
alter table certificates add column facility_id uuid;
-- The followers fill this in, when the upgrade works all verdicts out again.
alter table producers add column by_standard jsonb not null default '{}';
alter table standings add column own_claim_only boolean not null default false;
alter table inspections add column distance_m integer, add column minutes integer, add column visit_id uuid,
  add column inspector_signature text, add column subject_signature text;
alter table requirements add column chapter text, add column guidance text, add column condition text,
  add column evidence text, add column questions jsonb not null default '[]', add column calculation text;

call create_record_table('assessments', $$
  buyer_org_id uuid not null,
  buyer_name text not null,
  supplier_org_id uuid not null,
  supplier_name text not null,
  standard_id uuid not null,
  due date not null,
  state text not null,
  note text,
  site_id uuid,
  site_name text,
  answered_on date,
  answers jsonb not null,
  score float8,
  critical_failures integer not null
$$);

call create_record_table('rounds', 'name text not null, standard_ids jsonb not null, starts date not null, ends date not null');
call create_record_table('planned_visits', $$
  round_id uuid not null,
  producer_id uuid,
  inspector_id uuid not null,
  due date,
  risk text,
  done_on date
$$);
create index on planned_visits (org_id, round_id);
create index on planned_visits (org_id, producer_id);
call confine_to_sections('planned_visits');

-- Each of these is about a producer or a site.
do $$
declare
  name text;
begin
  set constraints all immediate;
  foreach name in array '{inspections, corrective_actions, standings, findings, planned_visits}'::text[] loop
    execute format('alter table %I alter column producer_id drop not null, add column facility_id uuid,
      add check (num_nonnulls(producer_id, facility_id) = 1)', name);
    execute format('create index on %I (org_id, facility_id) where facility_id is not null', name);
  end loop;
end $$;
