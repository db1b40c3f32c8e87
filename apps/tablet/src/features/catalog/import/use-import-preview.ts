import { catalogRoutes } from '@pergola/api/routes/catalog';
import { MAX_IMPORT_BYTES, type ImportOptions, type ImportPreview } from '@pergola/domain/catalog';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../../services';
import type { NamedFile } from '../../../services/documents';
import { useApi } from '../../session';

// Android and Windows report a CSV file under the last three types.
const CONTENT_TYPES = [
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'text/csv',
  'text/plain',
  'text/tab-separated-values',
  'text/comma-separated-values',
  'application/csv',
  'application/vnd.ms-excel',
];

interface PreviewRequest {
  file: NamedFile;
  options: ImportOptions;
}

interface ImportPreviewState {
  /** The last preview that succeeded, with the file and the options that gave it. */
  result: (PreviewRequest & { preview: ImportPreview }) | null;
  isLoading: boolean;
  error: unknown;
  chooseFile(): void;
  changeOptions(options: ImportOptions): void;
}

/** A preview holds costs, so it lives in component state and never in the query cache. */
export function useImportPreview(onFileChosen: () => void): ImportPreviewState {
  const api = useApi();
  const { picker } = useServices();
  const [result, setResult] = useState<ImportPreviewState['result']>(null);
  const loadPreview = useMutation({
    async mutationFn({ file, options }: PreviewRequest) {
      const preview = await api.call(catalogRoutes.previewImport, { file: file.bytes, query: options });
      setResult({ file, options, preview });
    },
  });
  const pickFile = useMutation({
    mutationFn: () => picker.pickFile({ contentTypes: CONTENT_TYPES, maxBytes: MAX_IMPORT_BYTES }),
    onSuccess(file) {
      if (file !== null) loadPreview.mutate({ file, options: {} }, { onSuccess: onFileChosen });
    },
  });
  return {
    result,
    isLoading: loadPreview.isPending,
    error: pickFile.error ?? loadPreview.error,
    chooseFile: () => pickFile.mutate(),
    changeOptions(options) {
      if (result !== null) loadPreview.mutate({ file: result.file, options });
    },
  };
}
