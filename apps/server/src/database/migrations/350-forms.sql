call create_record_table('forms', $$
  name text not null,
  about text not null,
  family_id uuid not null,
  previous_id uuid,
  edition integer,
  state text not null,
  definition jsonb not null,
  question_count integer not null
$$);
create index on forms (org_id, family_id);

call create_record_table('submissions', $$
  form_id uuid not null,
  family_id uuid not null,
  producer_id uuid,
  plot_id uuid,
  facility_id uuid,
  partner_org_id uuid,
  supplier_name text,
  date date not null,
  user_id uuid,
  filled_at text not null,
  form_language text,
  answers_open jsonb not null,
  answers_commercial jsonb not null,
  answers_personal jsonb not null,
  answers_confidential jsonb not null,
  corrected_at timestamptz,
  reason text
$$);
call confine_to_sections('submissions');
-- An export reads a form's submissions in this order.
create index on submissions (org_id, family_id, date, id);
create index on submissions (org_id, producer_id);
create index on submissions (org_id, facility_id);
