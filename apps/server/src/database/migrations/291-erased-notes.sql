-- A purchase's correction keeps its own reason, for those who may read it. The ledger had a copy for everyone.
update lot_events set note = null where kind = 'correction' and note is not null and lot_id in (select lot_id from purchases);

update lot_events event set note = '—'
from purchases join erasures on (erasures.org_id, erasures.id) = (purchases.org_id, purchases.producer_id)
where (event.org_id, event.lot_id) = (purchases.org_id, purchases.lot_id)
  and event.kind in ('write_off', 'reverse', 'cancel', 'release') and event.note is not null;

-- The ledger stays append-only for requests, except that an erasure may blank a note.
grant update on lot_events to trace_app;
create function only_blank_note() returns trigger language plpgsql as $$
declare bookkeeping text[] := '{note, step, version, updated_at, editor, editor_base}';
begin
  if new.note is distinct from '—' or to_jsonb(new) - bookkeeping <> to_jsonb(old) - bookkeeping then
    raise insufficient_privilege using message = 'permission denied: the ledger is append-only';
  end if;
  return new;
end $$;
create trigger only_blank_note before update on lot_events for each row
  when (current_user = 'trace_app') execute function only_blank_note();
