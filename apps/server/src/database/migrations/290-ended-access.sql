alter table credentials add column last_used_at timestamptz, add column deactivated_at timestamptz;

-- A user may be reactivated, but the sessions and tokens that they had stay ended.
update credentials set deactivated_at = users.deleted_at
from users where (users.org_id, users.id) = (credentials.org_id, credentials.user_id) and users.deleted_at is not null;

create function end_credentials() returns trigger language plpgsql security definer set search_path = public as $$ begin
  update credentials set deactivated_at = new.deleted_at
  where org_id = new.org_id and user_id = new.id and deactivated_at is null;
  return null;
end $$;
create trigger end_credentials after update on users for each row
  when (old.deleted_at is null and new.deleted_at is not null) execute function end_credentials();

-- Sessions that came from one another by switching organization. They are on one device, so they end together.
create table session_families (credential_id text primary key, org_id uuid not null, family_id text not null);
create index on session_families (family_id);

alter table organizations add column offline_days integer not null default 90;

-- Uploads that no record names, and since when.
create table unused_photos (key text primary key, since timestamptz not null);
