import type { AccountTables } from '../features/account/tables';
import type { BillingTables } from '../features/billing/tables';
import type { CatalogTables } from '../features/catalog/tables';
import type { CustomerLinkTables } from '../features/customer-links/tables';
import type { ProjectTables } from '../features/projects/tables';
import type { QuoteTables } from '../features/quotes/tables';
import type { SnapshotTables } from '../features/snapshots/tables';
import type { TemplateTables } from '../features/templates/tables';
import type { WorkshopTables } from '../features/workshop/tables';
import type { CoreTables } from './core-tables';

export type Tables = CoreTables &
  AccountTables &
  BillingTables &
  CatalogTables &
  CustomerLinkTables &
  ProjectTables &
  QuoteTables &
  SnapshotTables &
  TemplateTables &
  WorkshopTables;
