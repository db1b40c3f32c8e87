import Joi from 'joi';

/** A variable that is required when `leadingName` is set, and refused when it is not. */
export function createDependentVariable(leadingName: string): Joi.StringSchema {
  return Joi.string().when(leadingName, {
    is: Joi.exist(),
    then: Joi.required(),
    otherwise: Joi.forbidden(),
  });
}

/** Validates environment variables. The error lists every invalid one, and never quotes a value. */
export function readEnvironment<Name extends string>(
  schemas: Record<Name, Joi.StringSchema>,
  environment: NodeJS.ProcessEnv,
): Record<Name, string> {
  const variables = Object.fromEntries(
    Object.keys(schemas).map((name) => [name, environment[name] || undefined]),
  );
  const { value, error } = Joi.object(schemas).validate(variables, {
    abortEarly: false,
    errors: { wrap: { label: false } },
    messages: {
      'string.pattern.name': '{{#label}} must look like {{#name}}',
      'any.unknown': '{{#label}} is set without the settings that it belongs with',
    },
  });
  if (error === undefined) return value;
  const problems = error.details.map(({ message }) => `  ${message}`).join('\n');
  throw new Error(`Invalid settings (see docs/operations.md):\n${problems}`);
}
