-- Gives the codes of the caller's own lots too, which spares a second query. The walk keeps where each row lies,
-- so that it need not be looked up again.
create or replace function trace_downstream(lot uuid) returns text language sql stable security definer set search_path = public
begin atomic
  with recursive caller as materialized (select current_org() as id), ahead (key, place) as (
    select key, ctid from trace_nodes, caller where lot_id = lot and org_id = caller.id
    union
    select child.* from ahead,
      lateral (select key, ctid from trace_nodes where parents is not null and parents @> array[ahead.key] offset 0) child
  )
  select json_agg(json_build_array(node.key, parents, weights, case when org_id = caller.id then lot_id end,
    case when org_id = caller.id then (select code from lots where org_id = node.org_id and id = node.lot_id) end,
    case when org_id <> caller.id then (
      select json_agg(json_build_object('country', country, 'facility_kind', kind))
      from facilities join organizations using (org_id) where org_id = node.org_id and facilities.id = any (stops)) end))::text
  from caller, ahead, lateral (select * from trace_nodes where ctid = ahead.place offset 0) node;
end;
