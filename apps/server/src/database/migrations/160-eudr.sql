call create_record_table('supplier_plots', $$
  lot_id uuid not null,
  ref text not null,
  country text not null,
  producer_name text,
  geometry jsonb not null,
  area_ha float8 not null
$$);
create index on supplier_plots (org_id, lot_id);

call create_record_table('supplier_certificates', $$
  lot_id uuid not null,
  standard_id uuid not null,
  number text not null,
  body text not null,
  valid_from date not null,
  valid_until date not null,
  photo_key text
$$);
create index on supplier_certificates (org_id, lot_id);

call create_record_table('overrules', $$
  plot_id uuid not null,
  producer_id uuid,
  result text not null,
  reason text not null,
  photo_keys jsonb not null,
  geometry jsonb not null,
  area_ha float8 not null,
  loss_ha float8 not null,
  protected_ha float8 not null,
  actor_id uuid
$$);
create index on overrules (org_id, plot_id);
create index on overrules (org_id, producer_id);

call create_record_table('statements', $$
  lot_id uuid not null,
  reference_number text not null,
  verification_number text not null
$$);
create index on statements (org_id, lot_id);

-- The operator's forest data, for all organizations.
create table forest_datasets (
  id uuid primary key,
  kind text not null check (kind in ('loss', 'forest', 'protected')),
  name text not null,
  extent jsonb,
  added_at timestamptz not null default now()
);

-- The bytes of datasets and of kept exports, in pieces small enough for a backup to copy many at a time.
create table file_pieces (
  file_id uuid not null,
  position integer not null,
  bytes bytea not null,
  primary key (file_id, position)
);

-- Changes whenever a dataset is added or removed.
create function forest_edition() returns text language sql stable security definer set search_path = public
  return (select md5(string_agg(id::text, '' order by id)) from forest_datasets);

-- What the data showed of a plot or a supplier's plot. It holds for that version of the plot and that edition only.
create table screenings (
  org_id uuid not null,
  plot_id uuid not null,
  plot_version integer not null,
  edition text not null,
  result text not null,
  loss_ha float8 not null,
  protected_ha float8 not null,
  protected_area text,
  datasets jsonb not null,
  screened_on date not null,
  primary key (org_id, plot_id)
);
call confine_to_org('screenings', 'select');

-- Its file is in file_pieces, under the same id.
create table eudr_exports (
  org_id uuid not null,
  id uuid primary key,
  lot_id uuid not null,
  kind text not null,
  file_name text not null,
  media_type text not null,
  plots integer not null,
  user_id uuid,
  at timestamptz not null default now()
);
create index on eudr_exports (org_id, lot_id);
call confine_to_org('eudr_exports', 'select');
