export const casework = /* sql */ `
alter table organisations add calendar jsonb not null default '{"weekdays": [1, 2, 3, 4, 5], "closedDates": []}';
alter table forms add retention_days integer;
alter table documents add is_shared boolean not null default false;

-- That of the first private link, so that sending again gives the same reply.
alter table receipts add case_key uuid not null default gen_random_uuid();

alter table submissions
  -- The secret part of the private link. Null once it is revoked.
  add case_key uuid,
  -- When it entered its status.
  add entered_at timestamptz not null default now(),
  -- A clerk entered it for someone.
  add on_behalf boolean not null default false,
  -- All values of an encrypted item, once staff have changed any.
  add amendment text;

create index on submissions (org_id, inbox_id, submitted_at, serial) where progress ? 'needsRecheck';
create index on submissions (form_id, closed_at) where closed_at is not null;
`;
