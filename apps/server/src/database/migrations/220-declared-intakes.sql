-- Which of a trace's intakes rest on their suppliers' word. It names a country only where all plots share one.
create function trace_declarations(keys bigint[]) returns text language sql stable security definer set search_path = public
begin atomic
  select json_agg(json_build_array(node.key, declared.countries > 0, case when declared.countries = 1 then declared.country end,
    exists (select from supplier_certificates where org_id = node.org_id and lot_id = node.lot_id and deleted_at is null)))::text
  from unnest(keys) as wanted (key),
    lateral (select * from trace_nodes where key = wanted.key offset 0) node,
    lateral (
      select count(distinct country) as countries, min(country) as country from supplier_plots
      where org_id = node.org_id and lot_id = node.lot_id and deleted_at is null) declared;
end;

revoke execute on function trace_declarations from public;
grant execute on function trace_declarations to trace_app;
