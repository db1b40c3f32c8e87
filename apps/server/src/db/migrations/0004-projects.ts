export const projectsMigration = `
create extension if not exists pg_trgm;

create table projects (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  name text not null,
  customer_name text not null,
  customer_phone text,
  site_address text,
  status text not null check (status in ('draft', 'quoted', 'approved', 'in_production', 'done')),
  created_by uuid references users on delete set null,
  created_at timestamptz not null,
  updated_at timestamptz(3) not null,
  version integer not null,
  archived_at timestamptz,
  search_text text not null,
  -- The price list from which boq_lines and cut_bars were calculated.
  price_list_revision uuid,
  designs jsonb not null,
  adjustments jsonb not null,
  -- The id of the user who last changed each field.
  field_editors jsonb not null default '{}',
  primary key (company_id, id)
);
create index on projects (company_id, updated_at, id) where archived_at is null;
create index on projects (company_id, updated_at, id) where archived_at is not null;
create index on projects (company_id, status, updated_at, id);
create index on projects using gin (search_text gin_trgm_ops) with (fastupdate = off);
-- The planner chooses between the trigram and the updated_at index by how common the search terms are.
alter table projects alter search_text set statistics 1000;
call isolate_by_company('projects');

-- For the read that shares a statement with the guard. PL/pgSQL plans its query under the role at call time.
create function get_project(owner_company_id uuid, project_id uuid) returns setof projects
language plpgsql rows 1 as $$
begin
  return query select * from projects where company_id = owner_company_id and id = project_id;
end $$;

-- designs, boq_lines and cut_bars are derived from a project, and rewritten with it.
create table designs (
  company_id uuid not null,
  project_id uuid not null,
  id text not null,
  width_mm integer not null,
  depth_mm integer not null,
  height_mm integer not null,
  mount text not null,
  post_count integer not null,
  series_id uuid not null,
  roof_type text not null,
  slat_gap_mm integer,
  color_code text not null,
  finish text not null,
  primary key (company_id, project_id, id),
  foreign key (company_id, project_id) references projects on delete cascade
);
call isolate_by_company('designs');

create table boq_lines (
  company_id uuid not null,
  project_id uuid not null,
  line_index integer not null,
  line_key text not null,
  item_id uuid,
  qty numeric not null,
  unit_price numeric not null,
  line_total numeric not null,
  calc_version text not null,
  primary key (company_id, project_id, line_index),
  foreign key (company_id, project_id) references projects on delete cascade,
  foreign key (company_id, item_id) references catalog_items
);
create index on boq_lines (item_id);
call isolate_by_company('boq_lines');

create table cut_bars (
  company_id uuid not null,
  project_id uuid not null,
  bar_index integer not null,
  line_key text not null,
  item_id uuid not null,
  stock_mm integer not null,
  cuts_mm integer[] not null,
  offcut_mm integer not null,
  primary key (company_id, project_id, bar_index),
  foreign key (company_id, project_id) references projects on delete cascade,
  foreign key (company_id, item_id) references catalog_items
);
create index on cut_bars (item_id);
call isolate_by_company('cut_bars');

-- The latest change of each project. The row outlives its project, so that devices learn of the deletion.
create table project_changes (
  company_id uuid not null references companies on delete cascade,
  project_id uuid not null,
  change_number bigint not null,
  version integer not null,
  primary key (company_id, project_id),
  unique (company_id, change_number)
);
call isolate_by_company('project_changes');

-- Every cursor that a device may hold. The numbers follow the clock, in microseconds, so a database that is
-- restored from a backup never issues a lost number again.
create table issued_change_numbers (
  company_id uuid not null references companies on delete cascade,
  change_number bigint not null,
  primary key (company_id, change_number)
);
call isolate_by_company('issued_change_numbers');

-- Runs at commit, under a lock that is held until the commit ends. Change numbers therefore become visible
-- in order, and a cursor cannot pass a transaction that is still open.
create function record_project_change() returns trigger language plpgsql as $$
declare
  changed_company_id uuid := coalesce(new.company_id, old.company_id);
begin
  perform pg_advisory_xact_lock(hashtext('project_changes'), hashtext(changed_company_id::text));
  with issued as (
    insert into issued_change_numbers (company_id, change_number)
    select companies.id, greatest(
      (extract(epoch from clock_timestamp()) * 1000000)::bigint,
      (select max(change_number) + 1 from project_changes where company_id = changed_company_id)
    )
    -- No row is inserted when the company itself was deleted.
    from companies where companies.id = changed_company_id
    returning company_id, change_number
  )
  insert into project_changes (company_id, project_id, change_number, version)
  select company_id, coalesce(new.id, old.id), change_number, coalesce(new.version, old.version + 1) from issued
  on conflict (company_id, project_id)
    do update set change_number = excluded.change_number, version = excluded.version;
  return null;
end $$;
create constraint trigger record_project_change after insert or update of version or delete on projects
  deferrable initially deferred for each row execute function record_project_change();

-- LIKE is not leakproof, so under row-level security the planner cannot use the trigram index.
-- This function bypasses the policy, and filters by the current company itself.
create function find_project_ids(
  like_patterns text[], required_status text, is_archived boolean, visible_statuses text[], viewer_id uuid,
  cursor_updated_at timestamptz, cursor_id uuid, row_limit integer
) returns setof uuid language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return query execute format(
    'select id from projects
     where company_id = $1 and (archived_at is not null) = $2
       and ($3 is null or status = $3)
       and ($4 is null or status = any($4) or created_by = $5)
       and ($6 is null or (updated_at, id) < ($6, $7)) %s
     order by updated_at desc, id desc limit $8',
    (select string_agg(format('and search_text like %L', pattern), ' ') from unnest(like_patterns) pattern)
  ) using get_current_company_id(), is_archived, required_status, visible_statuses, viewer_id,
    cursor_updated_at, cursor_id, row_limit;
end $$;
revoke execute on function find_project_ids from public;
do $$ begin
  execute format('grant execute on function find_project_ids to %I', get_request_role());
end $$;
`;
