import type { FileContent } from '@pergola/api';
import type { PrintContext } from '@pergola/documents/production';
import { productionTexts } from '@pergola/documents/saw-list';
import type * as Templates from '@pergola/documents/templates';
import { isBarCut, type SawBar } from '@pergola/domain/workshop';
import type { Language } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services';
import { Button, ErrorNotice, Row, Stack, Text, useLanguage, useLayout, useTexts } from '../../../ui';
import { cutListTexts } from '../../cut-list/texts';
import { useSession } from '../../session';
import { useIsOnline, useSync } from '../../sync';
import { ProgressBar } from '../progress-bar';
import { sawTexts } from './texts';
import { useTickedBars } from './use-ticked-bars';

type PrintedDocument = 'list' | 'labels';

interface SawFooterProps {
  bars: SawBar[];
  fileStem: string;
  /** A device prints by itself, offline too. */
  renderHtml: (
    templates: typeof Templates,
    input: PrintContext & { document: PrintedDocument },
    tickedBars: SawBar[],
  ) => string;
  /** A browser asks the server. */
  fetchPdf: (query: { document: PrintedDocument; language: Language }) => Promise<FileContent>;
  /** The screen's main button. */
  children?: ReactNode;
}

/** A list's progress, with its PDF and its labels. */
export function SawFooter({ bars, fileStem, renderHtml, fetchPdf, children }: SawFooterProps): ReactNode {
  const t = useTexts(sawTexts);
  const tProduction = useTexts(productionTexts);
  const tCutList = useTexts(cutListTexts);
  const language = useLanguage();
  const { isPhone } = useLayout();
  const { printer, sharing } = useServices();
  const { company } = useSession();
  const { sendChanges } = useSync();
  const canPrint = useIsOnline() || printer !== null;
  const tickedBars = useTickedBars(bars);
  const cutCount = tickedBars.filter(isBarCut).length;
  const progress = t('barsCut', { cutCount, barCount: bars.length });

  async function createPdf(document: PrintedDocument): Promise<Uint8Array> {
    if (printer !== null) {
      const templates = await import('@pergola/documents/templates');
      return printer.printToPdf(
        renderHtml(templates, { company, language, document, now: new Date() }, tickedBars),
      );
    }
    await sendChanges();
    return (await fetchPdf({ document, language })).bytes;
  }

  const print = useMutation({
    mutationFn: async (document: PrintedDocument) =>
      sharing.exportFile({
        name: document === 'list' ? `${fileStem}.pdf` : `${fileStem} - ${tProduction('labels')}.pdf`,
        contentType: 'application/pdf',
        bytes: await createPdf(document),
      }),
  });

  function renderPrintButton(document: PrintedDocument): ReactNode {
    const [icon, label] = document === 'list' ? [FileText, t('pdf')] : [Tags, tProduction('labels')];
    return (
      <Button
        icon={isPhone ? undefined : icon}
        label={label}
        disabled={!canPrint}
        isBusy={print.isPending && print.variables === document}
        onPress={() => print.mutate(document)}
      />
    );
  }

  return (
    <Stack gap="sm">
      <ErrorNotice error={print.error} />
      <Row justify="flex-end" gap={isPhone ? 'md' : 'xl'} wrap>
        {bars.length > 0 && (
          <Stack gap="xs" style={styles.progress}>
            <Text variant={isPhone ? 'strong' : 'title'}>{progress}</Text>
            <ProgressBar label={progress} value={cutCount} max={bars.length} />
          </Stack>
        )}
        <Row gap="sm" justify="flex-end" wrap style={styles.buttons}>
          {renderPrintButton('list')}
          {bars.length > 0 && renderPrintButton('labels')}
          {children}
        </Row>
      </Row>
      {!canPrint && (
        <Text variant="caption" color="textMuted" align="end">
          {tCutList('pdfNeedsConnection')}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, flexBasis: 240 },
  buttons: { maxWidth: '100%' },
});
