import { companyProfileFields } from '@pergola/api/routes/auth';
import { Command } from 'commander';

import { createCompany } from '../features/company/create-company';
import { inviteOwner, type OwnerOptions } from './invite-owner';
import { createRequiredOption, languageOption, ownerEmailOption } from './options';
import { runAdminTransaction } from './run-admin-transaction';

export const createCompanyCommand = new Command('create-company')
  .description('Create a company with the starter price list, and invite its owner')
  .addOption(
    createRequiredOption(
      '--name <name>',
      'a company name of up to 120 characters',
      companyProfileFields.name,
    ),
  )
  .addOption(ownerEmailOption)
  .addOption(languageOption)
  .action(async (options: OwnerOptions & { name: string }) => {
    const message = await runAdminTransaction(async (context) => {
      const { companyId } = await createCompany(context.transaction, { name: options.name.trim() });
      return [
        `Created company ${companyId}`,
        await inviteOwner(context, companyId, options),
        '',
        'The company has no subscription yet. Its owner can buy one in the app, or you can grant access:',
        `npm run admin -- grant-entitlement --company ${companyId} --until YYYY-MM-DD`,
      ].join('\n');
    });
    console.log(message);
  });
