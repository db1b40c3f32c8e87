export type WorkshopTables = object;
