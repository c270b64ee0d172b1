export const workflow = /* sql */ `
  create table integrations (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null,
    kind text not null,
    config jsonb not null,
    -- Encrypted under the operator's secret.
    sealed_secrets bytea not null,
    secret_names text[] not null,
    file bytea,
    plugin jsonb,
    primary key (org_id, id)
  );
  create unique index integrations_name_taken on integrations (org_id, lower(name));
  create unique index one_mail_server_name_taken on integrations (org_id) where kind = 'smtp';

  -- What a call sends is fixed at its first attempt, and kept until it has worked.
  create table calls (
    org_id uuid not null,
    submission_id uuid not null,
    key text not null,
    prepared json not null,
    primary key (org_id, submission_id, key),
    foreign key (org_id, submission_id) references submissions on delete cascade
  );

  create table workers (pool_id text primary key, seen_at timestamptz not null);
`;
