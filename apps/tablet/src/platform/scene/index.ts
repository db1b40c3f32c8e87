import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { Linking } from 'react-native';

import { getPergolaSceneModule } from '../../../modules/pergola-scene';
import type { SceneServices } from '../../services/scene';
import { DeviceArView, DeviceSceneView } from './device-views';

export const sceneServices: SceneServices = {
  SceneView: DeviceSceneView,
  ar: {
    kind: 'session',
    ArView: DeviceArView,
    getCapabilities: () => getPergolaSceneModule().getCapabilities(),
    hasCameraPermission: async () => (await getCameraPermissionsAsync()).granted,
    requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
    openSettings: () => Linking.openSettings(),
  },
};
