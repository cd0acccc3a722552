alter table producers
  add column national_id text,
  add column code_key text,
  add column wanted_code text,
  add column merged_into uuid,
  add column merge_reason text;
update producers set code_key = upper(code) where consent;
create index on producers (org_id, code_key);
create index on producers (org_id, merged_into) where merged_into is not null;

-- Deferred, since a merge numbers the entries of two histories anew.
alter table standings
  drop constraint standings_org_id_producer_id_position_key,
  add unique (org_id, producer_id, position) deferrable initially deferred;

-- A payment changes hands only when its producer turns out to be another record of the same person.
create or replace function keep_money() returns trigger language plpgsql as $$ begin
  if (old.kind, old.amount, old.currency, old.deleted_at) is not distinct from (new.kind, new.amount, new.currency, new.deleted_at)
    and exists (select from producers where org_id = old.org_id and id = old.producer_id and merged_into = new.producer_id)
  then return new;
  end if;
  raise integrity_constraint_violation using message = 'A payment cannot be changed';
end $$;

-- A user may have been deactivated for a lost phone. Restoring them must not sign that phone in again.
create function end_old_credentials() returns trigger language plpgsql security definer set search_path = public as $$ begin
  update credentials set revoked_at = now() where org_id = new.org_id and user_id = new.id and revoked_at is null;
  return null;
end $$;
create trigger end_old_credentials after update on users for each row
  when (old.deleted_at is not null and new.deleted_at is null) execute function end_old_credentials();

alter table lot_events add column corrects_id uuid;
alter table corrective_actions add column cancel_reason text;
alter table activities add column typed_actual float8;
alter table resources add column former_names jsonb not null default '[]';

call create_record_table('lot_aliases', $$
  lot_id uuid not null,
  code text
$$);

call create_record_table('reassignments', $$
  user_id uuid not null,
  facility_ids jsonb not null
$$);
