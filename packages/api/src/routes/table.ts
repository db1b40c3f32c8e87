import type { Route } from '../route';
import { authRoutes } from './auth';
import { accountRoutes } from './account';
import { billingRoutes } from './billing';
import { calculationRoutes } from './calculations';
import { catalogRoutes } from './catalog';
import { companyRoutes } from './company';
import { customerLinkRoutes } from './customer-links';
import { modelRoutes } from './models';
import { planRoutes } from './plans';
import { projectRoutes } from './projects';
import { quoteRoutes } from './quotes';
import { snapshotRoutes } from './snapshots';
import { teamRoutes } from './team';
import { templateRoutes } from './templates';
import { workshopRoutes } from './workshop';
import { operationsRoutes } from './operations';

const ROUTES_BY_GROUP: Record<string, Record<string, Route>> = {
  auth: authRoutes,
  account: accountRoutes,
  billing: billingRoutes,
  calculations: calculationRoutes,
  catalog: catalogRoutes,
  company: companyRoutes,
  'customer-links': customerLinkRoutes,
  models: modelRoutes,
  plans: planRoutes,
  projects: projectRoutes,
  quotes: quoteRoutes,
  snapshots: snapshotRoutes,
  team: teamRoutes,
  templates: templateRoutes,
  workshop: workshopRoutes,
  operations: operationsRoutes,
};

export interface RouteTableEntry {
  group: string;
  /** Unique across groups; it is the OpenAPI operation id. */
  name: string;
  route: Route;
}

export const ROUTE_TABLE: RouteTableEntry[] = Object.entries(ROUTES_BY_GROUP).flatMap(([group, routes]) =>
  Object.entries(routes).map(([name, route]) => ({ group, name, route })),
);
