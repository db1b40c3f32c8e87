import type { FileContent } from '@pergola/api';
import { SPREADSHEET_FORMATS, type SpreadsheetFormat } from '@pergola/api/routes/spreadsheet-fields';
import type { Language } from '@pergola/locale';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { Dialog, ErrorNotice, useLanguage, useTexts } from '../../ui';
import { OfflineNotice } from '../requests/offline-reason';
import { RequestButton } from '../requests/request-button';
import { exportTexts } from './export-texts';

interface ExportDialogProps {
  /** Without its extension. */
  fileName: string;
  fetchFile: (query: { format: SpreadsheetFormat; language: Language }) => Promise<FileContent>;
  onClose: () => void;
}

export function ExportDialog({ fileName, fetchFile, onClose }: ExportDialogProps): ReactNode {
  const t = useTexts(exportTexts);
  const language = useLanguage();
  const { sharing } = useServices();
  const exportFile = useMutation({
    mutationFn: async (format: SpreadsheetFormat) =>
      sharing.exportFile({ ...(await fetchFile({ format, language })), name: `${fileName}.${format}` }),
    onSuccess: onClose,
  });
  return (
    <Dialog title={t('title')} onClose={onClose}>
      {SPREADSHEET_FORMATS.map((format) => (
        <RequestButton
          key={format}
          label={t(format)}
          isBusy={exportFile.isPending && exportFile.variables === format}
          onPress={() => exportFile.mutate(format)}
        />
      ))}
      <OfflineNotice />
      <ErrorNotice error={exportFile.error} />
    </Dialog>
  );
}
