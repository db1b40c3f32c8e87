import type { QuoteContent } from '@pergola/domain/quotes';
import { hashQuoteContent } from '@pergola/domain/quotes/content';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import FileX from 'lucide-react-native/icons/file-x';
import { useMemo, type ReactNode } from 'react';
import { useDebounce } from 'use-debounce';

import { useServices } from '../../../services';
import { EmptyState, QueryView, useTexts } from '../../../ui';
import { useQuote } from '../quote-queries';
import { useQuoteDocuments } from '../share/use-quote-documents';
import { editorTexts } from './editor-texts';

interface QuotePreviewProps {
  projectId: string;
  content: QuoteContent;
  /** The quote that already holds `content`, whose number and dates are then shown. */
  numberedQuoteId: string | undefined;
  hasProblems: boolean;
}

const PREVIEW_DELAY_MS = 400;

export function QuotePreview({
  projectId,
  content,
  numberedQuoteId,
  hasProblems,
}: QuotePreviewProps): ReactNode {
  const t = useTexts(editorTexts);
  const { HtmlPreview } = useServices();
  const documents = useQuoteDocuments(projectId);
  const [settledContent] = useDebounce(content, PREVIEW_DELAY_MS);
  const contentHash = useMemo(() => hashQuoteContent(settledContent), [settledContent]);
  const quote = useQuote(numberedQuoteId).data;
  const issue = quote?.copy?.issue ?? null;
  const linkUrl = quote?.linkUrl ?? null;
  const preview = useQuery({
    queryKey: ['quote-preview', contentHash, issue, linkUrl],
    queryFn: () => documents.renderPreviewHtml({ content: settledContent, issue, linkUrl }),
    enabled: !hasProblems,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

  if (hasProblems) return <EmptyState icon={FileX} title={t('noPreview')} />;
  return <QueryView query={preview}>{(html) => <HtmlPreview html={html} title={t('preview')} />}</QueryView>;
}
