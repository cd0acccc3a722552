alter table organizations add column regions jsonb not null default '[]';
alter table commodities add column grades jsonb not null default '[]';
alter table producers add column consent_by uuid;
alter table devices add column credential_id text, add column last_sync_at timestamptz;

call create_record_table('revocations', 'credential_id text not null', 'select, insert');
create index on revocations (org_id, credential_id);

call create_record_table('erasures', 'owner_org_id uuid not null, actor_id uuid', 'select, insert');
create index on change_personal (org_id, subject_id);
