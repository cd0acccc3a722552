call create_record_table('projects', $$
  name text not null,
  goal text,
  funder text,
  start date not null,
  "end" date not null,
  state text not null
$$);

call create_record_table('activities', $$
  project_id uuid not null,
  title text not null,
  assignee_id uuid,
  start date not null,
  "end" date not null,
  target float8,
  actual float8 not null,
  unit text,
  tally text not null,
  state text not null
$$);
create index on activities (org_id, project_id);

call create_record_table('participants', $$
  project_id uuid not null,
  producer_id uuid not null
$$);
create index on participants (org_id, project_id);
create index on participants (org_id, producer_id);

call create_record_table('attendances', $$
  activity_id uuid not null,
  producer_id uuid not null,
  received float8,
  date date not null,
  actor_id uuid
$$);
create index on attendances (org_id, activity_id);
create index on attendances (org_id, producer_id);

call create_record_table('resources', $$
  project_id uuid not null,
  kind text not null,
  name text not null,
  unit text not null,
  month text not null,
  planned float8 not null,
  actual float8 not null
$$);
create index on resources (org_id, project_id);
