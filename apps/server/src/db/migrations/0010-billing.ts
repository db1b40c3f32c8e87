export const billingMigration = ``;
