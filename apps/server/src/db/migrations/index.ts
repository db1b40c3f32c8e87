import { coreMigration } from './0001-core';
import { accountsMigration } from './0002-accounts';
import { catalogMigration } from './0003-catalog';
import { projectsMigration } from './0004-projects';
import { templatesMigration } from './0005-templates';
import { snapshotsMigration } from './0006-snapshots';
import { quotesMigration } from './0007-quotes';
import { customerLinksMigration } from './0008-customer-links';
import { workshopMigration } from './0009-workshop';
import { billingMigration } from './0010-billing';

/** SQL scripts, applied in name order. A released script is never edited; a change adds a new one. */
export const MIGRATIONS: Record<string, string> = {
  '0001-core': coreMigration,
  '0002-accounts': accountsMigration,
  '0003-catalog': catalogMigration,
  '0004-projects': projectsMigration,
  '0005-templates': templatesMigration,
  '0006-snapshots': snapshotsMigration,
  '0007-quotes': quotesMigration,
  '0008-customer-links': customerLinksMigration,
  '0009-workshop': workshopMigration,
  '0010-billing': billingMigration,
};
