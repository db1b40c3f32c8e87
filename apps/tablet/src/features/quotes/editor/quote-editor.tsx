import { describeProblem } from '@pergola/domain/descriptions';
import type { Project } from '@pergola/domain/projects';
import type { Quote, QuoteDefaults } from '@pergola/domain/quotes';
import {
  buildQuoteContent,
  describeQuoteChanges,
  findIdenticalQuote,
  getBaseTerms,
  priceQuote,
  type Order,
} from '@pergola/domain/quotes/content';
import { resolveQuoteSnapshotId } from '@pergola/domain/snapshots/pictured-design';
import type { PriceList } from '@pergola/engine';
import Eye from 'lucide-react-native/icons/eye';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen, useAppNavigation } from '../../../navigation';
import {
  Button,
  createStyles,
  EmptyState,
  ErrorNotice,
  Notice,
  SPACING,
  useLanguage,
  useLayout,
  useTexts,
} from '../../../ui';
import { MarginPanel } from '../../catalog/margin-panel';
import { StarterPricesNotice } from '../../catalog/starter-prices-notice';
import { useSnapshots } from '../../gallery';
import { useSession } from '../../session';
import { QuoteListPanel } from '../quote-list-panel';
import { QuotePreview } from '../quote-preview';
import { TermsPanel } from '../terms/terms-panel';
import { DocumentPanel } from './document-panel';
import { EditorFooter } from './editor-footer';
import { quoteEditorTexts } from './editor-texts';
import type { BlockingReason } from './generate-actions';
import { OrderChangesPanel } from './order-changes-panel';
import { PricePanel } from './price-panel';
import { useDraft } from './use-draft';

interface QuoteEditorProps {
  project: Project;
  priceList: PriceList;
  defaults: QuoteDefaults;
  quotes: Quote[];
  order: Order | null;
}

export function QuoteEditor({ project, priceList, defaults, quotes, order }: QuoteEditorProps): ReactNode {
  const t = useTexts(quoteEditorTexts);
  const language = useLanguage();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { isWide, isPhone } = useLayout();
  const { company } = useSession();
  const [isPreviewSelected, setIsPreviewSelected] = useState(false);
  const draft = useDraft(project.id, quotes, defaults);
  const { form } = draft;
  const snapshots = useSnapshots(project.id).data ?? [];
  const snapshotId = resolveQuoteSnapshotId(draft.settings.snapshotId, snapshots, project.designs);
  const settings = useMemo(() => ({ ...draft.settings, snapshotId }), [draft.settings, snapshotId]);

  const pricing = useMemo(() => priceQuote(project, priceList, order), [project, priceList, order]);
  const content = useMemo(
    () => buildQuoteContent({ project, pricing, company, defaults, settings, order }),
    [project, pricing, company, defaults, settings, order],
  );
  const { problems } = pricing.calculation;
  const numberedQuote = useMemo(() => findIdenticalQuote(quotes, content, new Date()), [quotes, content]);

  function getBlockingReason(): BlockingReason | null {
    if (problems.length > 0) return 'designProblem';
    if (!draft.isValid) return 'invalidFields';
    if (project.archivedAt !== null) return 'archived';
    const isUnchanged =
      order !== null && describeQuoteChanges(order.copy.content, content, language).length === 0;
    return isUnchanged ? 'unchangedOrder' : null;
  }

  const previewButton = (
    <Button
      label={t(isPreviewSelected ? 'backToForm' : 'preview')}
      icon={isPreviewSelected ? Pencil : Eye}
      variant={isPhone ? 'plain' : 'secondary'}
      onPress={() => setIsPreviewSelected(!isPreviewSelected)}
    />
  );
  const footer = (
    <EditorFooter
      projectId={project.id}
      draft={draft}
      content={content}
      quotes={quotes}
      numberedQuote={numberedQuote}
      blockingReason={getBlockingReason()}
    />
  );

  return (
    <Screen
      title={t(order === null ? 'title' : 'changeOrderTitle')}
      subtitle={project.name}
      layout="fill"
      actions={!isWide && previewButton}
      footer={footer}
      hasUnsavedChanges={!draft.isValid || draft.saveError !== null}
    >
      <View style={styles.panes}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={isWide ? styles.formPane : isPreviewSelected && styles.hidden}
          contentContainerStyle={styles.form}
        >
          <ErrorNotice error={draft.saveError} />
          {problems.length > 0 ? (
            <Notice
              tone="danger"
              title={t('problemsTitle')}
              message={problems.map((problem) => describeProblem(problem, language)).join('\n')}
            >
              <Button
                label={t('openDesign')}
                onPress={() => navigation.popTo('ProjectEditor', { projectId: project.id })}
              />
            </Notice>
          ) : (
            <>
              <OrderChangesPanel content={content} />
              <PricePanel form={form} content={content} />
              <StarterPricesNotice />
              <MarginPanel lines={content.lines} revenue={content.totals.afterDiscount} />
            </>
          )}
          <DocumentPanel form={form} project={project} />
          <TermsPanel
            defaultTerms={getBaseTerms(defaults, settings.language, order)}
            overrides={form.getValues('termOverrides')}
            onChange={(overrides) => form.reset({ ...form.getValues(), termOverrides: overrides })}
          />
          <QuoteListPanel
            title={t('projectQuotes')}
            quotes={quotes.filter((quote) => quote.number !== null)}
          />
        </ScrollView>
        {(isWide || isPreviewSelected) && (
          <View style={styles.previewPane}>
            {problems.length > 0 ? (
              <EmptyState icon={FileX} title={t('noPreview')} />
            ) : (
              <QuotePreview projectId={project.id} content={content} numberedQuoteId={numberedQuote?.id} />
            )}
          </View>
        )}
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row' },
  formPane: { width: 420, flexGrow: 0, flexShrink: 0, borderEndWidth: 1, borderEndColor: colors.rule },
  hidden: { display: 'none' },
  form: { padding: SPACING.md, gap: SPACING.md },
  previewPane: { flex: 1, backgroundColor: colors.surfaceSunken },
}));
