import { ProblemError } from '@pergola/domain/problems';
import { getQuoteTitle, type QuoteContent, type QuoteDetails } from '@pergola/domain/quotes';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { useAppNavigation } from '../../../navigation';
import { useServices } from '../../../services';
import type { PrintService } from '../../../services/documents';
import { Button, ErrorNotice, Row, Stack, Text, useLayout, useTexts } from '../../../ui';
import { useIsOnline } from '../../sync';
import { toPdfFile, useQuoteDocuments } from '../share/use-quote-documents';
import { ContentChangedDialog } from './content-changed-dialog';
import { quoteEditorTexts } from './editor-texts';
import { StaleOverridesDialog } from './stale-overrides-dialog';

export type BlockingReason = 'designProblem' | 'invalidFields' | 'archived' | 'unchangedOrder';

interface GenerateActionsProps {
  projectId: string;
  content: QuoteContent;
  blockingReason: BlockingReason | null;
  generate: UseMutationResult<QuoteDetails, Error, QuoteContent>;
}

function getServerContent(error: unknown): QuoteContent | null {
  const isChanged = error instanceof ProblemError && error.code === 'quote-content-changed';
  return isChanged ? (error.details.content as QuoteContent) : null;
}

export function GenerateActions({
  projectId,
  content,
  blockingReason,
  generate,
}: GenerateActionsProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { printer, sharing } = useServices();
  const documents = useQuoteDocuments(projectId);
  const isOnline = useIsOnline();
  const [isCheckingOverrides, setIsCheckingOverrides] = useState(false);

  const disabledReason = blockingReason ?? (isOnline ? null : 'offline');
  const unchangedOrder = blockingReason === 'unchangedOrder' ? content.replacedOrder : null;
  const staleLines = content.lines.filter((line) => line.override?.isStale);
  const serverContent = getServerContent(generate.error);

  const shareDraft = useMutation({
    async mutationFn(devicePrinter: PrintService) {
      const html = await documents.renderPreviewHtml({ content, issue: null, linkUrl: null });
      const title = getQuoteTitle({ number: null, replacesQuoteId: null }, content.language);
      await sharing.shareFile(toPdfFile(title, content.customer.name, await devicePrinter.printToPdf(html)));
    },
  });

  function startGenerating(): void {
    setIsCheckingOverrides(staleLines.length > 0);
    if (staleLines.length === 0) generate.mutate(content);
  }

  function generateUpdatedContent(updatedContent: QuoteContent): void {
    generate.mutate(updatedContent, { onSuccess: ({ id }) => navigation.replace('Quote', { quoteId: id }) });
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={shareDraft.error ?? (serverContent === null && generate.error)} />
      <Row gap="sm" justify="flex-end" wrap>
        {disabledReason !== null && (
          <Text variant="label" color="textMuted">
            {t(disabledReason)}
          </Text>
        )}
        {disabledReason === 'offline' && printer !== null && (
          <Button
            label={t('shareDraft')}
            icon={Share}
            grow={isPhone}
            isBusy={shareDraft.isPending}
            onPress={() => shareDraft.mutate(printer)}
          />
        )}
        {unchangedOrder ? (
          <Button
            label={t('openOrder')}
            variant="primary"
            grow={isPhone}
            onPress={() => navigation.popTo('Quote', { quoteId: unchangedOrder.quoteId })}
          />
        ) : (
          <Button
            label={t('generate')}
            icon={FileText}
            variant="primary"
            grow={isPhone}
            disabled={disabledReason !== null}
            isBusy={generate.isPending}
            onPress={startGenerating}
          />
        )}
      </Row>
      {isCheckingOverrides && (
        <StaleOverridesDialog
          projectId={projectId}
          staleLines={staleLines}
          total={content.totals.total}
          onGenerate={startGenerating}
          onClose={() => setIsCheckingOverrides(false)}
        />
      )}
      {serverContent !== null && (
        <ContentChangedDialog
          shownContent={generate.variables ?? content}
          serverContent={serverContent}
          onGenerate={() => generateUpdatedContent(serverContent)}
          onClose={generate.reset}
        />
      )}
    </Stack>
  );
}
