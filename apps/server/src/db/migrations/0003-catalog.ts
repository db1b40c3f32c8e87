export const catalogMigration = `
create table price_lists (
  company_id uuid primary key references companies on delete cascade,
  -- Random, so that neither a rollback nor a restored backup can reuse a revision that a cache holds.
  revision uuid not null default gen_random_uuid(),
  end_trim_mm integer not null,
  permit_max_area_m2 integer not null,
  permit_min_open_pct integer not null,
  completed_setup_steps text[] not null default '{}'
);
call isolate_by_company('price_lists');

create table catalog_items (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  code text not null,
  name_he text not null,
  name_en text not null,
  category text not null check (category in ('profiles', 'accessories', 'fasteners', 'finishes', 'services')),
  unit text not null check (unit in ('m', 'pc', 'set', 'm2', 'kg')),
  stock_length_mm integer check (stock_length_mm > 0),
  other_stock_lengths_mm integer[] not null,
  section jsonb,
  unit_weight_kg numeric check (unit_weight_kg >= 0),
  unit_price numeric(14, 2) not null check (unit_price >= 0),
  is_retired boolean not null,
  primary key (company_id, id)
);
-- The code comes first. Otherwise the planner may use this index to check a foreign key after an import,
-- and scan all of the company's items.
create unique index catalog_items_code on catalog_items (lower(code) collate "C", company_id);
call isolate_by_company('catalog_items');

-- Costs are apart from the items, so that reading an item can never disclose one.
create table item_costs (
  company_id uuid not null,
  item_id uuid not null,
  unit_cost numeric(14, 2) not null check (unit_cost >= 0),
  primary key (company_id, item_id),
  foreign key (company_id, item_id) references catalog_items on delete cascade
);
call isolate_by_company('item_costs');

create table series (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  sort_order bigint generated always as identity,
  code text not null,
  name_he text not null,
  name_en text not null,
  is_retired boolean not null,
  -- The format of definition, which holds the profiles, rules, hardware and rates.
  format_version integer not null default 1,
  definition jsonb not null,
  primary key (company_id, id)
);
create unique index series_code on series (company_id, lower(code));
call isolate_by_company('series');
`;
