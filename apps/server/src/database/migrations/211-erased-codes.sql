alter table erasures add column code_digest uuid;
