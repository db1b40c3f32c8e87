export const billingMigration = `
create table billing_subscriptions (
  company_id uuid not null references companies on delete cascade,
  source text not null check (source in ('apple', 'google', 'operator')),
  -- Apple's original transaction id, Google's purchase token, or the company id for an operator's grants.
  subscription_id text not null,
  will_renew boolean not null,
  grace_expires_at timestamptz,
  -- When to ask the store again; null when there is no need.
  next_check_at timestamptz,
  -- When the source reported this state. An older report never overwrites a newer one.
  reported_at timestamptz not null,
  primary key (company_id, source, subscription_id)
);
create index on billing_subscriptions (next_check_at) where next_check_at is not null;
call isolate_by_company('billing_subscriptions');

create table billing_transactions (
  company_id uuid not null,
  source text not null,
  subscription_id text not null,
  id text not null,
  plan text not null check (plan in ('monthly', 'yearly')),
  is_trial boolean not null,
  is_sandbox boolean not null,
  purchased_at timestamptz not null,
  expires_at timestamptz not null,
  revoked_at timestamptz,
  reported_at timestamptz not null,
  primary key (company_id, source, subscription_id, id),
  foreign key (company_id, source, subscription_id) references billing_subscriptions on delete cascade,
  -- This key omits company_id on purpose: one payment never serves two companies.
  unique (source, subscription_id, id)
);
call isolate_by_company('billing_transactions');
`;
