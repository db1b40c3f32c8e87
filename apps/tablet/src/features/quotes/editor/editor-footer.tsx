import { getQuoteTitle, quoteFieldTexts, type Quote, type QuoteContent } from '@pergola/domain/quotes';
import type { ReactNode } from 'react';

import { Row, Stack, Text, useLanguage, useLayout, useTexts } from '../../../ui';
import { useFormatters } from '../../session';
import { QuoteStatusBadge } from '../quote-status-badge';
import { ShareActions } from '../share/share-actions';
import { SignButton } from '../signing/sign-button';
import { GenerateActions, type BlockingReason } from './generate-actions';
import type { Draft } from './use-draft';
import { useGenerateQuote } from './use-generate-quote';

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
  const language = useLanguage();
  const { isPhone } = useLayout();
  const { formatMoney } = useFormatters();
  const generate = useGenerateQuote(props.projectId, draft);
  const quote = generate.isPending || !draft.isValid ? undefined : numberedQuote;
  const [Bar, Summary] = isPhone ? [Stack, Row] : [Row, Stack];

  return (
    <Bar gap={isPhone ? 'sm' : 'lg'}>
      <Summary gap={isPhone ? 'sm' : 'none'} justify="space-between" testID="quote-footer">
        <Row gap="sm">
          <Text variant="label" color="textMuted">
            {quote ? getQuoteTitle(quote, language) : tField('total')}
          </Text>
          {quote && <QuoteStatusBadge quote={quote} />}
        </Row>
        <Text variant="title">{formatMoney(props.content.totals.total)}</Text>
      </Summary>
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
