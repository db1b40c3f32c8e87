import type { NamedFile, ShareOutcome, ShareService } from '../../services/documents';
import { toSafeFileName } from './to-safe-file-name';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function toBrowserFile({ name, contentType, bytes }: NamedFile): File {
  return new File([new Uint8Array(bytes)], toSafeFileName(name), { type: contentType });
}

/** Resolves to null when this page cannot use Web Share for `data`. */
async function openShareSheet(data: ShareData): Promise<ShareOutcome | null> {
  if (!navigator.canShare?.(data)) return null;
  try {
    await navigator.share(data);
    return 'shared';
  } catch (error) {
    const errorName = (error as Error).name;
    if (errorName === 'AbortError') return 'cancelled';
    // The tap's user activation expired while the file was being prepared.
    if (errorName === 'NotAllowedError') return null;
    throw error;
  }
}

async function downloadFile(namedFile: NamedFile): Promise<ShareOutcome> {
  const file = toBrowserFile(namedFile);
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
  return 'shared';
}

async function copyText(text: string): Promise<'copied'> {
  const { setStringAsync } = await import('expo-clipboard');
  if (!(await setStringAsync(text))) throw new Error('The browser refused to write to the clipboard');
  return 'copied';
}

export const sharing: ShareService = {
  shareFile: async (file) => (await openShareSheet({ files: [toBrowserFile(file)] })) ?? downloadFile(file),
  exportFile: downloadFile,
  shareText: async (text) => (await openShareSheet({ text })) ?? copyText(text),
};
