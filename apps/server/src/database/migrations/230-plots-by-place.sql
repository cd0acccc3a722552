-- An import finds the plots that have a shape of its file by their corner.
create index on plots (org_id, west, south);
