export const quotesMigration = `
create table quote_defaults (
  company_id uuid primary key references companies on delete cascade,
  defaults jsonb not null
);
call isolate_by_company('quote_defaults');

create table quotes (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  project_id uuid not null,
  sequence bigint not null generated always as identity,
  status text not null default 'draft' check (status in ('draft', 'sent', 'accepted', 'rejected', 'invoiced')),
  created_at timestamptz not null,
  -- True for a draft that an edit of the project opened, until a member changes or numbers it.
  is_automatic boolean not null default false,

  discount_pct numeric not null check (discount_pct between 0 and 100),
  vat_pct numeric not null check (vat_pct between 0 and 30),
  valid_days integer not null check (valid_days > 0),
  notes text not null,
  language text not null check (language in ('he', 'en')),
  layout text not null check (layout in ('summary', 'itemised')),
  snapshot_id uuid,
  term_overrides jsonb not null,

  -- Set by numbering. An unnumbered draft follows its project, and is priced when it is read.
  number integer,
  copy jsonb,
  content_hash text,
  subtotal numeric,
  total numeric,
  valid_until date,
  expires_at timestamptz,
  replaces_quote_id uuid,
  picture_path text,
  rep_user_id uuid references users on delete set null,
  -- Unique across companies, because a link names no company.
  link_token text unique,

  pdf_path text,
  pdf_sha256 text,
  sent_at timestamptz,
  opened_at timestamptz,
  accepted_at timestamptz,
  signed_acceptance jsonb,
  displaced_designs jsonb,
  rejected_at timestamptz,
  rejection_reason text check (rejection_reason in ('declined', 'replaced', 'cancelled')),
  rejection_note text not null default '',

  primary key (company_id, id),
  foreign key (company_id, project_id) references projects (company_id, id) on delete cascade,
  unique (company_id, number),
  check (num_nulls(number, copy, content_hash, subtotal, total, valid_until, expires_at) in (0, 7)),
  check (status = 'draft' or number is not null),
  check ((status = 'rejected') = (rejection_reason is not null))
);
create index on quotes (company_id, project_id);
create index on quotes (company_id, sequence);
create index on quotes (company_id, status, sequence);
create index on quotes (company_id, sent_at);
create unique index one_order_per_project on quotes (company_id, project_id)
  where status in ('accepted', 'invoiced');
call isolate_by_company('quotes');

create function refuse_frozen_quote_update() returns trigger language plpgsql as $$
begin
  raise exception 'Quote % is frozen: % refused the update', old.id, tg_name
    using errcode = 'integrity_constraint_violation';
end $$;

create trigger freeze_numbered_contents
  before update of company_id, id, project_id, created_at, discount_pct, vat_pct, valid_days, notes, language,
    layout, snapshot_id, term_overrides, number, copy, content_hash, subtotal, total, valid_until, expires_at,
    replaces_quote_id, picture_path
  on quotes for each row when (old.number is not null) execute function refuse_frozen_quote_update();
create trigger freeze_pdf before update of pdf_path, pdf_sha256
  on quotes for each row when (old.pdf_path is not null) execute function refuse_frozen_quote_update();
create trigger freeze_acceptance before update of accepted_at, signed_acceptance
  on quotes for each row when (old.accepted_at is not null) execute function refuse_frozen_quote_update();

create table ledger_entries (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  quote_id uuid not null,
  kind text not null check (kind in ('invoice', 'payment', 'refund')),
  date date not null,
  amount numeric(14, 2) not null check (amount > 0),
  reference text not null,
  allocation_number text,
  created_at timestamptz not null default clock_timestamp(),
  primary key (company_id, id),
  foreign key (company_id, quote_id) references quotes (company_id, id) on delete cascade
);
create index on ledger_entries (company_id, quote_id);
call isolate_by_company('ledger_entries');
`;
