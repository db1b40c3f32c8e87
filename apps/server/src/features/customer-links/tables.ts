import type { Language } from '@pergola/locale';

export interface CustomerLinkTables {
  revokedQuoteLinks: { companyId: string; linkToken: string; language: Language };
}
