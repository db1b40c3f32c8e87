export type QuoteTables = object;
