export type TemplateTables = object;
