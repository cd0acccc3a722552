alter table shipments add column taken_back_at timestamptz;

update shipments set taken_back_at = (
  select min(event.at) from shipments sent
    join lot_events event on event.org_id = sent.org_id and event.lot_id = sent.lot_id
  where sent.id = shipments.id and sent.direction = 'out' and event.kind = 'cancel' and event.created_at > sent.created_at)
where state = 'refused';
