create table webhooks (
  org_id uuid not null,
  id uuid not null,
  url text not null,
  records jsonb not null,
  secret text not null,
  created_at timestamptz not null default now(),
  ended_at timestamptz,
  -- Its receiver answered 410.
  is_gone boolean not null default false,
  primary key (org_id, id)
);
call confine_to_org('webhooks', 'select, insert, update');

-- The outbox, which is also the log. A row is written in the transaction of the change that it announces.
create table webhook_deliveries (
  org_id uuid not null,
  id uuid not null,
  webhook_id uuid not null,
  type text not null,
  body text not null,
  created_at timestamptz not null,
  state text not null default 'waiting',
  due_at timestamptz default now(),
  attempts jsonb not null default '[]',
  primary key (org_id, id)
);
create index on webhook_deliveries (org_id, webhook_id, created_at, id);
create index on webhook_deliveries (webhook_id, due_at) where state = 'waiting';
create index on webhook_deliveries (created_at);
call confine_to_org('webhook_deliveries', 'select, insert, update');
