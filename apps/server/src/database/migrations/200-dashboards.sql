-- Without this, no query under row-level security may use a second core.
alter function current_org parallel safe;

create index on producers (org_id, region);

-- Each day's purchases added up by the producer's region, so that a dashboard need not read them. Triggers keep it.
create table purchase_days (
  org_id uuid not null,
  date date not null,
  region text,
  purchases bigint not null,
  net_g numeric not null,
  certified_g numeric not null,
  unique nulls not distinct (org_id, date, region)
);
call confine_to_org('purchase_days', 'select, insert, update');

create function add_purchase_days(days purchase_days[]) returns void language sql
begin atomic
  insert into purchase_days
    select org_id, date, region, sum(purchases), sum(net_g), sum(certified_g) from unnest(days) group by 1, 2, 3
  on conflict (org_id, date, region) do update set purchases = purchase_days.purchases + excluded.purchases,
    net_g = purchase_days.net_g + excluded.net_g, certified_g = purchase_days.certified_g + excluded.certified_g;
end;

-- A purchase as it counts towards its day or, with a sign of -1, as it is taken out again.
create function purchase_day(bought purchases, region text, sign integer) returns purchase_days language sql immutable
  return (bought.org_id, bought.date, region, sign, sign * bought.net_g, sign * (bought.net_g * bought.certified_share)::numeric)::purchase_days;

create function count_purchases() returns trigger language plpgsql as $$ begin
  perform add_purchase_days(array(
    select purchase_day(bought, (select region from producers where org_id = bought.org_id and id = bought.producer_id), tg_argv[0]::integer)
    from counted bought where deleted_at is null));
  return null;
end $$;
create trigger count_inserted after insert on purchases referencing new table as counted
  for each statement execute function count_purchases(1);
create trigger count_updated after update on purchases referencing new table as counted
  for each statement execute function count_purchases(1);
create trigger uncount_updated after update on purchases referencing old table as counted
  for each statement execute function count_purchases('-1');

create function move_purchases() returns trigger language plpgsql as $$ begin
  perform add_purchase_days(array(
    select purchase_day(purchases, region, sign) from purchases, (values (old.region, -1), (new.region, 1)) as sides (region, sign)
    where org_id = new.org_id and producer_id = new.id and deleted_at is null));
  return null;
end $$;
create trigger move_purchases after update on producers for each row
  when (old.region is distinct from new.region) execute function move_purchases();

insert into purchase_days
  select (day).org_id, (day).date, (day).region, count(*), sum((day).net_g), sum((day).certified_g)
  from (
    select purchase_day(purchases, region, 1) as day from purchases
    join producers on (producers.org_id, producers.id) = (purchases.org_id, producer_id) where purchases.deleted_at is null offset 0
  ) counted group by 1, 2, 3;
