alter table credit_books add column pools jsonb not null default '[]';
