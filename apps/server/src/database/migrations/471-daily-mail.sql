alter table users add column mail_language text;

-- The last day on which each user's mail was seen to, so that several servers send it once.
create table daily_mails (org_id uuid not null, user_id uuid not null, day date not null, primary key (org_id, user_id));
