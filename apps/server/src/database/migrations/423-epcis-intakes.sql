alter table lots add column handover_id uuid, add column epc text, add column declared_country text;
create index on lots (org_id, handover_id) where handover_id is not null;

-- The countries that suppliers' EPCIS documents gave for some of a trace's intakes.
create function trace_declared_countries(keys bigint[]) returns text language sql stable security definer set search_path = public
begin atomic
  select json_object_agg(node.key, declared_country)::text
  from unnest(keys) as wanted (key),
    lateral (select * from trace_nodes where key = wanted.key offset 0) node,
    lateral (select declared_country from lots where org_id = node.org_id and id = node.lot_id offset 0) lot
  where declared_country is not null;
end;

revoke execute on function trace_declared_countries from public;
grant execute on function trace_declared_countries to trace_app;
