import { s, type Schema } from '@pergola/api';
import { emailSchema } from '@pergola/api/routes/auth';
import { LANGUAGES } from '@pergola/locale';
import { InvalidArgumentError, Option } from 'commander';

export function createRequiredOption(flags: string, description: string, schema: Schema<string>): Option {
  return new Option(flags, description).makeOptionMandatory().argParser((value) => {
    if (schema.validate(value).error) throw new InvalidArgumentError(`Expected ${description}.`);
    return value;
  });
}

export const companyIdOption = createRequiredOption(
  '--company <id>',
  'a company id from list-companies',
  s.uuid(),
);

export const ownerEmailOption = createRequiredOption(
  '--owner <email>',
  "the owner's email address",
  emailSchema,
);

export const languageOption = new Option('--language <code>', 'the language of the invitation')
  .choices(LANGUAGES)
  .default('he');
