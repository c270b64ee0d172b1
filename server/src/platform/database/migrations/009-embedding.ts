export const embedding = /* sql */ `
alter table organisations add designer_origins text[] not null default '{}';

create table designer_links (
  org_id uuid not null,
  ticket_hash bytea primary key,
  user_id uuid not null,
  origin text not null,
  expires_at timestamptz not null,
  foreign key (org_id, user_id) references users on delete cascade
);
`;
