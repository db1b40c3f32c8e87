import { planRoutes } from '@pergola/api/routes/plans';
import { DXF_CONTENT_TYPE, writePlansDxf } from '@pergola/documents/dxf';
import { renderProjectPlansHtml } from '@pergola/documents/workshop';
import type { Project } from '@pergola/domain/projects';
import type { AssembledProject } from '@pergola/engine';
import { useMutation } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { useServices } from '../../services';
import { Button, ErrorNotice, Row, Stack, Text, useLanguage, useTexts } from '../../ui';
import { ProjectExportButton } from '../catalog/project-export-button';
import { useSession } from '../session';
import { useIsOnline, useSync } from '../sync';
import { cutListTexts } from './texts';

interface ExportBarProps {
  project: Project;
  assembledProject: AssembledProject;
}

/** A device makes both files itself, offline too. A browser asks the server for the PDF. */
export function ExportBar({ project, assembledProject }: ExportBarProps): ReactNode {
  const t = useTexts(cutListTexts);
  const language = useLanguage();
  const { printer, sharing } = useServices();
  const { api, company } = useSession();
  const { waitForProject } = useSync();
  const canPrint = useIsOnline() || printer !== null;
  const fileStem = `${project.name} - ${t('title')}`;

  async function createPdf(): Promise<Uint8Array> {
    if (printer !== null) {
      return printer.printToPdf(
        renderProjectPlansHtml({ project, assembledProject, company, language, now: new Date() }),
      );
    }
    await waitForProject(project.id);
    return (
      await api.call(planRoutes.getProjectPlansPdf, { params: { id: project.id }, query: { language } })
    ).bytes;
  }

  async function exportPlans(format: 'pdf' | 'dxf'): Promise<unknown> {
    const name = `${fileStem}.${format}`;
    if (format === 'pdf')
      return sharing.exportFile({ name, contentType: 'application/pdf', bytes: await createPdf() });
    const bytes = writePlansDxf({ assemblies: assembledProject.assemblies, isReleased: false });
    return sharing.exportFile({ name, contentType: DXF_CONTENT_TYPE, bytes });
  }

  const { mutate, error, isPending, variables: format } = useMutation({ mutationFn: exportPlans });
  return (
    <Stack gap="sm">
      <ErrorNotice error={error} />
      <Row gap="sm" justify="flex-end" wrap>
        <ProjectExportButton project={project} sheet="cut-list" />
        <Button label={t('exportDxf')} isBusy={isPending && format === 'dxf'} onPress={() => mutate('dxf')} />
        <Button
          variant="primary"
          icon={FileText}
          label={t('exportPdf')}
          disabled={!canPrint}
          isBusy={isPending && format === 'pdf'}
          onPress={() => mutate('pdf')}
        />
      </Row>
      {!canPrint && (
        <Text variant="caption" color="textMuted" align="end">
          {t('pdfNeedsConnection')}
        </Text>
      )}
    </Stack>
  );
}
