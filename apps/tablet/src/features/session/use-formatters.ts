import { formatDate, formatDateTime, formatMoney, formatUnitPrice } from '@pergola/locale';
import { useMemo } from 'react';

import { useLanguage } from '../../ui';
import { useSession } from './session-context';

export interface Formatters {
  formatMoney(amount: string): string;
  /** Unlike `formatMoney`, it keeps every decimal place of `amount`. */
  formatUnitPrice(amount: string): string;
  formatDate(timestamp: string): string;
  formatDateTime(timestamp: string): string;
}

/** Formatting in the user's language and the company's currency and time zone. */
export function useFormatters(): Formatters {
  const language = useLanguage();
  const { currency, timeZone } = useSession().company;
  return useMemo(
    () => ({
      formatMoney: (amount) => formatMoney(amount, currency),
      formatUnitPrice: (amount) => formatUnitPrice(amount, currency),
      formatDate: (timestamp) => formatDate(timestamp, language, timeZone),
      formatDateTime: (timestamp) => formatDateTime(timestamp, language, timeZone),
    }),
    [language, currency, timeZone],
  );
}
