import { ProblemError } from '@pergola/domain/problems';
import { getDocumentAsync } from 'expo-document-picker';

import type { PickerService } from '../../services/documents';
import { chooseImage } from './choose-image';
import { readFileBytes } from './read-file-bytes';

export const picker: PickerService = {
  async pickFile({ contentTypes, maxBytes }) {
    const { assets } = await getDocumentAsync({ type: contentTypes, base64: false });
    const asset = assets?.[0];
    if (asset === undefined) return null;
    if ((asset.size ?? 0) > maxBytes)
      throw new ProblemError('too-large', { limitMb: Math.round(maxBytes / 2 ** 20) });
    const contentType = asset.mimeType || 'application/octet-stream';
    return { name: asset.name, contentType, bytes: await readFileBytes(asset.uri) };
  },

  async pickImage(options) {
    const originalUri = await chooseImage(options.source);
    if (originalUri === null) return null;
    const { convertImage } = await import('./convert-image');
    const bytes = await readFileBytes(await convertImage(originalUri, options));
    return { bytes, contentType: `image/${options.format}` };
  },
};
