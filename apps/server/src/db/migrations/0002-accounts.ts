export const accountsMigration = ``;
