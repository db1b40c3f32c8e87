import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../navigation';
import { useServices } from '../../../services';
import { EmptyState, QueryView, useTexts } from '../../../ui';
import { DesignScreen, type DesignProps } from '../design-screen';
import { sceneTexts } from '../scene-texts';
import { useArCapabilities } from '../use-ar-capabilities';
import { arTexts } from './ar-texts';
import { CameraGate } from './camera-gate';
import { SystemViewerLauncher } from './system-viewer-launcher';

function ArContent(design: DesignProps): ReactNode {
  const t = useTexts(arTexts);
  const { ar } = useServices();
  return (
    <QueryView query={useArCapabilities()}>
      {({ isSupported, hasLidar }) => {
        if (!isSupported)
          return (
            <EmptyState icon={ScanLine} title={t('unsupportedTitle')} message={t('unsupportedMessage')} />
          );
        if (ar.kind === 'system-viewer') return <SystemViewerLauncher {...design} service={ar} />;
        return <CameraGate key={String(hasLidar)} {...design} service={ar} hasLidar={hasLidar} />;
      }}
    </QueryView>
  );
}

export function ArScreen({ projectId, designId }: ScreenProps<'Ar'>): ReactNode {
  const t = useTexts(sceneTexts);
  return (
    <DesignScreen projectId={projectId} designId={designId} title={t('arTitle')}>
      {(design) => <ArContent {...design} />}
    </DesignScreen>
  );
}
