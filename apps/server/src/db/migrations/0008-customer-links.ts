export const customerLinksMigration = `
-- A link that was revoked, or whose quote was deleted, still tells the customer whom to call.
create table revoked_quote_links (
  company_id uuid not null references companies on delete cascade,
  link_token text not null,
  language text not null check (language in ('he', 'en')),
  primary key (link_token, company_id)
);
call isolate_by_company('revoked_quote_links');

create function record_revoked_quote_link() returns trigger language plpgsql as $$
begin
  -- Selects no row while the company itself is being deleted.
  insert into revoked_quote_links (company_id, link_token, language)
    select id, old.link_token, old.language from companies where id = old.company_id;
  return null;
end $$;

create trigger record_revoked_link after update of link_token on quotes for each row
  when (old.link_token is not null and new.link_token is distinct from old.link_token)
  execute function record_revoked_quote_link();
create trigger record_deleted_link after delete on quotes for each row
  when (old.link_token is not null) execute function record_revoked_quote_link();
`;
