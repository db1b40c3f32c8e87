import { quoteRoutes } from '@pergola/api/routes/quotes';
import type { Quote, SendMode } from '@pergola/domain/quotes';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { Linking } from 'react-native';

import { useServices } from '../../../services';
import type { ShareOutcome } from '../../../services/documents';
import { useSession } from '../../session';
import { useSync } from '../../sync';
import { getProjectQuotesKey } from '../query-keys';
import { getQueueOptions } from '../queue-options';
import { buildLinkMessage } from './link-message';
import { useQuoteDocuments } from './use-quote-documents';

/** `manual` only marks the quote as sent. */
export type Channel = 'pdf' | 'whatsapp' | 'email' | 'text' | 'manual';
type Outcome = ShareOutcome | 'copied';

/** Delivers a numbered quote. With a `mode`, it also marks it as sent, unless the share sheet was cancelled. */
export function useSendQuote(
  quote: Quote,
): UseMutationResult<Outcome, Error, { channel: Channel; mode: SendMode | null }> {
  const { company } = useSession();
  const { sharing } = useServices();
  const sync = useSync();
  const queryClient = useQueryClient();
  const documents = useQuoteDocuments(quote.projectId);

  async function deliverQuote(channel: Channel): Promise<Outcome> {
    if (channel === 'manual') return 'shared';
    if (channel === 'pdf') return sharing.shareFile(await documents.loadPdf(quote));

    const message = buildLinkMessage(
      quote,
      company.name,
      sync.getProject(quote.projectId)?.customerPhone ?? '',
    );
    if (channel === 'text') return sharing.shareText(message.text);
    await Linking.openURL(channel === 'whatsapp' ? message.whatsappUrl : message.emailUrl);
    return 'shared';
  }

  async function markAsSent(mode: SendMode): Promise<void> {
    const knownQuotes = [
      quote,
      ...(queryClient.getQueryData<Quote[]>(getProjectQuotesKey(quote.projectId)) ?? []),
    ];
    const lastKnownNumber = Math.max(...knownQuotes.map(({ number }) => number ?? 0));
    const input = { params: { id: quote.id }, body: { mode, lastKnownNumber } };
    // One send can replace another, so those of a project share a queue.
    const subjectId = `sent-quotes-${quote.projectId}`;
    await sync.queueCall(quoteRoutes.sendQuote, input, { ...getQueueOptions(quote), subjectId });
    // The project's status follows on the server.
    void sync.sendChanges().then(sync.refreshProjects);
  }

  return useMutation({
    async mutationFn({ channel, mode }) {
      const outcome = await deliverQuote(channel);
      if (outcome !== 'cancelled' && mode !== null) await markAsSent(mode);
      return outcome;
    },
  });
}
