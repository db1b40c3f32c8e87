import { Directory, File, Paths } from 'expo-file-system';
import Share, { type ShareOptions } from 'react-native-share';

import type { NamedFile, ShareOutcome, ShareService } from '../../services/documents';
import { toSafeFileName } from './to-safe-file-name';

async function openShareSheet(options: ShareOptions): Promise<ShareOutcome> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success ? 'shared' : 'cancelled';
}

async function shareFile({ name, contentType, bytes }: NamedFile): Promise<ShareOutcome> {
  // Android shares only from the cache, and the receiving app reads the file after the sheet has closed.
  const directory = new Directory(Paths.cache, 'shared');
  directory.create({ idempotent: true });
  const file = new File(directory, toSafeFileName(name));
  file.create({ overwrite: true });
  file.write(bytes);
  // No `message` is set: WhatsApp can drop a file that comes with one.
  return openShareSheet({ url: file.uri, type: contentType });
}

export const sharing: ShareService = {
  shareFile,
  exportFile: shareFile,
  shareText: (message) => openShareSheet({ message }),
};
