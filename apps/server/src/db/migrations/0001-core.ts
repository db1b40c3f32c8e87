export const coreMigration = `
-- Roles are cluster-wide, and a login can only grant a role that it created, so each login has its own.
create function get_request_role() returns text language sql stable
  as $$ select left('pergola_request_' || session_user, 63) $$;

do $$
begin
  begin
    execute format('create role %I nologin', get_request_role());
    execute format('grant %I to session_user', get_request_role());
  exception when duplicate_object or unique_violation then null;
  end;
  execute format('grant usage on schema public to %I', get_request_role());
end $$;

-- A finished transaction leaves the setting as an empty string.
create function get_current_company_id() returns uuid language sql stable
  as $$ select nullif(current_setting('pergola.company_id', true), '')::uuid $$;

create function enter_company(company_id uuid) returns void language plpgsql as $$
begin
  perform set_config('pergola.company_id', company_id::text, true), set_config('role', get_request_role(), true);
end $$;

-- Gives the request role access to the current company's rows of a table, and no others.
create procedure isolate_by_company(table_name regclass, company_column text default 'company_id')
language plpgsql as $$
begin
  execute format('alter table %s enable row level security', table_name);
  execute format('create policy company_isolation on %s using (%I = get_current_company_id())', table_name, company_column);
  execute format('grant select, insert, update, delete on %s to %I', table_name, get_request_role());
end $$;

create table users (
  id uuid primary key,
  email text not null unique,
  name text not null,
  language text not null check (language in ('he', 'en')),
  password_hash text not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- The generation of the newest refresh token.
  generation integer not null default 0,
  refreshed_at timestamptz not null
);
create index on sessions (user_id);

create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  logo_url text,
  dealer_number text not null default '',
  address text not null default '',
  phone text not null default '',
  currency text not null default 'ILS',
  time_zone text not null default 'Asia/Jerusalem',
  default_vat_pct numeric not null default 18 check (default_vat_pct between 0 and 30),
  next_quote_no integer not null default 1 check (next_quote_no > 0)
);
call isolate_by_company('companies', 'id');

create table roles (
  id uuid primary key,
  company_id uuid not null references companies on delete cascade,
  name text not null,
  permissions text[] not null,
  is_system boolean not null,
  system_key text check (is_system = (system_key is not null)),
  unique (company_id, id),
  unique (company_id, system_key)
);
call isolate_by_company('roles');

create table members (
  id uuid primary key default gen_random_uuid(),
  company_id uuid not null references companies on delete cascade,
  user_id uuid references users on delete set null,
  role_id uuid not null,
  status text not null check (status in ('invited', 'active', 'removed')),
  email text not null,
  -- Foreign keys ignore row-level security, so they include the company.
  foreign key (company_id, role_id) references roles (company_id, id),
  unique (company_id, email),
  unique (user_id, company_id)
);
call isolate_by_company('members');

alter table users enable row level security;
create policy company_isolation on users using (exists (select from members where members.user_id = users.id));
do $$ begin
  execute format('grant select (id, email, name, language) on users to %I', get_request_role());
end $$;

create table entitlements (
  company_id uuid primary key references companies on delete cascade,
  active boolean not null,
  plan text not null check (plan in ('monthly', 'yearly')),
  trial boolean not null,
  expires_at timestamptz not null,
  will_renew boolean not null,
  source text not null check (source in ('apple', 'google', 'operator'))
);
call isolate_by_company('entitlements');

create table idempotency_keys (
  company_id uuid not null references companies on delete cascade,
  key text not null,
  request_hash text not null,
  response json,
  created_at timestamptz not null default now(),
  primary key (company_id, key)
);
call isolate_by_company('idempotency_keys');

create table history_entries (
  id bigint primary key generated always as identity,
  company_id uuid not null references companies on delete cascade,
  project_id uuid,
  user_id uuid references users on delete set null,
  action text not null,
  details jsonb not null,
  created_at timestamptz not null default now()
);
create index on history_entries (company_id, project_id, id);
call isolate_by_company('history_entries');

-- The guard's one query. It returns no row for an ended session, a row of nulls for a user with no
-- matching membership, and otherwise a row per membership. It enters the company when there is exactly one.
create function authorize_member(session_id uuid, requested_company_id uuid, request_time timestamptz)
returns table (member_id uuid, company_id uuid, permissions text[], is_owner boolean, is_entitled boolean)
language plpgsql rows 1 as $$
declare
  row_count integer := 0;
begin
  for member_id, company_id, permissions, is_owner, is_entitled in
    select m.id, m.company_id, r.permissions, r.system_key is not distinct from 'owner',
      coalesce(e.active and e.expires_at > request_time, false)
    from sessions s
    left join members m on m.user_id = s.user_id and m.status = 'active'
      and (requested_company_id is null or m.company_id = requested_company_id)
    left join roles r on r.id = m.role_id
    left join entitlements e on e.company_id = m.company_id
    where s.id = session_id
  loop
    row_count := row_count + 1;
    return next;
  end loop;
  perform enter_company(case when row_count = 1 then company_id end);
end $$;

-- The request role has no access to the job queue's own tables.
create function enqueue_job(job_name text, payload json, run_at timestamptz) returns void
language sql security definer set search_path = pg_catalog
  as $$ select graphile_worker.add_job(job_name, payload, run_at => run_at) $$;
revoke execute on function enqueue_job from public;
do $$ begin
  execute format('grant execute on function enqueue_job to %I', get_request_role());
end $$;
`;
