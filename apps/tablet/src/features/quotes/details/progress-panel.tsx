import { isQuoteOpen, quoteStatusTexts, type QuoteDetails } from '@pergola/domain/quotes';
import { formatCalendarDate, isolateLtr, isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';

import { Notice, Panel, Stack, Text, useLanguage, useTexts, ValueRow } from '../../../ui';
import { useFormatters } from '../../session';
import { SignatureDrawing } from '../signing/signature-drawing';
import { detailsTexts } from './details-texts';

/** For a numbered quote. */
export function ProgressPanel({ quote }: { quote: QuoteDetails }): ReactNode {
  const t = useTexts(detailsTexts);
  const tStatus = useTexts(quoteStatusTexts);
  const language = useLanguage();
  const { formatDateTime } = useFormatters();
  const { signedAcceptance } = quote;
  const events = [
    { label: t('generated'), time: quote.createdAt },
    { label: tStatus('sent'), time: quote.sentAt },
    { label: tStatus('opened'), time: quote.openedAt },
    { label: tStatus('accepted'), time: quote.acceptedAt },
    { label: tStatus(quote.rejectionReason ?? 'rejected'), time: quote.rejectedAt },
  ];

  return (
    <Panel title={t('progress')}>
      <Stack gap="sm">
        {events.map(
          ({ label, time }) =>
            time && <ValueRow key={label} label={label} value={isolateLtr(formatDateTime(time))} />,
        )}
        {isQuoteOpen(quote) && quote.validUntil && (
          <ValueRow label={t('validUntil')} value={formatCalendarDate(quote.validUntil, language)} />
        )}
      </Stack>
      {quote.rejectionNote !== '' && <Notice title={t('reason')} message={quote.rejectionNote} />}
      {quote.linkUrl === null && <Notice tone="warning" message={t('linkRevoked')} />}
      {signedAcceptance && (
        <Stack gap="xs">
          <Text variant="strong">{t('signedBy', { name: isolateText(signedAcceptance.signerName) })}</Text>
          <SignatureDrawing signature={signedAcceptance.signature} />
          <Text variant="caption" color="textMuted">
            {t('pdfHash')}
          </Text>
          <Text variant="caption" color="textMuted" selectable>
            {signedAcceptance.pdfSha256}
          </Text>
        </Stack>
      )}
    </Panel>
  );
}
