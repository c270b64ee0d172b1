export const inboxes = /* sql */ `
  create table inboxes (
    org_id uuid not null references organisations on delete cascade,
    id uuid not null default gen_random_uuid(),
    name text not null,
    columns jsonb not null default '[]',
    -- When its owners were last told that actions are failing.
    alerted_at timestamptz,
    created_at timestamptz not null,
    primary key (org_id, id)
  );
  create unique index inboxes_name_taken on inboxes (org_id, lower(name));

  create table inbox_owners (
    org_id uuid not null,
    inbox_id uuid not null,
    group_id uuid not null,
    primary key (org_id, group_id, inbox_id),
    foreign key (org_id, inbox_id) references inboxes on delete cascade,
    foreign key (org_id, group_id) references groups on delete cascade
  );
`;
