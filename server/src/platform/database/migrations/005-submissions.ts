export const submissions = /* sql */ `
  create table reference_counters (
    org_id uuid not null references organisations on delete cascade,
    -- Year and prefix, as in 2027-CLM.
    series text not null,
    last_number integer not null,
    primary key (org_id, series)
  );

  -- The check makes a quota hold under racing submissions.
  create table form_counts (
    org_id uuid not null,
    form_id uuid not null,
    received integer not null,
    quota integer check (received <= quota),
    primary key (org_id, form_id),
    foreign key (org_id, form_id) references forms
  );

  -- What was answered to each submission's id. It holds no answer, so it can outlive the item.
  create table receipts (
    org_id uuid not null,
    id uuid not null,
    request_hash bytea not null,
    reference text not null,
    primary key (org_id, id)
  );

  create table submissions (
    org_id uuid not null,
    id uuid not null,
    -- Orders items that arrive in the same instant.
    serial bigint generated always as identity,
    form_id uuid not null,
    version integer not null,
    workflow_version integer not null,
    inbox_id uuid not null,
    reference text not null,
    language text not null,
    answers jsonb not null,
    respondent jsonb,
    search_text text not null,
    status text not null,
    assignee_id uuid,
    unread boolean not null default true,
    action_failed boolean not null default false,
    revision integer not null default 1,
    writes integer not null default 1,
    progress jsonb not null,
    -- When the first timer of its status passes.
    due_at timestamptz,
    submitted_at timestamptz not null,
    -- When it reached the final status that it is in.
    closed_at timestamptz,
    primary key (org_id, id),
    foreign key (org_id, form_id, version) references form_versions,
    foreign key (org_id, inbox_id) references inboxes,
    foreign key (org_id, assignee_id) references users
  );
  create index on submissions (org_id, assignee_id, inbox_id, submitted_at, serial)
    where assignee_id is not null;
  -- Only the primary key and partial indexes may start with org_id. Without statistics the
  -- planner would use any such index for lookups by id, and cache that plan.
  create index on submissions (inbox_id, org_id, submitted_at, serial);
  create index on submissions (form_id, submitted_at);
  create index on submissions (inbox_id, org_id, status, submitted_at, serial);
  create index on submissions (inbox_id, org_id, submitted_at, serial) where unread;

  create table uploads (
    org_id uuid not null,
    id uuid not null,
    form_id uuid not null,
    size integer not null,
    submission_id uuid,
    primary key (org_id, id)
  );
  create index on uploads (submission_id);

  create table history (
    org_id uuid not null,
    submission_id uuid not null,
    serial bigint generated always as identity,
    at timestamptz not null,
    -- The item's revision once this had happened.
    revision integer not null default 1,
    actor_id uuid,
    event jsonb not null,
    primary key (org_id, submission_id, serial),
    foreign key (org_id, submission_id) references submissions on delete cascade,
    foreign key (org_id, actor_id) references users
  );
`;
