export const casework = /* sql */ `
alter table organisations add calendar jsonb not null default '{"weekdays": [1, 2, 3, 4, 5], "closedDates": []}';
alter table forms add retention_days integer;
alter table documents add is_shared boolean not null default false;

-- The initial case key, so that a repeated submission gets the same response.
alter table receipts add case_key uuid not null default gen_random_uuid();

alter table submissions
  -- The secret in the case link. Null if the link is revoked.
  add case_key uuid,
  -- When the item entered its current status.
  add entered_at timestamptz not null default now(),
  -- True for paper entry by a clerk.
  add on_behalf boolean not null default false,
  -- Ciphertext of an encrypted item's current values. Null until they are amended.
  add amendment text;

create index on submissions (inbox_id, org_id, submitted_at, serial) where progress ? 'needsRecheck';
create index on submissions (form_id, closed_at) where closed_at is not null;
`;
