export const documents = /* sql */ `
-- Those that a Word template holds.
alter table integrations add placeholders text[] not null default '{}';

create table documents (
  org_id uuid not null,
  submission_id uuid not null,
  key text not null,
  format text not null,
  name text not null,
  type text not null,
  created_at timestamptz not null,
  primary key (org_id, submission_id, key),
  foreign key (org_id, submission_id) references submissions on delete cascade
);

create unlogged table running_exports (org_id uuid not null, id uuid not null, share real not null, primary key (org_id, id));
`;
