export const snapshotsMigration = ``;
