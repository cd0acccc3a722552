alter table organizations add column regulation_lists jsonb;
alter table commodities add column eudr_scope text, add column is_composite boolean not null default false;
alter table lots
  add column ingredient text,
  add column ingredient_share float8 not null default 1,
  add column counted_shares jsonb not null default '{}';
alter table shipments
  add column hs_code text,
  add column ingredient text,
  add column ingredient_share float8 not null default 1;

-- Beside each parent's mass, the mass of the relevant ingredient that it brought. Null where the two are the same.
alter table trace_nodes add column counted_weights float8[];

create function count_trace_node(lot uuid, sources jsonb, counted_shares jsonb) returns void language sql
begin atomic
  update trace_nodes set counted_weights = case when counted_shares <> '{}' then array(
    select mass_g * coalesce((counted_shares ->> source.lot_id)::float8, 1)
    from jsonb_to_recordset(sources) as source (lot_id text, mass_g bigint)) end
  where lot_id = lot;
end;
revoke execute on function count_trace_node from public;

create function recount_lot() returns trigger language plpgsql security definer set search_path = public as $$ begin
  perform count_trace_node(new.id, new.sources, new.counted_shares);
  return null;
end $$;
create trigger recount_lot after update on lots for each row
  when (old.counted_shares <> new.counted_shares or (new.counted_shares <> '{}' and old.sources <> new.sources))
  execute function recount_lot();

create or replace function trace_new_lots() returns trigger language plpgsql security definer set search_path = public as $$ begin
  insert into trace_nodes (lot_id, org_id, producer_id, stops)
    select id, org_id, producer_id, array[facility_id] from new_lots;
  perform link_trace_node(id, sources) from new_lots where sources <> '[]';
  perform count_trace_node(id, sources, counted_shares) from new_lots where counted_shares <> '{}';
  return null;
end $$;

create or replace function trace_upstream(lot uuid) returns text language sql stable security definer set search_path = public
begin atomic
  with recursive behind (key) as (
    select key from trace_nodes where lot_id = lot and org_id = current_org()
    union
    select parent from behind, unnest((select parents from trace_nodes where key = behind.key)) as parent
  ), nodes as materialized (
    select node.* from behind, lateral (select * from trace_nodes where key = behind.key offset 0) node
  )
  select json_build_object(
    'root', (select key from nodes where lot_id = lot),
    'nodes', (select json_agg(json_build_array(key, parents, weights, disclose, org_id || '/' || producer_id, org_id, stops, lot_id, counted_weights)) from nodes),
    'countries', (select json_object_agg(org_id, country) from organizations where org_id in (select org_id from nodes)),
    'producers', (
      select json_object_agg(org_id || '/' || producer_id, (
        select json_build_array(id, name, country, region) from producers where org_id = used.org_id and id = used.producer_id))
      from (select distinct org_id, producer_id from nodes where producer_id is not null) used),
    'facilities', (
      select json_object_agg(org_id || '/' || stop, (select kind from facilities where org_id = used.org_id and id = used.stop))
      from (select distinct org_id, unnest(stops) as stop from nodes) used)
  )::text;
end;

create or replace function trace_origins(lot uuid) returns text language sql stable security definer set search_path = public
begin atomic
  with recursive behind (key) as (
    select folded_key(key) from trace_nodes where lot_id = lot and org_id = current_org()
    union
    select parent from behind, unnest((select folded_parents from trace_nodes where key = behind.key)) as parent
    where behind.key > 0
  )
  select json_build_object(
    'root', (select key from behind limit 1),
    'blends', (
      select json_agg(json_build_array(node.key, folded_parents, weights, disclose, counted_weights))
      from behind, lateral (select * from trace_nodes where key = behind.key and parents is not null offset 0) node
      where behind.key > 0),
    'producers', (
      select json_agg(json_build_array(-trace_key, id, name, country, region))
      from producers where trace_key = any (array(select -key from behind where key < 0)))
  )::text;
end;
