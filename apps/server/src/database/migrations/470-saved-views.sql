call create_record_table('saved_views', $$
  list text not null,
  name text not null,
  query text,
  owner_id uuid,
  is_for_all boolean not null
$$);
