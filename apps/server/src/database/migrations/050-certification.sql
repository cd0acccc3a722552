call create_record_table('standards', $$
  name text not null,
  edition text not null,
  state text not null,
  owner_org_id uuid not null,
  family_id uuid not null,
  previous_id uuid,
  custody text not null,
  compliant_months integer not null,
  applied boolean not null
$$);

call create_record_table('requirements', $$
  standard_id uuid not null,
  code text not null,
  text text not null,
  critical boolean not null,
  level integer not null,
  position integer not null
$$);
create index on requirements (org_id, standard_id);

call create_record_table('certificates', $$
  standard_id uuid not null,
  number text not null,
  body text not null,
  valid_from date not null,
  valid_until date not null
$$);

call create_record_table('inspections', $$
  producer_id uuid not null,
  standard_id uuid not null,
  family_id uuid not null,
  inspector_id uuid,
  date date not null,
  at timestamptz not null,
  lat float8,
  lng float8,
  state text not null,
  score float8,
  answer_count integer not null,
  critical_failures integer not null,
  status text,
  reviewer_id uuid,
  review_note text,
  failed_ids jsonb not null,
  skipped_ids jsonb not null,
  answers jsonb not null
$$);
create index on inspections (org_id, producer_id);
create index on inspections (org_id, state);

call create_record_table('corrective_actions', $$
  inspection_id uuid not null,
  producer_id uuid not null,
  requirement_id uuid,
  text text not null,
  due date not null,
  state text not null,
  evidence text,
  photo_keys jsonb not null,
  closed_on date
$$);
create index on corrective_actions (org_id, inspection_id);
create index on corrective_actions (org_id, due) where state = 'open';

call create_record_table('shares', $$
  from_org_id uuid not null,
  from_name text not null,
  to_org_id uuid not null,
  to_name text,
  scope text not null,
  expires date not null,
  time_zone text not null,
  revoked_at timestamptz
$$);

call create_record_table('findings', $$
  auditor_org_id uuid not null,
  auditor_name text not null,
  audited_org_id uuid not null,
  producer_id uuid not null,
  inspection_id uuid,
  standard_id uuid,
  severity text not null,
  text text not null,
  date date not null,
  state text not null,
  response text,
  closed_on date
$$);
create index on findings (org_id, producer_id);

call create_record_table('samples', $$
  audited_org_id uuid not null,
  rule text not null,
  percent float8,
  minimum integer,
  seed text not null,
  population integer not null,
  producer_ids jsonb not null,
  date date not null
$$);

-- What auditors read under a Share, kept for the organization that was read.
create table evidence_reads (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  at timestamptz not null default now(),
  body text not null,
  reader text,
  subject text not null,
  record_id uuid,
  primary key (org_id, id)
);
create index on evidence_reads (org_id, at);
call confine_to_org('evidence_reads', 'select, insert');

call create_record_table('standings', $$
  producer_id uuid not null,
  standard_id uuid,
  position integer not null,
  status text not null,
  reason text,
  inspection_id uuid,
  decided_on date not null,
  valid_until date not null,
  withheld boolean not null,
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
