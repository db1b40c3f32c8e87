import { modelRoutes } from '@pergola/api/routes/models';
import { useQuery } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import type { SystemViewerService } from '../../../services/scene';
import { Button, QueryView, Stack, Text, useTexts } from '../../../ui';
import { useApi } from '../../session';
import { useSync } from '../../sync';
import { AssemblyPreview } from '../assembly-preview';
import type { DesignProps } from '../design-screen';
import { arTexts } from './ar-texts';

/** Well within the lifetime of the addresses. */
const LINK_REFRESH_INTERVAL_MS = 10 * 60 * 1000;

/** The addresses are fetched before the tap, because a browser opens its AR viewer only from the tap itself. */
export function SystemViewerLauncher({
  project,
  assembly,
  service,
}: DesignProps & { service: SystemViewerService }): ReactNode {
  const t = useTexts(arTexts);
  const api = useApi();
  const { waitForProject } = useSync();
  const params = { projectId: project.id, designId: assembly.designId };
  const linksQuery = useQuery({
    queryKey: ['model-links', params],
    async queryFn() {
      // The server builds the model, so it needs this device's edits first.
      await waitForProject(project.id);
      return api.call(modelRoutes.getModelLinks, { params });
    },
    refetchInterval: LINK_REFRESH_INTERVAL_MS,
    gcTime: 0,
    meta: { persist: false },
  });

  return (
    <QueryView query={linksQuery}>
      {(links) => (
        <>
          <AssemblyPreview assembly={assembly} />
          <Stack padding="lg">
            <Text>{t('viewerMessage')}</Text>
            <Button
              label={t('openViewer')}
              variant="primary"
              icon={ScanLine}
              onPress={() => service.openModel(links)}
            />
          </Stack>
        </>
      )}
    </QueryView>
  );
}
