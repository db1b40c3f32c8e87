import { quoteRoutes } from '@pergola/api/routes/quotes';
import { hasProblemCode } from '@pergola/domain/problems';
import type { QuoteContent, QuoteDetails } from '@pergola/domain/quotes';
import { hashQuoteContent } from '@pergola/domain/quotes/content';
import { CALC_VERSION } from '@pergola/engine';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useRefreshCatalog } from '../../catalog/use-catalog';
import { useSession } from '../../session';
import { useSync } from '../../sync';
import { QUOTES_KEY } from '../query-keys';
import { cacheNumberedQuote } from '../quote-queries';
import { useQuoteDocuments } from '../share/use-quote-documents';
import type { Draft } from './use-draft';

/** Numbers the draft, provided that the server's contents equal those that the user has seen. */
export function useGenerateQuote(
  projectId: string,
  draft: Draft,
): UseMutationResult<QuoteDetails, Error, QuoteContent> {
  const { api, refreshAccount } = useSession();
  const sync = useSync();
  const queryClient = useQueryClient();
  const refreshCatalog = useRefreshCatalog();
  const documents = useQuoteDocuments(projectId);

  return useMutation({
    async mutationFn(shownContent) {
      await draft.save();
      await sync.waitForProject(projectId);
      await sync.waitForChange(draft.id);
      if (shownContent.snapshotId !== null) await sync.waitForChange(shownContent.snapshotId);

      const { quote } = await api.call(quoteRoutes.numberQuote, {
        body: { quoteId: draft.id, contentHash: hashQuoteContent(shownContent), calcVersion: CALC_VERSION },
      });
      // The quote has its number whatever happens here: Share falls back on the server's PDF.
      await Promise.allSettled([documents.preparePdf(quote)]);
      cacheNumberedQuote(queryClient, quote);
      return quote;
    },
    onSettled(_quote, error) {
      void queryClient.invalidateQueries({ queryKey: [QUOTES_KEY] });
      if (error !== null && !hasProblemCode(error, 'offline')) {
        void Promise.allSettled([refreshCatalog(), refreshAccount(), sync.refreshProjects()]);
      }
    },
  });
}
