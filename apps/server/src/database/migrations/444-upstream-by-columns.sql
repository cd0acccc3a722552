-- Nearly all lots behind another are purchases. The walk now passes only through the others. Purchases are fetched in
-- one sweep of the index, and come as columns, for each organization and way that they took.
create or replace function trace_upstream(lot uuid) returns text language sql stable security definer set search_path = public
begin atomic
  with recursive behind (key) as (
    select key from trace_nodes where lot_id = lot and org_id = current_org()
    union
    select link.parent from behind, lateral (select parents, folded_parents from trace_nodes where key = behind.key offset 0) node,
      unnest(parents, folded_parents) as link (parent, folded)
    where folded > 0
  ), walked as materialized (
    select node.* from behind, lateral (select * from trace_nodes where key = behind.key offset 0) node
  ), links as materialized (
    select parent, -folded as producer_key from walked, unnest(parents, folded_parents) as link (parent, folded) where folded < 0
    union all
    select key, -folded_key(key) from walked where producer_id is not null
  ), bought as materialized (
    select org_id, stops, string_agg(key::text, ',') as keys, string_agg(lot_id::text, ',') as lot_ids,
      string_agg(producer_id::text, ',') as producer_ids
    from trace_nodes where key = any (array(select parent from links)) group by 1, 2
  ), ways as materialized (
    select org_id, stops from walked union select org_id, stops from bought
  )
  select json_build_object(
    'root', (select key from walked where lot_id = lot),
    'nodes', (
      select json_agg(json_build_array(key, parents, weights, disclose, org_id, stops, lot_id, counted_weights))
      from walked where producer_id is null),
    'purchases', (select json_agg(json_build_array(org_id, stops, keys, lot_ids, producer_ids)) from bought),
    'countries', (select json_object_agg(org_id, country) from organizations where org_id in (select org_id from ways)),
    'producers', (
      select json_object_agg(org_id, members) from (
        select org_id, json_agg(json_build_array(id, name, country, region)) as members
        from producers where trace_key = any (array(select producer_key from links)) group by 1) used),
    'facilities', (
      select json_object_agg(org_id || '/' || stop, (select kind from facilities where org_id = used.org_id and id = used.stop))
      from (select distinct org_id, unnest(stops) as stop from ways) used)
  )::text;
end;
