alter table projects add column is_public boolean not null default false;
alter table premiums add column is_public boolean not null default false;
