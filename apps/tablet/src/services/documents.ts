import type { FileContent } from '@pergola/api';
import type { ComponentType } from 'react';

export interface NamedFile extends FileContent {
  /** With its extension. It may hold user text: characters that a file system refuses are replaced. */
  name: string;
}

export interface PrintService {
  /** Prints a document from @pergola/documents on A4, with its font inlined. */
  printToPdf(documentHtml: string): Promise<Uint8Array>;
}

export type ShareOutcome = 'shared' | 'cancelled';

export interface ShareService {
  /** Opens the share sheet. A browser without one downloads the file, which counts as shared. */
  shareFile(file: NamedFile): Promise<ShareOutcome>;
  /** For a file that the user keeps: the share sheet on a device, always a download in a browser. */
  exportFile(file: NamedFile): Promise<ShareOutcome>;
  /** Shares text, which may hold a link. A browser without a share sheet copies it to the clipboard. */
  shareText(text: string): Promise<ShareOutcome | 'copied'>;
}

export interface ImageOptions {
  /** Browsers ignore this: their own file chooser offers the camera. The default is `library`. */
  source?: 'library' | 'camera';
  /** The longer side is reduced to this. */
  maxSizePx: number;
  /** `png` keeps transparency, as a logo needs. */
  format: 'jpeg' | 'png';
}

/** Both methods resolve to null when the user cancels. */
export interface PickerService {
  /** Rejects with a `ProblemError` before reading a file of more than `maxBytes`. */
  pickFile(options: { contentTypes: string[]; maxBytes: number }): Promise<NamedFile | null>;
  pickImage(options: ImageOptions): Promise<FileContent | null>;
}

export interface HtmlPreviewProps {
  html: string;
  title: string;
}

export interface DocumentServices {
  /** Null in a browser, which asks the server for its PDFs. */
  printer: PrintService | null;
  sharing: ShareService;
  picker: PickerService;
  /** Shows a document's pages, scaled to the width of the parent that it fills. Needs an error boundary above it. */
  HtmlPreview: ComponentType<HtmlPreviewProps>;
}
