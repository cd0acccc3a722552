alter table reworks add column lot_ids jsonb not null default '[]';
