export const projectsMigration = ``;
