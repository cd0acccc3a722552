call create_record_table('custom_fields', $$
  applies_to text not null,
  key text not null,
  label text not null,
  kind text not null,
  choices jsonb not null,
  required boolean not null,
  retired boolean not null,
  unique (org_id, applies_to, key)
$$);

alter table producers add column custom jsonb not null default '{}';
alter table plots add column custom jsonb not null default '{}';
alter table purchases add column custom jsonb not null default '{}';
alter table lots add column custom jsonb not null default '{}';
