import Joi from 'joi';

export const idSchema = Joi.string().pattern(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export function createIntegerSchema(min: number, max: number): Joi.NumberSchema {
  return Joi.number().integer().min(min).max(max);
}

/** A non-negative decimal string. */
export function createDecimalSchema(integerDigitCount: number, decimalPlaceCount: number): Joi.StringSchema {
  return Joi.string().pattern(new RegExp(`^\\d{1,${integerDigitCount}}(\\.\\d{1,${decimalPlaceCount}})?$`));
}

export const qtySchema = createDecimalSchema(6, 3);
export const unitPriceSchema = createDecimalSchema(7, 4);

/** An object schema in which every field of `Value` is declared and required. */
export function createObjectSchema<Value>(fields: Record<keyof Value, Joi.Schema>): Joi.ObjectSchema<Value> {
  const entries = Object.entries<Joi.Schema>(fields).map(([key, schema]) => [key, schema.required()]);
  return Joi.object(Object.fromEntries(entries));
}
