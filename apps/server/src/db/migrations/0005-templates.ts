export const templatesMigration = `
create table design_templates (
  company_id uuid not null references companies on delete cascade,
  id uuid not null,
  name text not null,
  design jsonb not null,
  primary key (company_id, id),
  unique (company_id, name)
);
call isolate_by_company('design_templates');
`;
