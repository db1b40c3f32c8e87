import { Command } from 'commander';

import { createCompanyCommand } from './create-company';
import { endEntitlementCommand, grantEntitlementCommand } from './entitlement-commands';
import { inviteOwnerCommand } from './invite-owner';
import { listCompaniesCommand } from './list-companies';

const program = new Command('npm run admin --')
  .description('Operator commands. They need DATABASE_URL and PUBLIC_URL.')
  .addCommand(createCompanyCommand)
  .addCommand(inviteOwnerCommand)
  .addCommand(grantEntitlementCommand)
  .addCommand(endEntitlementCommand)
  .addCommand(listCompaniesCommand);

try {
  await program.parseAsync();
} catch (error) {
  // A refused connection to `localhost` is an AggregateError with a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  program.error(`error: ${message || code}`);
}
