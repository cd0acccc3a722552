alter table plots add column photo_key text;
create index on producers (org_id, photo_key) where photo_key is not null;
