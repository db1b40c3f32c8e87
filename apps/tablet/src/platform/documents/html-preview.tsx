import { embedFonts, type DocumentFonts } from '@pergola/documents/fonts';
import { useEffect, useState, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { WebView } from 'react-native-webview';

import type { HtmlPreviewProps } from '../../services/documents';
import { loadFonts } from './load-fonts';

/** The document's viewport tag scales its pages to the view's width. */
export function HtmlPreview({ html, title }: HtmlPreviewProps): ReactNode {
  const [fonts, setFonts] = useState<DocumentFonts | null>(null);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => void loadFonts().then(setFonts, showBoundary), [showBoundary]);
  if (fonts === null) return null;
  return <WebView aria-label={title} javaScriptEnabled={false} source={{ html: embedFonts(html, fonts) }} />;
}
