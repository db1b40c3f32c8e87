import type { Edit } from '@pergola/domain/edits';

import * as s from '../schema';

/** The body of a PATCH that the server passes to `mergeEdit`. */
export function createEditSchema<Value>(fields: {
  [Key in keyof Value]: s.Schema<Value[Key]>;
}): s.Schema<Edit<Value>> {
  return s.fromJoi(
    s.partial({
      ...fields,
      base: s
        .partial(fields)
        .description('The given fields before the edit. Only values that differ from them are written.'),
      overwrite: s
        .boolean()
        .description('Write a value that has changed since `base`, instead of answering 409.'),
    }),
  );
}
