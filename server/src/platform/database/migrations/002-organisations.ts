export const organisations = /* sql */ `
  create table organisations (
    id uuid primary key,
    name text not null,
    slug text not null unique,
    default_language text not null,
    languages text[] not null,
    time_zone text not null,
    trial_ends_at timestamptz,
    created_at timestamptz not null
  );

  create table users (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    account_id uuid not null references accounts,
    name text not null,
    last_seen_at timestamptz,
    primary key (org_id, id),
    unique (account_id, org_id)
  );

  create table roles (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null,
    permissions text[] not null,
    primary key (org_id, id)
  );

  create table groups (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null,
    primary key (org_id, id)
  );

  create table user_roles (
    org_id uuid not null,
    user_id uuid not null,
    role_id uuid not null,
    primary key (org_id, user_id, role_id),
    foreign key (org_id, user_id) references users on delete cascade,
    foreign key (org_id, role_id) references roles on delete cascade
  );

  create table group_members (
    org_id uuid not null,
    user_id uuid not null,
    group_id uuid not null,
    primary key (org_id, user_id, group_id),
    foreign key (org_id, user_id) references users on delete cascade,
    foreign key (org_id, group_id) references groups on delete cascade
  );
`;
