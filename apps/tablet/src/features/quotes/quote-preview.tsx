import type { QuoteContent } from '@pergola/domain/quotes';
import { hashQuoteContent } from '@pergola/domain/quotes/content';
import { defineTexts } from '@pergola/locale';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '../../services';
import { QueryView, useTexts } from '../../ui';
import { useQuote } from './quote-queries';
import { useQuoteDocuments } from './share/use-quote-documents';

interface QuotePreviewProps {
  projectId: string;
  content: QuoteContent;
  /** The quote that already holds `content`, whose number and dates are then shown. */
  numberedQuoteId: string | undefined;
}

const texts = defineTexts({ preview: { en: 'Preview', he: 'תצוגה מקדימה' } });
const PREVIEW_DELAY_MS = 400;

export function QuotePreview({ projectId, content, numberedQuoteId }: QuotePreviewProps): ReactNode {
  const t = useTexts(texts);
  const { HtmlPreview } = useServices();
  const documents = useQuoteDocuments(projectId);
  const [debouncedContent] = useDebounce(content, PREVIEW_DELAY_MS);
  const contentHash = useMemo(() => hashQuoteContent(debouncedContent), [debouncedContent]);
  const quote = useQuote(numberedQuoteId).data;
  const issue = quote?.copy?.issue ?? null;
  const linkUrl = quote?.linkUrl ?? null;
  const preview = useQuery({
    queryKey: ['quote-preview', contentHash, numberedQuoteId, issue, linkUrl],
    queryFn: () =>
      documents.renderPreviewHtml({ content: debouncedContent, issue, linkUrl }, numberedQuoteId),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  return <QueryView query={preview}>{(html) => <HtmlPreview html={html} title={t('preview')} />}</QueryView>;
}
