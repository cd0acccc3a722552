-- As on devices, a search takes no notice of apostrophes, so that N'Guessan, N’Guessan and nguessan find each other.
create function search_key(given text) returns text language sql immutable parallel safe
  return translate(fold(given), '''`´‘’ʻʼ', '');

alter table producers drop column search;
alter table producers add column search text collate "C" generated always as (search_key(name || ' ' || code)) stored;
