/** Files by path. Every path starts with its company's id; build it with `getCompanyFilePath`. */
export interface FileStore {
  /** Stores the whole file or nothing. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Resolves to null when there is no such file. */
  read(path: string): Promise<Buffer | null>;
  remove(path: string): Promise<void>;
  listPaths(companyId: string): Promise<string[]>;
}

const SAFE_SEGMENT = /^\w[\w.-]*$/;

/** `getCompanyFilePath(companyId, 'quotes', `${quoteId}.pdf`)`. Segments are ids, never user text. */
export function getCompanyFilePath(companyId: string, ...segments: string[]): string {
  const unsafeSegment = [companyId, ...segments].find((segment) => !SAFE_SEGMENT.test(segment));
  if (unsafeSegment !== undefined)
    throw new Error(`Unsafe file path segment: ${JSON.stringify(unsafeSegment)}`);
  return [companyId, ...segments].join('/');
}
