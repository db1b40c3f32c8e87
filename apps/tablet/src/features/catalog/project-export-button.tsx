import { calculationRoutes } from '@pergola/api/routes/calculations';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState, type ReactNode } from 'react';

import { Button, IconButton, useTexts } from '../../ui';
import { usePermission, useSession } from '../session';
import { useSync } from '../sync';
import { ExportDialog } from './export-dialog';
import { exportTexts } from './export-texts';

const ROUTE_BY_SHEET = { boq: calculationRoutes.exportBoq, 'cut-list': calculationRoutes.exportCutList };

interface ProjectExportButtonProps {
  project: { id: string; name: string };
  sheet: keyof typeof ROUTE_BY_SHEET;
}

export function ProjectExportButton({ project, sheet }: ProjectExportButtonProps): ReactNode {
  const t = useTexts(exportTexts);
  const { api, isReadOnly } = useSession();
  const sync = useSync();
  const [isOpen, setIsOpen] = useState(false);
  const route = ROUTE_BY_SHEET[sheet];
  if (!usePermission(route.access) || isReadOnly) return null;
  return (
    <>
      {sheet === 'boq' ? (
        <IconButton icon={FileSpreadsheet} label={t('title')} onPress={() => setIsOpen(true)} />
      ) : (
        <Button label={t('excel')} onPress={() => setIsOpen(true)} />
      )}
      {isOpen && (
        <ExportDialog
          fileName={`${t(sheet)} - ${project.name}`}
          fetchFile={async (query) => {
            await sync.waitForProject(project.id);
            return api.call(route, { params: { id: project.id }, query });
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
