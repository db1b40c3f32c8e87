export const accountsMigration = `
alter table members add unique (company_id, id);

-- One row for each invited member. Resending replaces the row, and with it the earlier links.
create table invitations (
  company_id uuid not null,
  id uuid not null default gen_random_uuid(),
  member_id uuid not null,
  invited_by uuid references users on delete set null,
  language text not null check (language in ('he', 'en')),
  expires_at timestamptz not null,
  -- Each delivery attempt adds a link, because an attempt that timed out may still have been delivered.
  token_hashes text[] not null default '{}',
  primary key (company_id, id),
  unique (company_id, member_id),
  foreign key (company_id, member_id) references members (company_id, id) on delete cascade
);
create index on invitations using gin (token_hashes);
call isolate_by_company('invitations');

create table password_resets (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on password_resets (user_id);

create table throttle_counters (
  key text primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);
`;
