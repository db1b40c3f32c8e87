// PostgreSQL's SQLSTATE codes.
export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';
export const DATA_EXCEPTION_CLASS = '22';
