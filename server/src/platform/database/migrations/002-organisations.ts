export const organisations = /* sql */ `
  create table organisations (
    id uuid primary key,
    name text not null,
    slug text not null unique,
    default_language text not null,
    languages text[] not null,
    time_zone text not null,
    colour text,
    logo bytea,
    logo_type text,
    logo_id uuid unique,
    -- Null on a paid plan.
    trial_ends_at timestamptz,
    upgrade_requested_at timestamptz,
    created_at timestamptz not null
  );

  -- Mail that an organisation sent through the operator's server.
  create table mail_counts (
    org_id uuid not null references organisations on delete cascade,
    day text not null,
    count integer not null,
    primary key (org_id, day)
  );

  -- An API token is a user without an account, so that it has roles, groups and a name in history.
  create table users (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    source text not null,
    account_id uuid references accounts,
    token_hash bytea unique,
    created_by uuid,
    name text not null,
    -- Name and address, folded, for ordering and searching.
    sort_name text collate "C" not null,
    active boolean not null default true,
    last_seen_at timestamptz,
    primary key (org_id, id),
    unique (account_id, org_id),
    check ((source = 'token') = (account_id is null))
  );
  create index on users (org_id, sort_name);

  create table roles (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null,
    permissions text[] not null,
    primary key (org_id, id)
  );
  create unique index roles_name_taken on roles (org_id, lower(name));

  create table groups (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null,
    is_all_staff boolean not null default false,
    primary key (org_id, id)
  );
  create unique index groups_name_taken on groups (org_id, lower(name));
  create unique index on groups (org_id) where is_all_staff;

  create table user_roles (
    org_id uuid not null,
    user_id uuid not null,
    role_id uuid not null,
    primary key (org_id, user_id, role_id),
    foreign key (org_id, user_id) references users on delete cascade,
    foreign key (org_id, role_id) references roles on delete cascade
  );

  create table group_roles (
    org_id uuid not null,
    group_id uuid not null,
    role_id uuid not null,
    primary key (org_id, group_id, role_id),
    foreign key (org_id, group_id) references groups on delete cascade,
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
  create index on group_members (group_id);

  create view held_roles as
    select org_id, user_id, role_id from user_roles
    union all
    select org_id, user_id, role_id from group_members join group_roles using (org_id, group_id);

  -- Every person with a role is in All staff. A token is only if it was put there.
  create view memberships as
    select org_id, user_id, group_id from group_members
    union all
    select u.org_id, u.id, g.id
    from users u join groups g on g.org_id = u.org_id and g.is_all_staff
    where u.source <> 'token'
      and exists (select from held_roles h where h.org_id = u.org_id and h.user_id = u.id offset 0);

  create table audit_log (
    org_id uuid not null references organisations on delete cascade,
    id bigint generated always as identity,
    at timestamptz not null,
    actor_id uuid,
    action text not null,
    -- Names as they were then, so that an entry outlives what it is about.
    subject text not null,
    details text[] not null,
    primary key (org_id, id),
    foreign key (org_id, actor_id) references users
  );
  create index on audit_log (org_id, subject, at);
  create index on audit_log (org_id, action, id);
`;
