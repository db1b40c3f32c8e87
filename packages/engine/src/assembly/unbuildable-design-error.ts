import type { DesignField } from '../model/design';
import type { DesignProblemDetails, Fix } from '../model/problems';

/** Ends the assembly of one design. It never leaves the engine: it is returned as a problem. */
export class UnbuildableDesignError extends Error {
  constructor(
    readonly details: DesignProblemDetails,
    readonly field: DesignField | null = null,
    readonly fixes: Fix[] = [],
  ) {
    super(`The design cannot be assembled: ${details.code}`);
  }
}
