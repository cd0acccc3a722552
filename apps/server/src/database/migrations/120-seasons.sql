call create_record_table('seasons', $$
  name text not null,
  starts date not null,
  ends date not null check (ends >= starts)
$$);
