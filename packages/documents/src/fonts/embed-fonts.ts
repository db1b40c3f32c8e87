/** URLs of Heebo's TrueType files. For printing they are data URLs, so that no network is needed. */
export interface DocumentFonts {
  regularUrl: string;
  boldUrl: string;
}

export function toFontDataUrl(base64: string): string {
  return `data:font/ttf;base64,${base64}`;
}

function declareFont(weight: number, url: string): string {
  return `@font-face{font-family:Heebo;font-weight:${weight};src:url("${url}")}`;
}

/** Adds Heebo to a document. Printers call this, so templates name the font without carrying it. */
export function embedFonts(documentHtml: string, fonts: DocumentFonts): string {
  const fontStyles = declareFont(400, fonts.regularUrl) + declareFont(700, fonts.boldUrl);
  return documentHtml.replace('</head>', `<style>${fontStyles}</style></head>`);
}
