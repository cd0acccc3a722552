alter table producers add column card text;
