import type { ColumnType } from 'kysely';

/** A jsonb column: read as `Value`, written as `JSON.stringify(value)`. */
export type JsonColumn<Value> = ColumnType<
  Value,
  string | Extract<Value, null>,
  string | Extract<Value, null>
>;
