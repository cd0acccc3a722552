alter table erasures add column sent_notes jsonb;
grant update on erasures to trace_app;
