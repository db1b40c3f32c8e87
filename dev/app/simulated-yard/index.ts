import type { AppServices } from '@pergola/tablet/src/services';
import { lazy } from 'react';
import { Platform } from 'react-native';

import { isSwitchOn, setSwitch, SWITCH_NAMES } from './switches';

/**
 * Replaces a browser's AR with a simulated yard. A device keeps its real AR, and so does a browser that is
 * opened with `?yard=off`.
 */
export function addSimulatedYard(services: AppServices): AppServices {
  if (Platform.OS !== 'web') return services;
  const switchNames = new URLSearchParams(location.search).get('yard')?.split(',') ?? [];
  if (switchNames.includes('off')) return services;
  for (const name of SWITCH_NAMES) setSwitch(name, switchNames.includes(name));

  const hasCameraPermission = async (): Promise<boolean> => !isSwitchOn('denied-camera');
  return {
    ...services,
    ar: {
      kind: 'session',
      ArView: lazy(() => import('./simulated-ar-view')),
      getCapabilities: async () => ({ isSupported: true, hasLidar: isSwitchOn('lidar') }),
      hasCameraPermission,
      requestCameraPermission: hasCameraPermission,
      openSettings: async () => setSwitch('denied-camera', !confirm('Simulated Settings: allow the camera?')),
    },
  };
}
