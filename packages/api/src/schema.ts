import Joi from 'joi';

declare const valueType: unique symbol;

/** A joi schema that also carries the type of the values it accepts. */
export type Schema<Value> = Joi.AnySchema & { readonly [valueType]: { value: Value } };
export type Infer<Source> = Source extends { readonly [valueType]: { value: infer Value } } ? Value : never;

type Fields = Record<string, Schema<unknown>>;
type OptionalKeys<Source> = {
  [Key in keyof Source]: undefined extends Infer<Source[Key]> ? Key : never;
}[keyof Source];
type Flatten<Value> = { [Key in keyof Value]: Value[Key] } & {};
type InferFields<Source> = Flatten<
  { [Key in Exclude<keyof Source, OptionalKeys<Source>>]: Infer<Source[Key]> } & {
    [Key in OptionalKeys<Source>]?: Infer<Source[Key]>;
  }
>;

const MAX_POSTGRES_INTEGER = 2_147_483_647;

/** Adopts a joi schema that is written elsewhere, such as the engine's design schema. */
export function fromJoi<Value>(schema: Joi.AnySchema): Schema<Value> {
  return schema.required() as Schema<Value>;
}

/** Text that may be empty. */
export function text(maxLength: number): Schema<string> {
  return fromJoi(Joi.string().allow('').max(maxLength));
}

export function nonBlankText(maxLength: number): Schema<string> {
  return fromJoi(Joi.string().max(maxLength).pattern(/\S/, 'nonBlank'));
}

/** Accepts either case, and gives lower case. */
export function uuid(): Schema<string> {
  return fromJoi(
    Joi.string()
      .pattern(/^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$/)
      .custom((value: string) => value.toLowerCase()),
  );
}

export function integer(min = 0, max = MAX_POSTGRES_INTEGER): Schema<number> {
  return fromJoi(Joi.number().integer().min(min).max(max));
}

/** A decimal string. The defaults suit an amount of money in a numeric(14, 2) column. */
export function decimal({ min = 0, max = 999_999_999, decimalPlaces = 2 } = {}): Schema<string> {
  return fromJoi(
    Joi.string()
      .pattern(new RegExp(`^-?\\d{1,12}(\\.\\d{1,${decimalPlaces}})?$`))
      .custom((value: string, helpers) => {
        if (Number(value) < min) return helpers.error('number.min', { limit: min });
        return Number(value) > max ? helpers.error('number.max', { limit: max }) : value;
      })
      .messages({
        'number.min': '{{#label}} must be at least {{#limit}}',
        'number.max': '{{#label}} must be at most {{#limit}}',
      }),
  );
}

export function boolean(): Schema<boolean> {
  return fromJoi(Joi.boolean());
}

/** `Date` reads 30 February as 2 March. */
function validateDayOfMonth(value: string, helpers: Joi.CustomHelpers): string | Joi.ErrorReport {
  const date = String(helpers.original).slice(0, 'YYYY-MM-DD'.length);
  return new Date(date).toJSON()?.startsWith(date) ? value : helpers.error('string.isoDate');
}

/** An ISO 8601 instant. */
export function timestamp(): Schema<string> {
  return fromJoi(Joi.string().isoDate().custom(validateDayOfMonth));
}

/** A date as YYYY-MM-DD. */
export function calendarDate(): Schema<string> {
  return fromJoi(
    Joi.string()
      .pattern(/^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/)
      .custom(validateDayOfMonth),
  );
}

export function oneOf<const Value extends string | number>(values: readonly Value[]): Schema<Value> {
  return fromJoi(Joi.valid(...values));
}

export function array<Item>(item: Schema<Item>, maxLength = 100_000): Schema<Item[]> {
  // joi reads a required item schema as "at least one such item".
  return fromJoi(Joi.array().items(item.optional()).max(maxLength));
}

export function object<Source extends Fields>(fields: Source): Schema<InferFields<Source>> {
  return fromJoi(Joi.object(fields));
}

/** An object schema that the compiler checks against an existing record type. */
export function record<Value>(fields: { [Key in keyof Value]-?: Schema<Value[Key]> }): Schema<Value> {
  return fromJoi(Joi.object(fields as Fields));
}

/** An object whose fields may each be omitted. */
export function partial<Source extends Fields>(fields: Source): Schema<Partial<InferFields<Source>>> {
  return fromJoi(Joi.object(fields).fork(Object.keys(fields), (field) => field.optional()));
}

export function itemList<Item>(item: Schema<Item>): Schema<{ items: Item[] }> {
  return fromJoi(Joi.object({ items: array(item) }));
}

export function optional<Value>(schema: Schema<Value>): Schema<Value | undefined> {
  return schema.optional();
}

export function nullable<Value>(schema: Schema<Value>): Schema<Value | null> {
  return schema.allow(null);
}

/** A large calculated structure in a response, which OpenAPI describes in words. Never use it for input. */
export function described<Value>(description: string): Schema<Value> {
  return fromJoi(Joi.object().unknown().description(description));
}
