import { quoteRoutes } from '@pergola/api/routes/quotes';
import {
  getQuoteTitle,
  isQuoteAcceptable,
  SEND_MODES,
  type Quote,
  type SendMode,
} from '@pergola/domain/quotes';
import Check from 'lucide-react-native/icons/check';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import {
  Button,
  ChoiceGroup,
  createOptions,
  Dialog,
  ErrorNotice,
  Notice,
  Row,
  Stack,
  Text,
  useLanguage,
  useLayout,
  useTexts,
} from '../../../ui';
import { usePermission } from '../../session';
import { useIsOnline, useQueuedCalls } from '../../sync';
import { shareTexts } from './share-texts';
import { useSendQuote, type Channel } from './use-send-quote';

interface ShareActionsProps {
  /** A numbered quote. */
  quote: Quote;
  projectQuotes: Quote[];
  /** Further buttons for the same row. */
  children?: ReactNode;
}

const ICONS = { pdf: Share, whatsapp: MessageCircle, email: Mail, text: Link, manual: Check };
const LINK_CHANNELS: Channel[] = ['text', 'email', 'whatsapp'];

export function ShareActions({ quote, projectQuotes, children }: ShareActionsProps): ReactNode {
  const t = useTexts(shareTexts);
  const language = useLanguage();
  const { isPhone } = useLayout();
  const isOnline = useIsOnline();
  const canSend = usePermission('quotes.create') && isQuoteAcceptable(quote, new Date());
  const queuedIds = useQueuedCalls(quoteRoutes.sendQuote).map((call) => call.input.params.id);
  const send = useSendQuote(quote);
  const [mode, setMode] = useState<SendMode>('replace');
  const [offeredChannels, setOfferedChannels] = useState<Channel[] | null>(null);

  const isQueued = queuedIds.includes(quote.id);
  const isUnsent = canSend && quote.status === 'draft' && !isQueued;
  const sentQuotes = projectQuotes.filter(({ id, status }) => status === 'sent' || queuedIds.includes(id));
  const needsMode = isUnsent && sentQuotes.length > 0;

  function sendThrough(channel: Channel): void {
    // Without the question, `option` ensures that no quote unknown to this device is replaced.
    const sendMode = needsMode ? mode : 'option';
    // The dialog stays open meanwhile, because iOS cannot present a share sheet over a closing modal.
    send.mutate(
      { channel, mode: isUnsent ? sendMode : null },
      { onSuccess: (outcome) => outcome !== 'cancelled' && setOfferedChannels(null) },
    );
  }

  function renderChannelButton(channel: Channel, isPrimary: boolean, onPress: () => void): ReactNode {
    return (
      <Button
        key={channel}
        label={t(channel)}
        icon={ICONS[channel]}
        variant={isPrimary ? 'primary' : 'secondary'}
        isBusy={send.isPending && send.variables.channel === channel}
        grow={isPhone}
        onPress={onPress}
      />
    );
  }

  function startSending(channel: Channel): void {
    if (needsMode) setOfferedChannels([channel]);
    else sendThrough(channel);
  }

  return (
    <Stack gap="sm">
      {offeredChannels === null && <ErrorNotice error={send.error} />}
      {send.data === 'copied' && <Notice tone="success" message={t('copied')} />}
      {isQueued && !isOnline && <Notice tone="warning" message={t('queued')} />}
      <Row gap="sm" justify="flex-end" wrap>
        {isUnsent && renderChannelButton('manual', false, () => startSending('manual'))}
        {canSend && quote.linkUrl !== null && (
          <Button
            label={t('link')}
            icon={Link}
            grow={isPhone}
            onPress={() => setOfferedChannels(LINK_CHANNELS)}
          />
        )}
        {quote.status === 'draft' && children}
        {renderChannelButton('pdf', quote.status === 'draft', () => startSending('pdf'))}
        {quote.status !== 'draft' && children}
      </Row>
      {offeredChannels !== null && (
        <Dialog
          title={getQuoteTitle(quote, language)}
          onClose={() => setOfferedChannels(null)}
          actions={offeredChannels.map((channel) =>
            renderChannelButton(channel, channel === offeredChannels.at(-1), () => sendThrough(channel)),
          )}
        >
          {offeredChannels === LINK_CHANNELS && <Text>{t('linkExplanation')}</Text>}
          {needsMode && (
            <ChoiceGroup
              label={t('modeLabel', { numbers: sentQuotes.map(({ number }) => number).join(', ') })}
              hint={t(`${mode}Hint`)}
              options={createOptions(SEND_MODES, t)}
              value={mode}
              onChange={setMode}
            />
          )}
          <ErrorNotice error={send.error} />
        </Dialog>
      )}
    </Stack>
  );
}
