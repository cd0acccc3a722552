-- Lower case without accents, as on devices. Most text has none, and is spared the slow part.
-- From Postgres 17 a collation lowers letters such as Ɔ whatever the server's locale.
do $$ begin execute format($create$
  create function fold(given text) returns text language sql immutable parallel safe
    return case when octet_length(given) = length(given) then lower(given collate "C") collate "default"
      else lower(regexp_replace(normalize(given, nfd), '[\u0300-\u036f]', '', 'g') collate %I) collate "default" end
  $create$, coalesce((select collname from pg_collation where collname = 'pg_c_utf8'), 'default'));
end $$;

alter table producers add column search text collate "C" generated always as (fold(name || ' ' || code)) stored;

-- The two lists that are too long to sort for each page.
create index on purchases (org_id, date);
create index on lots (org_id, made_at);
