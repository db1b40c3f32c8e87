import { hasProblemCode } from '@pergola/domain/problems';
import {
  getQuoteTitle,
  hasLedger,
  isOrder,
  isQuoteExpired,
  quoteFieldTexts,
  type QuoteDetails,
} from '@pergola/domain/quotes';
import { isolateText } from '@pergola/locale';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Screen, useAppNavigation, type ScreenProps } from '../../../navigation';
import { Button, Panel, Row, Stack, Text, useLanguage, useLayout, useTexts, ValueRow } from '../../../ui';
import { PendingScreen } from '../../requests/pending-screen';
import { useFormatters, usePermission, useSession } from '../../session';
import { QuoteListPanel } from '../quote-list-panel';
import { useProjectQuotes, useQuote } from '../quote-queries';
import { QuoteStatusBadge } from '../quote-status-badge';
import { ShareActions } from '../share/share-actions';
import { SignButton } from '../signing/sign-button';
import { ComparisonPanel } from './comparison-panel';
import { ContentsPanel } from './contents-panel';
import { detailsTexts } from './details-texts';
import { DisplacedDesignsNotice } from './displaced-designs-notice';
import { LedgerPanel } from './ledger-panel';
import { LinksPanel } from './links-panel';
import { ProgressPanel } from './progress-panel';
import { QuoteMenu } from './quote-menu';

function QuotePage({ quote }: { quote: QuoteDetails }): ReactNode {
  const t = useTexts(detailsTexts);
  const tField = useTexts(quoteFieldTexts);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { isWide, isPhone } = useLayout();
  const { formatMoney } = useFormatters();
  const { isReadOnly } = useSession();
  const canCreate = usePermission('quotes.create');
  const { projectId, copy } = quote;
  const projectQuotes = useProjectQuotes(projectId).data ?? [];
  const otherQuotes = projectQuotes.filter(({ id }) => id !== quote.id);

  function renderEditorButton(labelKey: 'continueDraft' | 'newQuote' | 'changeOrder'): ReactNode {
    return (
      canCreate && (
        <Button
          label={t(labelKey)}
          variant={labelKey === 'changeOrder' ? 'secondary' : 'primary'}
          grow={isPhone}
          onPress={() => navigation.navigate('QuoteEditor', { projectId }, { pop: true })}
        />
      )
    );
  }

  const footer = copy ? (
    <ShareActions quote={quote} projectQuotes={projectQuotes}>
      <SignButton quote={quote} />
      {isQuoteExpired(quote, new Date()) && renderEditorButton('newQuote')}
      {isOrder(quote) && renderEditorButton('changeOrder')}
    </ShareActions>
  ) : (
    canCreate && <Row justify="flex-end">{renderEditorButton('continueDraft')}</Row>
  );
  const actions = (
    <>
      <QuoteStatusBadge quote={quote} />
      <QuoteMenu quote={quote} />
    </>
  );

  const ledger = hasLedger(quote) && <LedgerPanel quote={quote} />;
  const contents = copy ? (
    <>
      <ContentsPanel content={copy.content} />
      <ComparisonPanel copy={copy} otherQuotes={otherQuotes} />
    </>
  ) : (
    <Panel>
      <Text>{t('followsProject')}</Text>
      <ValueRow label={tField('total')} value={formatMoney(quote.total)} isTotal />
    </Panel>
  );
  const sidePanels = (
    <>
      {copy && <ProgressPanel quote={quote} />}
      <LinksPanel quote={quote} />
    </>
  );
  const otherQuotesPanel = <QuoteListPanel title={t('otherQuotes')} quotes={otherQuotes} />;

  return (
    <Screen
      title={getQuoteTitle(quote, language)}
      subtitle={`${isolateText(quote.customerName || quote.projectName)} · ${formatMoney(quote.total)}`}
      layout="wide"
      actions={actions}
      footer={!isReadOnly && footer}
    >
      <DisplacedDesignsNotice quote={quote} />
      {isWide ? (
        <Row gap="lg" align="flex-start">
          <Stack gap="lg" grow>
            {ledger}
            {contents}
          </Stack>
          <Stack gap="lg" style={styles.sideColumn}>
            {sidePanels}
            {otherQuotesPanel}
          </Stack>
        </Row>
      ) : (
        <>
          {ledger}
          {sidePanels}
          {contents}
          {otherQuotesPanel}
        </>
      )}
    </Screen>
  );
}

export function QuoteScreen({ quoteId }: ScreenProps<'Quote'>): ReactNode {
  const t = useTexts(detailsTexts);
  const query = useQuote(quoteId);
  return query.data && !hasProblemCode(query.error, 'not-found') ? (
    <QuotePage key={quoteId} quote={query.data} />
  ) : (
    <PendingScreen title={t('title')} query={query} />
  );
}

const styles = StyleSheet.create({ sideColumn: { width: 380 } });
