export const workshopMigration = ``;
