import { detectSystemViewer, openSystemViewer } from '@pergola/scene/system-viewer';

import type { SceneServices } from '../../services/scene';
import { BrowserSceneView } from './browser-scene-view';

export const sceneServices: SceneServices = {
  SceneView: BrowserSceneView,
  ar: {
    kind: 'system-viewer',
    getCapabilities: async () => ({ isSupported: detectSystemViewer() !== null, hasLidar: false }),
    openModel: openSystemViewer,
  },
};
