export const customerLinksMigration = ``;
