export const encryption = /* sql */ `
-- With one, "answers" holds only those that are readable for routing.
alter table submissions add ciphertext text;
create index on submissions (org_id, inbox_id) where ciphertext is not null;
alter table uploads add is_sealed boolean not null default false;

create table encryption_keys (
  org_id uuid not null references organisations on delete cascade,
  serial bigint generated always as identity,
  recipient text not null,
  challenge text not null,
  proof_hash text not null,
  -- The private keys before it, encrypted to it.
  earlier text,
  is_exposed boolean not null default false,
  primary key (org_id, serial)
);

create table key_holders (
  org_id uuid not null,
  id uuid not null default gen_random_uuid(),
  user_id uuid not null,
  recipient text not null,
  device text not null,
  -- The private keys, encrypted to the device. Null while it is only asking.
  wrapped text,
  primary key (org_id, id),
  unique (org_id, user_id, recipient),
  foreign key (org_id, user_id) references users on delete cascade
);
`;
