import { authFeature } from './auth';
import { accountFeature } from './account';
import { billingFeature } from './billing';
import { calculationsFeature } from './calculations';
import { catalogFeature } from './catalog';
import { companyFeature } from './company';
import { customerLinksFeature } from './customer-links';
import { modelsFeature } from './models';
import { plansFeature } from './plans';
import { projectsFeature } from './projects';
import { quotesFeature } from './quotes';
import { snapshotsFeature } from './snapshots';
import { teamFeature } from './team';
import { templatesFeature } from './templates';
import { workshopFeature } from './workshop';
import type { Feature } from './feature';
import { operationsFeature } from './operations';

export const FEATURES: Feature[] = [
  authFeature,
  accountFeature,
  billingFeature,
  calculationsFeature,
  catalogFeature,
  companyFeature,
  customerLinksFeature,
  modelsFeature,
  plansFeature,
  projectsFeature,
  quotesFeature,
  snapshotsFeature,
  teamFeature,
  templatesFeature,
  workshopFeature,
  operationsFeature,
];
