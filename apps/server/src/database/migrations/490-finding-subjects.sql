alter table findings add column subject_label text;

-- Both the audited organization's row and the auditing body's get it. Nothing comes back of an erased producer.
update findings set subject_label = coalesce(
  (select code from producers where org_id = findings.audited_org_id and id = findings.producer_id and consent),
  (select name from facilities where org_id = findings.audited_org_id and id = findings.facility_id)
);
