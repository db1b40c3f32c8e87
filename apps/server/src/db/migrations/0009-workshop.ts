export const workshopMigration = `
create table rack_settings (
  company_id uuid primary key references companies on delete cascade,
  min_offcut_mm integer not null check (min_offcut_mm > 0)
);
call isolate_by_company('rack_settings');

-- The code and names are copied, because stock outlives its price-list item.
create table rack_items (
  company_id uuid not null references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  item_id uuid not null,
  code text not null,
  name_he text not null,
  name_en text not null,
  -- JSON null for an uncoated profile, so that the unique key applies to it.
  coating jsonb not null,
  length_mm integer not null check (length_mm > 0),
  is_offcut boolean not null,
  count integer not null check (count >= 0),
  primary key (company_id, id),
  unique (company_id, item_id, coating, length_mm, is_offcut)
);
call isolate_by_company('rack_items');

create table job_dates (
  company_id uuid not null references companies on delete cascade,
  project_id uuid not null,
  due_on date not null,
  installation_on date,
  primary key (company_id, project_id),
  foreign key (company_id, project_id) references projects (company_id, id) on delete cascade
);
call isolate_by_company('job_dates');

create table work_orders (
  company_id uuid not null references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  project_id uuid not null,
  number integer not null,
  status text not null check (status in ('in_production', 'done', 'cancelled')),
  -- These three describe the current revision.
  revision integer not null,
  quote_id uuid not null,
  piece_count integer not null,
  finished_at timestamptz,
  primary key (company_id, id),
  unique (company_id, number),
  foreign key (company_id, project_id) references projects (company_id, id) on delete cascade,
  foreign key (company_id, quote_id) references quotes (company_id, id) on delete cascade
);
create unique index one_work_order_per_project on work_orders (company_id, project_id) where status <> 'cancelled';
call isolate_by_company('work_orders');

create table work_order_revisions (
  company_id uuid not null references companies on delete cascade,
  work_order_id uuid not null,
  revision integer not null,
  quote_number integer not null,
  issued_at timestamptz not null,
  content jsonb not null,
  changes jsonb,
  primary key (company_id, work_order_id, revision),
  foreign key (company_id, work_order_id) references work_orders (company_id, id) on delete cascade
);
call isolate_by_company('work_order_revisions');

create function refuse_revision_update() returns trigger language plpgsql as $$
begin
  raise exception 'Revision % of work order % is frozen', old.revision, old.work_order_id
    using errcode = 'integrity_constraint_violation';
end $$;
create trigger freeze_revision before update on work_order_revisions
  for each row execute function refuse_revision_update();

create table batches (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  number integer not null,
  status text not null check (status in ('planning', 'failed', 'ready', 'finished', 'cancelled')),
  created_at timestamptz not null,
  uses_other_stock_lengths boolean not null,
  -- Above 1, the batch has bars even while it is being planned.
  revision integer not null default 1,
  progress_pct integer not null default 0,
  -- Renewed by the server that is planning the batch. Once it is stale, any server may take over.
  heartbeat_at timestamptz,
  attempt_count integer not null default 0,
  result jsonb,
  items jsonb not null default '[]',
  ordered_at timestamptz,
  -- The purchase list at ordered_at.
  ordered_lines jsonb,
  -- Stored so that the board need not calculate every batch's purchase list.
  has_purchase_changes boolean not null default false,
  primary key (company_id, id),
  unique (company_id, number),
  check ((ordered_at is null) = (ordered_lines is null))
);
call isolate_by_company('batches');

create table batch_work_orders (
  company_id uuid not null references companies on delete cascade,
  batch_id uuid not null,
  work_order_id uuid not null,
  primary key (company_id, batch_id, work_order_id),
  foreign key (company_id, batch_id) references batches (company_id, id) on delete cascade,
  foreign key (company_id, work_order_id) references work_orders (company_id, id) on delete cascade
);
create index on batch_work_orders (company_id, work_order_id);
call isolate_by_company('batch_work_orders');

create table saw_bars (
  company_id uuid not null references companies on delete cascade,
  id uuid not null default gen_random_uuid(),
  sequence bigint not null generated always as identity,
  work_order_id uuid,
  batch_id uuid,
  status text not null default 'planned' check (status in ('planned', 'cut', 'settled', 'withdrawn')),
  item_id uuid not null,
  coating jsonb not null,
  source text not null check (source in ('new', 'rack-bar', 'rack-offcut')),
  -- A planned or cut bar reserves one piece of this rack item.
  rack_item_id uuid,
  stock_mm integer not null,
  end_trim_mm integer not null,
  pieces jsonb not null,
  is_recut boolean not null,
  primary key (company_id, id),
  foreign key (company_id, work_order_id) references work_orders (company_id, id) on delete cascade,
  foreign key (company_id, batch_id) references batches (company_id, id) on delete cascade,
  foreign key (company_id, rack_item_id) references rack_items (company_id, id) on delete cascade,
  check (num_nonnulls(work_order_id, batch_id) = 1),
  check ((source = 'new') = (rack_item_id is null))
);
create index on saw_bars (company_id, work_order_id);
create index on saw_bars (company_id, batch_id);
create index on saw_bars (company_id, status);
call isolate_by_company('saw_bars');
`;
