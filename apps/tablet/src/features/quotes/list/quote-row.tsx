import { getOutstandingAmount, getQuoteTitle, isQuoteOpen, type Quote } from '@pergola/domain/quotes';
import { formatCalendarDate, isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { useAppNavigation } from '../../../navigation';
import { createStyles, SPACING, Stack, Text, useLanguage, useLayout, useTexts } from '../../../ui';
import { useFormatters } from '../../session';
import { QuoteStatusBadge } from '../quote-status-badge';
import { listTexts } from './list-texts';

const TOTAL_COLUMN_WIDTH = 130;

export function QuoteRow({ quote }: { quote: Quote }): ReactNode {
  const t = useTexts(listTexts);
  const styles = useStyles();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { formatMoney, formatDate } = useFormatters();

  function describeProgress(): string {
    const owed = getOutstandingAmount(quote.balance, 'payment');
    if (owed !== null) return t('owedAmount', { amount: formatMoney(owed) });
    const refundDue = getOutstandingAmount(quote.balance, 'refund');
    if (refundDue !== null) return t('refundAmount', { amount: formatMoney(refundDue) });
    if (!isQuoteOpen(quote) || quote.validUntil === null) return formatDate(quote.createdAt);
    return t('validUntil', { date: formatCalendarDate(quote.validUntil, language) });
  }

  const name = quote.customerName || quote.projectName;
  const title = getQuoteTitle(quote, language);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
      style={({ pressed }) => [styles.row, !isPhone && styles.wideRow, pressed && styles.pressed]}
    >
      <Stack gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {isolateText(name)}
        </Text>
        {name !== quote.projectName && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {isolateText(quote.projectName)}
          </Text>
        )}
        {isPhone && <Text variant="caption">{`${title} · ${describeProgress()}`}</Text>}
      </Stack>
      {!isPhone && (
        <Stack gap="none" grow>
          <Text>{title}</Text>
          <Text variant="caption" color="textMuted">
            {describeProgress()}
          </Text>
        </Stack>
      )}
      <Stack gap="xs" align="flex-end" style={!isPhone && styles.totalColumn}>
        <Text variant="strong">{formatMoney(quote.total)}</Text>
        <QuoteStatusBadge quote={quote} />
      </Stack>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  wideRow: { gap: SPACING.lg, paddingHorizontal: SPACING.xl },
  totalColumn: { minWidth: TOTAL_COLUMN_WIDTH },
  pressed: { backgroundColor: colors.surfaceSunken },
}));
