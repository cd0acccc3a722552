-- What is wrong with the boundaries of an organization's plots, as of one step of its feed.
create table shape_checks (org_id uuid primary key, step bigint not null);
call confine_to_org('shape_checks', 'select');

create table shape_flaws (
  org_id uuid not null,
  plot_id uuid not null,
  kind text not null,
  other_plot_id uuid,
  ha float8
);
create index on shape_flaws (org_id, plot_id);
call confine_to_org('shape_flaws', 'select');
