alter table commodities add column hs_code text;
