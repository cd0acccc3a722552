call create_record_table('case_triggers', $$
  family_id uuid not null,
  question text not null,
  answer text not null,
  kind text not null
$$);

alter table indicators
  add column family_id uuid,
  add column question text,
  add column measure text not null default 'mean',
  add column answer text,
  add column baseline_until date;
