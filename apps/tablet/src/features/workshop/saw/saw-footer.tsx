import type { FileContent } from '@pergola/api';
import type { PrintContext } from '@pergola/documents/production';
import { listLabelRanges, productionTexts, type PrintRequest } from '@pergola/documents/saw-list';
import { isBarCut, type SawBar } from '@pergola/domain/workshop';
import type { Language } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import Tags from 'lucide-react-native/icons/tags';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../../services';
import {
  Button,
  ErrorNotice,
  OptionDialog,
  Row,
  Stack,
  Text,
  useLanguage,
  useLayout,
  useTexts,
} from '../../../ui';
import { cutListTexts } from '../../cut-list/texts';
import { useSession } from '../../session';
import { useIsOnline, useSync } from '../../sync';
import { ProgressBar } from '../progress-bar';
import { sawTexts } from './texts';
import { useTickedBars } from './use-ticked-bars';

interface SawFooterProps {
  bars: SawBar[];
  fileStem: string;
  /** A device prints by itself, offline too. */
  renderHtml: (input: PrintContext & PrintRequest, tickedBars: SawBar[]) => string;
  /** A browser asks the server. */
  fetchPdf: (query: PrintRequest & { language: Language }) => Promise<FileContent>;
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
  const { company, isReadOnly } = useSession();
  const { sendChanges } = useSync();
  const canPrint = useIsOnline() || printer !== null;
  const tickedBars = useTickedBars(bars);
  const cutCount = tickedBars.filter(isBarCut).length;
  const progress = t('barsCut', { cutCount, count: bars.length });
  const labelFileNames = listLabelRanges(bars).map((range) => t('labelRange', range));
  const [isChoosingLabels, setIsChoosingLabels] = useState(false);

  async function createPdf(request: PrintRequest): Promise<Uint8Array> {
    if (printer !== null) {
      return printer.printToPdf(renderHtml({ ...request, company, language, now: new Date() }, tickedBars));
    }
    await sendChanges();
    return (await fetchPdf({ ...request, language })).bytes;
  }

  const print = useMutation({
    mutationFn: async ({ name, ...request }: PrintRequest & { name: string }) =>
      sharing.exportFile({ name, contentType: 'application/pdf', bytes: await createPdf(request) }),
  });
  const pendingDocument = print.isPending ? print.variables.document : null;

  function printLabels(labelFileIndex: number): void {
    setIsChoosingLabels(false);
    print.mutate({
      document: 'labels',
      labelFileIndex,
      name: `${fileStem} - ${labelFileNames[labelFileIndex]}.pdf`,
    });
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
        {!isReadOnly && (
          <Row gap="sm" justify="flex-end" wrap style={styles.buttons}>
            <Button
              icon={isPhone ? undefined : FileText}
              label={t('pdf')}
              disabled={!canPrint}
              isBusy={pendingDocument === 'list'}
              onPress={() => print.mutate({ document: 'list', name: `${fileStem}.pdf` })}
            />
            {labelFileNames.length > 0 && (
              <Button
                icon={isPhone ? undefined : Tags}
                label={tProduction('labels')}
                disabled={!canPrint}
                isBusy={pendingDocument === 'labels'}
                onPress={() => (labelFileNames.length > 1 ? setIsChoosingLabels(true) : printLabels(0))}
              />
            )}
            {children}
          </Row>
        )}
      </Row>
      {isChoosingLabels && (
        <OptionDialog
          title={tProduction('labels')}
          options={labelFileNames.map((label, value) => ({ label, value }))}
          onSelect={printLabels}
          onClose={() => setIsChoosingLabels(false)}
        />
      )}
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
