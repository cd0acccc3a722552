create index on exceptions (org_id, kind);
create index on exceptions (org_id, purchase_id) where purchase_id is not null;
create index on exceptions (org_id, producer_id) where producer_id is not null;
