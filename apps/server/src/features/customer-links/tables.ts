export type CustomerLinkTables = object;
