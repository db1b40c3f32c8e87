import { APPROVED_STATUSES, type Project } from '@pergola/domain/projects';
import { isOrder } from '@pergola/domain/quotes';
import { useMemo, type ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation';
import { useTexts } from '../../../ui';
import { usePriceList } from '../../catalog/use-catalog';
import { PendingScreen } from '../../requests/pending-screen';
import { ProjectGate, useIsOnline } from '../../sync';
import { useProjectQuotes, useQuote, useQuoteDefaults } from '../quote-queries';
import { quoteEditorTexts } from './editor-texts';
import { QuoteEditor } from './quote-editor';

function QuoteEditorLoader({ project }: { project: Project }): ReactNode {
  const title = useTexts(quoteEditorTexts)('title');
  const isOnline = useIsOnline();
  const priceList = usePriceList();
  const defaults = useQuoteDefaults();
  const quotes = useProjectQuotes(project.id);
  const orderId = quotes.data?.find(isOrder)?.id;
  const orderQuery = useQuote(orderId);
  const orderCopy = orderQuery.data?.copy;
  const order = useMemo(
    () => (orderId && orderCopy ? { id: orderId, copy: orderCopy } : null),
    [orderId, orderCopy],
  );

  // The form starts from the stored draft, so it waits for a fresh one. Offline it can do without the
  // quotes, unless the project has an order, whose prices apply.
  const isAwaitingQuotes = isOnline && !quotes.isFetchedAfterMount;
  const isOrderUnknown = quotes.data === undefined && APPROVED_STATUSES.includes(project.status);
  if (isAwaitingQuotes || isOrderUnknown) return <PendingScreen title={title} query={quotes} />;
  if (orderId !== undefined && order === null) return <PendingScreen title={title} query={orderQuery} />;
  if (priceList.data === undefined) return <PendingScreen title={title} query={priceList} />;
  if (defaults.data === undefined) return <PendingScreen title={title} query={defaults} />;
  return (
    <QuoteEditor
      project={project}
      priceList={priceList.data}
      defaults={defaults.data.defaults}
      quotes={quotes.data ?? []}
      order={order}
    />
  );
}

export function QuoteEditorScreen({ projectId }: ScreenProps<'QuoteEditor'>): ReactNode {
  return (
    <ProjectGate projectId={projectId}>{(project) => <QuoteEditorLoader project={project} />}</ProjectGate>
  );
}
