import { stripBidiMarks } from '@pergola/locale';
import sanitizeFilename from 'sanitize-filename';

// At 3 UTF-8 bytes per code unit, this leaves room for the extension within a file system's 255 bytes.
const MAX_STEM_LENGTH = 80;

/** `name` must end in an extension, which is kept when the name is shortened. */
export function toSafeFileName(name: string): string {
  const extensionIndex = name.lastIndexOf('.');
  const stem = stripBidiMarks(name.slice(0, extensionIndex))
    .slice(0, MAX_STEM_LENGTH)
    // Half of a surrogate pair cannot be encoded in a file URI.
    .replace(/[\ud800-\udbff]$/, '')
    // expo-file-system leaves these unescaped, and Android's URI parser then refuses the path.
    .replace(/[[\]^]/g, '-');
  return sanitizeFilename(stem + name.slice(extensionIndex), { replacement: '-' });
}
