import { buildQuickLookUrl, buildSceneViewerUrl, type ModelLinks } from './links';

/** The AR viewer that this browser can open, if any. */
export function detectSystemViewer(): 'quick-look' | 'scene-viewer' | null {
  if (document.createElement('a').relList.supports('ar')) return 'quick-look';
  return /android/i.test(navigator.userAgent) ? 'scene-viewer' : null;
}

/** Both viewers open only from a user gesture, so call this directly in a tap handler. */
export function openSystemViewer({ glbUrl, usdzUrl }: ModelLinks): void {
  const anchor = document.createElement('a');
  if (detectSystemViewer() === 'quick-look') {
    anchor.rel = 'ar';
    anchor.href = buildQuickLookUrl(usdzUrl);
    // Safari treats the link as a download unless it contains an image.
    anchor.append(document.createElement('img'));
  } else {
    anchor.href = buildSceneViewerUrl(glbUrl, location.href);
  }
  anchor.click();
}
