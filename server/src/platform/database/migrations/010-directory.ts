export const directory = /* sql */ `
create table directories (
  org_id uuid primary key references organisations on delete cascade,
  type text not null,
  enabled_for text not null,
  -- With its secret, so encrypted under the operator's.
  sealed_settings bytea not null
);

-- A distinguished name, or a value of an OpenID provider's claim.
alter table groups add directory_dn text;

alter table users
  add directory_id text,
  -- The directory deactivated them, and so may reactivate them.
  add is_suspended boolean not null default false,
  add sealed_refresh_token bytea,
  -- A directory's sign-in must not change the account, which other organisations share.
  add own_language text;
create unique index on users (org_id, directory_id);

-- Such a session is good in that organisation only.
alter table sessions add directory_org_id uuid, add started_at timestamptz not null default now();
create index on sessions (directory_org_id) where directory_org_id is not null;

create table password_tries (org_id uuid not null references organisations on delete cascade, who text not null, at timestamptz not null);
create index on password_tries (org_id, who);

create table ntlm_challenges (org_id uuid not null, id uuid primary key, challenge bytea not null, expires_at timestamptz not null);
`;
