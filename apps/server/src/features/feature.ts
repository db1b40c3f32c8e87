import type { RouteHandler } from '../http/handle';
import type { Job } from '../jobs/job';

export interface Feature {
  handlers: RouteHandler[];
  jobs?: Job<never>[];
}
