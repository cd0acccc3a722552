alter table organizations add column modules_withheld jsonb not null default '[]';

-- In the database, so that every server process counts towards the same limit.
create table rate_limits (key text primary key, count integer not null, resets_at timestamptz not null);

create table stytch_organizations (org_id uuid primary key, stytch_id text not null unique);

-- What this server and Stytch last agreed on for each member.
create table stytch_members (
  org_id uuid not null,
  user_id uuid not null,
  member_id text not null unique,
  email text not null,
  roles jsonb not null,
  agreed_at timestamptz not null,
  primary key (org_id, user_id)
);
