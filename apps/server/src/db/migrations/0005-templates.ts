export const templatesMigration = ``;
