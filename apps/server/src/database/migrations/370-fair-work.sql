call create_record_table('labour_rules', $$
  country text not null,
  light_work_age integer not null,
  light_work_hours float8 not null,
  work_age integer not null,
  youth_hours float8 not null,
  hazards jsonb not null,
  clear_follow_ups integer not null,
  follow_up_months integer not null,
  investigate_weeks integer not null,
  plan_weeks integer not null,
  support_weeks integer not null,
  close_weeks integer not null,
  currency text not null,
  full_time_hours float8 not null,
  minimum_wage numeric,
  living_wage numeric,
  benchmark numeric,
  benchmark_year integer not null,
  benchmark_adults integer not null,
  benchmark_children integer not null,
  inflation_percent float8 not null
$$);

call create_record_table('people', $$
  kind text not null,
  producer_id uuid,
  facility_id uuid,
  name text not null,
  gender text,
  birth_year integer,
  in_school boolean,
  contract text,
  hours_per_week float8,
  wage numeric,
  wage_per text,
  consent boolean not null,
  consent_at timestamptz,
  consent_by uuid
$$);
create index on people (org_id, producer_id);
create index on people (org_id, facility_id) where facility_id is not null;
call confine_to_sections('people');

call create_record_table('household_visits', $$
  producer_id uuid not null,
  date date not null,
  interviewed boolean not null,
  season text not null,
  currency text not null,
  costs numeric,
  other_income numeric,
  own_food numeric
$$);
create index on household_visits (org_id, producer_id);
call confine_to_sections('household_visits');

call create_record_table('cases', $$
  kind text not null,
  text text not null,
  producer_id uuid,
  facility_id uuid,
  person_id uuid,
  contact text,
  severity text not null,
  owner_id uuid,
  opened_on date not null,
  due date,
  birth_year integer,
  hours_per_week float8,
  hazards jsonb not null,
  source text not null,
  reporter_id uuid,
  state text not null,
  steps jsonb not null,
  step_notes jsonb not null,
  outcome text,
  resolution text,
  closed_on date
$$);
create index on cases (org_id, producer_id);
create index on cases (org_id, person_id);
call confine_to_sections('cases');
