import { stripBidiMarks } from '@pergola/locale';

export function normalizeEmail(email: string): string {
  return stripBidiMarks(email).trim().toLowerCase();
}
