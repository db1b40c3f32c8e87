/** Absolute addresses of one model that need no sign-in. */
export interface ModelLinks {
  glbUrl: string;
  usdzUrl: string;
}

/** Opens Android's Scene Viewer with resizing off. A device without it goes to `fallbackUrl`. */
export function buildSceneViewerUrl(glbUrl: string, fallbackUrl: string): string {
  const query = new URLSearchParams({ file: glbUrl, mode: 'ar_preferred', resizable: 'false' });
  const intent = [
    'scheme=https',
    'package=com.google.android.googlequicksearchbox',
    'action=android.intent.action.VIEW',
    `S.browser_fallback_url=${encodeURIComponent(fallbackUrl)}`,
  ];
  return `intent://arvr.google.com/scene-viewer/1.0?${query}#Intent;${intent.join(';')};end;`;
}

/** The address for an `<a rel="ar">`, with scaling off. */
export function buildQuickLookUrl(usdzUrl: string): string {
  return `${usdzUrl}#allowsContentScaling=0`;
}
