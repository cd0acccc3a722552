-- Lower case without accents, as on devices. Most text has none, and is spared the slow part.
create function fold(given text) returns text language sql immutable parallel safe
  return lower(case when octet_length(given) = length(given) then given
    else regexp_replace(normalize(given, nfd), '[\u0300-\u036f]', '', 'g') end);

alter table producers add column search text collate "C" generated always as (fold(name || ' ' || code)) stored;

-- The two lists that are too long to sort for each page.
create index on purchases (org_id, date);
create index on lots (org_id, made_at);
