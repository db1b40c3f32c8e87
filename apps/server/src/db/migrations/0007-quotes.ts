export const quotesMigration = ``;
