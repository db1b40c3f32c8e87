import type { Language } from '@pergola/locale';
import type { Generated } from 'kysely';

export interface AccountTables {
  invitations: {
    companyId: string;
    id: Generated<string>;
    memberId: string;
    invitedBy: string | null;
    language: Language;
    expiresAt: string;
    tokenHashes: Generated<string[]>;
  };
  passwordResets: { tokenHash: string; userId: string; expiresAt: string };
  throttleCounters: { key: string; attemptCount: number; expiresAt: string };
}
