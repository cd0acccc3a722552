call create_record_table('imports', $$
  kind text not null,
  file_name text not null,
  file_bytes integer not null,
  headers jsonb not null,
  column_choices jsonb not null,
  unit_sizes jsonb not null,
  producer_id uuid,
  added integer not null,
  updated integer not null,
  unchanged integer not null,
  refused integer not null,
  actor_id uuid,
  undone_at timestamptz,
  undone_by uuid,
  kept integer not null
$$);
create index on imports (org_id, producer_id);

call create_record_table('import_rows', $$
  import_id uuid not null,
  line integer not null,
  place text,
  effect text not null,
  refusals jsonb not null,
  record_id uuid,
  producer_id uuid,
  title text,
  cells jsonb,
  differences jsonb,
  standing_ids jsonb not null,
  undo text,
  kept_because jsonb
$$);
-- No device pulls these rows, so nothing reads them in the order of the feed.
drop index import_rows_org_id_step_id_idx;
create index on import_rows (org_id, import_id, id);
create index on import_rows (org_id, producer_id);
create index on import_rows (org_id, record_id);
