export const forms = /* sql */ `
  create table forms (
    org_id uuid not null references organisations on delete cascade,
    -- Unique by itself, since a public link names no organisation.
    id uuid not null unique default gen_random_uuid(),
    name text not null,
    prefix text not null,
    inbox_id uuid not null,
    settings jsonb not null,
    is_archived boolean not null default false,
    -- The draft.
    revision integer not null default 1,
    definition jsonb not null,
    workflow jsonb not null,
    -- Kept beside the definition, so that listing forms reads none of them.
    languages jsonb not null generated always as (definition -> 'languages') stored,
    version integer not null default 0,
    published_revision integer,
    published_keys jsonb not null default '[]',
    updated_at timestamptz not null,
    primary key (org_id, id),
    foreign key (org_id, inbox_id) references inboxes
  );

  create table form_versions (
    org_id uuid not null,
    form_id uuid not null,
    version integer not null,
    definition jsonb not null,
    workflow jsonb not null,
    published_by uuid not null,
    published_at timestamptz not null,
    primary key (org_id, form_id, version),
    foreign key (org_id, form_id) references forms on delete cascade,
    foreign key (org_id, published_by) references users
  );
`;
