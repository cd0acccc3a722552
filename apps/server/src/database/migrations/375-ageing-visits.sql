-- A planned visit that was made or taken out ages off devices, as an inspection does.
set constraints all immediate;
alter table planned_visits disable trigger user;
update planned_visits stored
set over_on = coalesce(done_on, (deleted_at at time zone (select time_zone from organizations where id = stored.org_id))::date);
alter table planned_visits enable trigger user;
