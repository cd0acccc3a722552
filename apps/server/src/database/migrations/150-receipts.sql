alter table purchases add column receipt_no text;
create index on purchases (org_id, receipt_no) where receipt_no is not null;
