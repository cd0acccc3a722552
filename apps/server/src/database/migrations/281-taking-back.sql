alter table standings add column retraction text;

-- A certificate that was archived before its end had counted as never recorded.
alter table certificates add column mistake boolean not null default false;
update certificates set mistake = true where deleted_at::date <= valid_until;
