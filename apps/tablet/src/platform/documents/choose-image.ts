import { ProblemError } from '@pergola/domain/problems';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { ImageOptions } from '../../services/documents';

/** Resolves to the image's URI, or to null when the user cancels. */
export async function chooseImage(source: ImageOptions['source']): Promise<string | null> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    throw new ProblemError('photo-camera-denied');
  }
  const { assets } = await (source === 'camera' ? launchCameraAsync() : launchImageLibraryAsync());
  return assets?.[0]?.uri ?? null;
}
