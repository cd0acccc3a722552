call create_record_table('suppliers', $$
  name text not null,
  country text,
  address text,
  email text,
  partner_org_id uuid,
  certificates jsonb not null default '[]',
  plots_id uuid,
  plot_count integer not null default 0,
  plots_on date,
  merged_into uuid
$$);

alter table lots add column supplier_id uuid;
create index on lots (org_id, supplier_id) where supplier_id is not null;
alter table submissions add column supplier_id uuid;
alter table supplier_plots alter column lot_id drop not null, add column file_id uuid;
create index on supplier_plots (org_id, file_id) where file_id is not null;

-- Each partner that has shipped becomes a supplier. So does each typed name, under its commonest spelling.
insert into suppliers (org_id, id, step, created_at, updated_at, version, editor_base, name, country, partner_org_id)
  select sent.org_id, md5(sent.org_id::text || partner_org_id::text)::uuid, min(sent.step), min(sent.created_at),
    min(sent.created_at), 1, 0, seller.name, seller.country, partner_org_id
  from shipments sent join organizations seller on seller.id = partner_org_id
  where direction = 'in' group by sent.org_id, partner_org_id, seller.name, seller.country;
insert into suppliers (org_id, id, step, created_at, updated_at, version, editor_base, name)
  select org_id, md5(org_id::text || lower(supplier))::uuid, min(step), min(created_at), min(created_at), 1, 0,
    mode() within group (order by supplier)
  from lots where made_by = 'intake' group by org_id, lower(supplier);

update lots set supplier_id = md5(org_id::text || lower(supplier))::uuid where made_by = 'intake';
update lots set supplier_id = md5(sent.org_id::text || partner_org_id::text)::uuid
  from shipments sent where (sent.org_id, received_lot_id) = (lots.org_id, lots.id);

update suppliers set (plots_id, plot_count, plots_on) = (latest.id, latest.plots, latest.made_at::date)
  from (
    select distinct on (lots.org_id, supplier_id) lots.org_id, supplier_id, lots.id, made_at, count(*) as plots
    from lots join supplier_plots plot on (plot.org_id, lot_id) = (lots.org_id, lots.id) and plot.deleted_at is null
    group by lots.org_id, lots.id order by lots.org_id, supplier_id, made_at desc
  ) latest where (latest.org_id, supplier_id) = (suppliers.org_id, suppliers.id);
update suppliers set certificates = coalesce((
  select jsonb_agg(latest) from (
    select distinct on (standard_id) standard_id, number, body, valid_from, valid_until
    from supplier_certificates held join lots on (lots.org_id, lots.id) = (held.org_id, lot_id)
    where (lots.org_id, supplier_id) = (suppliers.org_id, suppliers.id) order by standard_id, valid_until desc) latest), '[]');

call create_record_table('invitations', $$
  invitee text not null,
  name text not null,
  supplier_id uuid,
  form_id uuid,
  expires date not null,
  secret_hash text not null unique,
  joined_org_id uuid,
  joined_name text,
  joined_code text
$$);
create index on invitations (org_id, supplier_id);

call create_record_table('supplier_requests', $$
  direction text not null,
  supplier_id uuid,
  partner_org_id uuid,
  buyer_name text not null,
  topic text not null,
  text text,
  due date,
  state text not null,
  answer text
$$);
create index on supplier_requests (org_id, supplier_id);

call create_record_table('documents', $$
  about text not null,
  facility_id uuid,
  producer_id uuid,
  plot_id uuid,
  lot_id uuid,
  shipment_id uuid,
  supplier_id uuid,
  kind text not null,
  title text,
  file_key text,
  extension text not null,
  valid_from date,
  valid_until date,
  remind_days integer not null,
  travels boolean not null
$$);
call confine_to_sections('documents');
create index on documents (org_id, about);
create index on documents (org_id, producer_id) where producer_id is not null;
create index on documents (org_id, lot_id) where lot_id is not null;
create index on documents (org_id, shipment_id) where shipment_id is not null;
create index on documents (org_id, supplier_id) where supplier_id is not null;
