-- The facts that verdicts rest on, filled in from what was stored. The verdicts themselves are left to a rework.
alter table producers add column lapses_after date;
alter table plots
  add column mistake boolean not null default false,
  add column evidence text,
  add column photo_keys jsonb not null default '[]';
create index on plots (org_id, id) where mistake;
alter table exceptions add column cause_gone boolean not null default false;
create index on exceptions (org_id, lot_id) where lot_id is not null;
create index if not exists corrective_actions_by_producer on corrective_actions (org_id, producer_id);
alter table samples add column season text;
alter table lots add column last_g bigint;
alter table processes add column hold_ids jsonb not null default '[]';
create index on processes (org_id, state);

call create_record_table('claim_changes', 'was jsonb not null, at timestamptz not null, state text not null');
create index on claim_changes (org_id, state);
call create_record_table('reworks', $$
  cause text not null,
  state text not null,
  commodity_id uuid,
  from_day date,
  stage text not null,
  last_id uuid
$$);
create index on reworks (org_id, state);

-- Shaped like a record, so that a command can look a plot up in it.
create view flagged_plots with (security_invoker) as
  select plot.org_id, plot.id, step, editor, editor_base, version, created_at, updated_at, deleted_at
  from plots plot join screenings found on (found.org_id, found.plot_id) = (plot.org_id, plot.id)
  where (result = 'loss' or protected_ha > 0) and not exists (
    select from overrules where (org_id, plot_id) = (plot.org_id, plot.id) and deleted_at is null and result = 'clear');
grant select on flagged_plots to trace_app;

alter table partners add column is_buyer boolean not null default false;
update partners set is_buyer = true
where (org_id, partner_org_id) in (select org_id, partner_org_id from shipments where direction = 'out');

alter table recalls add column plot_producer_id uuid, add column buyers_told_at timestamptz;
update recalls set plot_producer_id = (select producer_id from plots where (org_id, id) = (recalls.org_id, recalls.plot_id));

update exceptions set details = details || jsonb_build_object('standard_id', held.standard_id)
from certificates held
where kind = 'certificate_ended' and held.org_id = exceptions.org_id and held.number = details ->> 'number';

update exceptions set state = 'resolved', cause_gone = true
where kind = 'yield_out_of_range' and (org_id, lot_id) in (select org_id, id from lots where state = 'reversed');
update processes set state = 'reversed', output_g = null
where (org_id, (output_lot_ids ->> 0)::uuid) in (select org_id, id from lots where state = 'reversed');

alter table standings
  add column kind text not null default 'decision',
  add column counts_from date,
  add column backdated boolean not null default false,
  add column months integer not null default 12,
  add column set_aside text;
update standings entry set (kind, counts_from, backdated, months) = (
  select
    case when entry.actor_id is null then 'finding' when visit.answer_count > 0 then 'visit' else 'decision' end,
    coalesce(visit.date, entry.decided_on),
    case when visit.answer_count > 0 then visit.date < entry.decided_on
      else coalesce(visit.date, entry.decided_on) < (entry.created_at at time zone org.time_zone)::date end,
    coalesce((
      select compliant_months from standards
      where entry.status = 'compliant' and org_id = entry.org_id and family_id = entry.standard_id and applied
      order by id = visit.standard_id desc nulls last, created_at <= entry.created_at desc, created_at desc limit 1), 12)
  from organizations org left join inspections visit on (visit.org_id, visit.id) = (entry.org_id, entry.inspection_id)
  where org.org_id = entry.org_id);

-- A function that takes a table's rows keeps columns from being added to that table, so this one takes their values.
drop function purchase_day;
create function purchase_day(org_id uuid, date date, net_g bigint, share float8, region text, sign integer)
returns purchase_days language sql immutable
  return (org_id, date, region, sign, sign * net_g, sign * (net_g * share)::numeric)::purchase_days;

create or replace function count_purchases() returns trigger language plpgsql as $$ begin
  perform add_purchase_days(array(
    select purchase_day(org_id, date, net_g, certified_share,
      (select region from producers where org_id = bought.org_id and id = bought.producer_id), tg_argv[0]::integer)
    from counted bought where deleted_at is null));
  return null;
end $$;

create or replace function move_purchases() returns trigger language plpgsql as $$ begin
  perform add_purchase_days(array(
    select purchase_day(org_id, date, net_g, certified_share, region, sign)
    from purchases, (values (old.region, -1), (new.region, 1)) as sides (region, sign)
    where org_id = new.org_id and producer_id = new.id and deleted_at is null));
  return null;
end $$;

alter table purchases
  add column reference_per_kg numeric,
  add column denials jsonb not null default '{}',
  add column accepted_g bigint not null default 0,
  add column counted_ha float8,
  add column entry text not null default 'live',
  add column standings_seen integer not null default 0,
  add column standings_arrived integer not null default 0,
  add column arrived_on date,
  add column turn integer not null default 0,
  add column after_recall_ids jsonb not null default '[]',
  add column ruling text;

-- None of the columns that the daily totals are made of changes here.
alter table purchases disable trigger user;
with sent as (
  select org_id, (data::jsonb ->> 'id')::uuid as id, seen_step, device_id, acted_at, received_at,
    row_number() over (partition by org_id, received_at order by position) - 1 as turn
  from changes where type = 'purchase.record' and status = 200
), rulings as (
  select distinct on (changes.org_id, purchase_id) changes.org_id, purchase_id as id, data::jsonb ->> 'claim' as ruling
  from changes join exceptions on (exceptions.org_id, exceptions.id) = (changes.org_id, (data::jsonb ->> 'exception_id')::uuid)
  where type = 'exception.resolve' and status = 200 and data::jsonb ->> 'claim' is not null
  order by changes.org_id, purchase_id, position desc
), corrected as (
  select org_id, purchase_id as id, round(sum((was ->> 'over_kg')::numeric) * 1000) as accepted_g,
    bool_or(was ? 'producer_id') as has_new_seller
  from purchase_corrections group by 1, 2
), facts as (
  select org_id, id, ruling.ruling, coalesce(sent.turn, 0) as turn, coalesce(corrected.accepted_g, 0) as accepted_g,
    nullif(greatest((bought.created_at at time zone org.time_zone)::date, date), date) as arrived_on,
    date < (least(sent.acted_at, sent.received_at) at time zone org.time_zone)::date as is_paper,
    history.*,
    case when has_new_seller then '[]' else (
      select coalesce(jsonb_agg(recall.id), '[]') from recalls recall
      where recall.org_id = bought.org_id and recall.created_at <= bought.created_at
        and (bought.producer_id in (recall.producer_id, recall.plot_producer_id) or recall.plot_id = bought.plot_id)
        and not (select recall_ids from lots where (org_id, id) = (bought.org_id, bought.lot_id)) ? recall.id::text)
    end as after_recall_ids
  from purchases bought
  join (select org_id, time_zone from organizations) org using (org_id)
  left join sent using (org_id, id) left join rulings ruling using (org_id, id) left join corrected using (org_id, id),
  lateral (
    select coalesce(max(position), 0) as arrived,
      coalesce(max(position) filter (
        where sent.seen_step is null or editor = sent.device_id or step <= sent.seen_step
          or created_at <= to_timestamp(sent.seen_step / 1000.0) or bought.certified_share > 0), 0) as seen
    from standings
    where (org_id, producer_id) = (bought.org_id, bought.producer_id) and created_at <= bought.created_at
      -- Of the entries that came in the purchase's own batch, those before it are the ones that its claim agrees with.
      and (created_at < bought.created_at
        or (status in ('compliant', 'certified') and not withheld)
          = (greatest(bought.certified_share, (bought.full_claim ->> 'certified_share')::float8) > 0))
  ) history
)
update purchases set
  ruling = facts.ruling, turn = facts.turn, accepted_g = facts.accepted_g, arrived_on = facts.arrived_on,
  entry = case when is_paper is not true then 'live'
    when (select roles ? 'ims_manager' from users where (org_id, id) = (purchases.org_id, purchases.actor_id)) then 'office'
    else 'paper' end,
  standings_seen = seen, standings_arrived = arrived,
  after_recall_ids = facts.after_recall_ids
from facts where (facts.org_id, facts.id) = (purchases.org_id, purchases.id);
alter table purchases enable trigger user;

-- The id is not random, so that the journal's steps still name it when a backup from before is upgraded again.
insert into reworks (org_id, id, step, created_at, updated_at, version, editor_base, cause, state, stage)
select org_id, org_id, step, now(), now(), 1, 0, 'upgrade', 'open', 'producers'
from feeds where org_id in (select org_id from lots union select org_id from standings);

-- A lot that was undone is no longer a place that goods went to.
create or replace function trace_downstream(lot uuid) returns text language sql stable security definer set search_path = public
begin atomic
  with recursive caller as materialized (select current_org() as id), ahead (key, place) as (
    select key, ctid from trace_nodes, caller where lot_id = lot and org_id = caller.id
    union
    select child.* from ahead,
      lateral (select key, ctid from trace_nodes where parents is not null and parents @> array[ahead.key] offset 0) child
  )
  select json_agg(json_build_array(node.key, parents, weights, case when org_id = caller.id then lot_id end,
    case when org_id = caller.id then (
      select code from lots where org_id = node.org_id and id = node.lot_id and state <> 'reversed') end,
    case when org_id <> caller.id then (
      select json_agg(json_build_object('country', country, 'facility_kind', kind))
      from facilities join organizations using (org_id) where org_id = node.org_id and facilities.id = any (stops)) end))::text
  from caller, ahead, lateral (select * from trace_nodes where ctid = ahead.place offset 0) node;
end;
