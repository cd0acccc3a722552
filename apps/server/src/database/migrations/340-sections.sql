call create_record_table('sections', 'name text not null');
call create_record_table('cash_boxes', 'agent_id uuid not null, currency text not null, in_hand numeric not null');
create index on cash_boxes (org_id, agent_id);

alter table producers add column section_id uuid;
create index on producers (org_id, section_id) where section_id is not null;
alter table facilities add column section_id uuid;
alter table users add column section_ids jsonb not null default '[]';
alter table credentials add column section_ids jsonb;
alter table reassignments add column section_ids jsonb not null default '[]';
alter table lots add column section_ids jsonb not null default '[]';
alter table processes add column section_ids jsonb not null default '[]';
alter table purchases add column seller_name text;
create index on lot_aliases (org_id, lot_id);
create index on inspections (org_id, date);

-- The requests of someone who was given sections run as this role. It is `trace_app`, with one more policy.
do $$ begin
  create role trace_section nologin in role trace_app;
exception when duplicate_object or unique_violation then null;
end $$;
do $$ begin
  perform set_config('role', 'trace_section', true);
  reset role;
exception when insufficient_privilege then
  grant trace_section to current_user;
end $$;

create function current_homes() returns uuid[] language sql stable parallel safe
  return nullif(current_setting('app.homes', true), '')::uuid[];

-- For a record whose rows belong to sections. A row without homes is read only by those who have all sections.
create procedure confine_to_sections(name text) language plpgsql as $$ begin
  execute format('alter table %I add column homes uuid[], add column former_homes uuid[],
    add column moved_step bigint, add column over_on date', name);
  execute format('create policy own_sections on %I as restrictive to trace_section
    using (homes && (select current_homes()))', name);
  execute format('grant update (step, homes, former_homes, moved_step) on %I to trace_app', name);
end $$;

create policy no_sections on purchase_days as restrictive to trace_section using (false);

-- A payment follows its producer into another section, and is otherwise as fixed as it was.
drop trigger keep_money on payments;
create trigger keep_money before update of producer_id, kind, amount, currency, deleted_at on payments for each row
  when ((old.producer_id, old.kind, old.amount, old.currency, old.deleted_at)
    is distinct from (new.producer_id, new.kind, new.amount, new.currency, new.deleted_at))
  execute function keep_money();

-- So does an event of the ledger, which follows its lot.
create or replace function only_blank_note() returns trigger language plpgsql as $$
declare
  placement text[] := '{step, homes, former_homes, moved_step}';
  erasure text[] := '{note, version, updated_at, editor, editor_base}';
  changeable text[] := case when new.note = '—' then placement || erasure else placement end;
begin
  if to_jsonb(new) - changeable <> to_jsonb(old) - changeable then
    raise insufficient_privilege using message = 'permission denied: the ledger is append-only';
  end if;
  return new;
end $$;

-- Each group becomes a section, under its commonest spelling.
insert into sections (org_id, id, step, created_at, updated_at, version, editor_base, name)
  select org_id, md5(org_id::text || lower("group"))::uuid, min(step), min(created_at), min(created_at), 1, 0,
    mode() within group (order by "group")
  from producers where "group" is not null group by org_id, lower("group");
update producers set section_id = sections.id, "group" = sections.name
  from sections where (sections.org_id, sections.id) = (producers.org_id, md5(producers.org_id::text || lower("group"))::uuid);

insert into cash_boxes (org_id, id, step, created_at, updated_at, version, editor_base, agent_id, currency, in_hand)
  select org_id, md5(agent_id::text || currency)::uuid, max(step), min(created_at), max(created_at), 1, 0, agent_id, currency, sum(amount)
  from (
    select org_id, step, created_at, agent_id, currency, amount from cash_entries
    union all
    select org_id, step, created_at, agent_id, currency, -amount from payments where agent_id is not null
  ) book group by org_id, agent_id, currency;

-- From here on the application places each row that it writes. This places those that are stored already.
do $$
declare
  placed record;
  of_member constant text := '(select kept.section_id from producers named join producers kept
    on (kept.org_id, kept.id) = (named.org_id, coalesce(named.merged_into, named.id))
    where (named.org_id, named.id) = (stored.org_id, %s))';
  member constant text := format(of_member, 'stored.producer_id');
  of_lot constant text := '(select homes[1] from lots where (lots.org_id, lots.id) = (stored.org_id, %s))';
  lot constant text := format(of_lot, 'stored.lot_id');
  local_day constant text := '(%s at time zone (select time_zone from organizations where id = stored.org_id))::date';
begin
  for placed in select * from (values
    ('producers', format(of_member, 'stored.id'), null),
    ('lots', member, 'case when remaining_g = 0 and hold_ids = ''[]'' then ' || format(local_day,
      'greatest(made_at, (select max(at) from lot_events
        where (org_id, lot_id) = (stored.org_id, stored.id) and stored.made_by <> ''purchase''))') || ' end'),
    ('plots', member, null), ('standings', member, null), ('findings', member, null), ('estimates', member, null),
    ('accounts', member, null), ('overrules', member, null), ('participants', member, null), ('attendances', member, null),
    ('inspections', member, 'case when state <> ''submitted'' then date end'),
    ('corrective_actions', member, 'case when state not in (''open'', ''overdue'') then coalesce(closed_on, due) end'),
    ('exceptions', format('coalesce(%s, %s)', member, lot), 'case when state <> ''open'' then updated_at::date end'),
    ('purchases', lot, null), ('lot_events', lot, null), ('lot_aliases', lot, null), ('supplier_plots', lot, null),
    ('supplier_certificates', lot, null), ('statements', lot, null), ('shipments', lot, null),
    ('claim_changes', format(of_lot, 'stored.id'), null),
    ('processes', 'null', 'case when state <> ''open'' then coalesce(closed_at, opened_at)::date end'),
    ('recalls', format('case when coalesce(producer_id, plot_producer_id) is null then org_id else %s end',
      format(of_member, 'coalesce(stored.producer_id, stored.plot_producer_id)')), null),
    ('payments', member || ', agent_id', 'date'), ('cash_entries', 'agent_id', 'date'), ('cash_boxes', 'agent_id', null),
    ('payment_run_lines', member, 'case when state <> ''open'' then updated_at::date end'),
    ('purchase_corrections', member, 'date'), ('imports', 'actor_id', null), ('import_rows', member, null)
  ) as placements (name, homes, over_on) loop
    execute 'set constraints all immediate';
    call confine_to_sections(placed.name);
    execute format('alter table %I disable trigger user', placed.name);
    execute format('update %I stored set homes = nullif(array_remove(array[%s]::uuid[], null), ''{}''), over_on = %s',
      placed.name, placed.homes, coalesce(placed.over_on, 'null'));
    execute format('alter table %I enable trigger user', placed.name);
  end loop;
end $$;
