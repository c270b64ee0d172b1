export const signIn = /* sql */ `
  create table accounts (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    language text
  );

  create table sign_in_codes (
    id uuid primary key default gen_random_uuid(),
    email text not null,
    hash bytea not null,
    tries integer not null default 0,
    created_at timestamptz not null
  );
  create index on sign_in_codes (email);
  create index on sign_in_codes (created_at);

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null references accounts on delete cascade,
    generation integer not null default 1,
    device text not null,
    -- Each of these has the sign-in in its audit log.
    entered_org_ids uuid[] not null default '{}',
    refreshed_at timestamptz not null
  );
  create index on sessions (account_id);
`;
