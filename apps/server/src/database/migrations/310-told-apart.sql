alter table producers add column distinct_from jsonb not null default '[]';

alter table recalls add column plot_commodity_id uuid;
update recalls set plot_commodity_id = (select commodity_id from plots where (org_id, id) = (recalls.org_id, recalls.plot_id));
