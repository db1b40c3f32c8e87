import { getQuoteTitle, quoteFieldTexts, type Quote, type QuoteContent } from '@pergola/domain/quotes';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useAppNavigation } from '../../../navigation';
import {
  Icon,
  PRESSED_OPACITY,
  Row,
  Stack,
  Text,
  TOUCH_TARGET,
  useLanguage,
  useLayout,
  useTexts,
} from '../../../ui';
import { useFormatters, usePermission } from '../../session';
import { QuoteStatusBadge } from '../quote-status-badge';
import { ShareActions } from '../share/share-actions';
import { SignButton } from '../signing/sign-button';
import { GenerateActions, type BlockingReason } from './generate-actions';
import type { Draft } from './use-draft';
import { useGenerateQuote } from './use-generate-quote';

function TotalSummary({ total, children }: { total: string; children: ReactNode }): ReactNode {
  const { isPhone } = useLayout();
  const Summary = isPhone ? Row : Stack;
  return (
    <Summary gap={isPhone ? 'sm' : 'none'} justify="space-between" testID="quote-footer">
      <Row gap="sm">{children}</Row>
      <Text variant="title">{total}</Text>
    </Summary>
  );
}

/** Opens the quote's own page. */
function QuoteSummary({ quote }: { quote: Quote }): ReactNode {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const canView = usePermission('quotes.view');
  return (
    <Pressable
      role="button"
      disabled={!canView}
      onPress={() => navigation.navigate('Quote', { quoteId: quote.id })}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <TotalSummary total={formatMoney(quote.total)}>
        <Text variant="label">{getQuoteTitle(quote, language)}</Text>
        <QuoteStatusBadge quote={quote} />
        {canView && <Icon source={ChevronRight} color="textMuted" size={16} isDirectional />}
      </TotalSummary>
    </Pressable>
  );
}

interface EditorFooterProps {
  projectId: string;
  draft: Draft;
  content: QuoteContent;
  quotes: Quote[];
  /** The open quote that already holds `content`. It is offered for sharing, so no second number is used. */
  numberedQuote: Quote | undefined;
  blockingReason: BlockingReason | null;
}

export function EditorFooter({ draft, quotes, numberedQuote, ...props }: EditorFooterProps): ReactNode {
  const tField = useTexts(quoteFieldTexts);
  const { isPhone } = useLayout();
  const { formatMoney } = useFormatters();
  const generate = useGenerateQuote(props.projectId, draft);
  const quote = generate.isPending || !draft.isValid ? undefined : numberedQuote;
  // With a problem in the design, the total lacks parts.
  const total = props.blockingReason === 'designProblem' ? '—' : formatMoney(props.content.totals.total);
  const Bar = isPhone ? Stack : Row;

  return (
    <Bar gap={isPhone ? 'xs' : 'lg'}>
      {quote ? (
        <QuoteSummary quote={quote} />
      ) : (
        <TotalSummary total={total}>
          <Text variant="label" color="textMuted">
            {tField('total')}
          </Text>
        </TotalSummary>
      )}
      <Stack grow={!isPhone}>
        {quote ? (
          <ShareActions key={quote.id} quote={quote} projectQuotes={quotes}>
            <SignButton quote={quote} />
          </ShareActions>
        ) : (
          <GenerateActions {...props} generate={generate} />
        )}
      </Stack>
    </Bar>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
