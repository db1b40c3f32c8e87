import { Heebo_400Regular } from '@expo-google-fonts/heebo/400Regular';
import { Heebo_700Bold } from '@expo-google-fonts/heebo/700Bold';
import { embedFonts } from '@pergola/documents/fonts';
import { PREVIEW_WIDTH_PX } from '@pergola/documents/paper';
import { Asset } from 'expo-asset';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { HtmlPreviewProps } from '../../services/documents';

const MAX_SCALE = 1.25;

export function HtmlPreview({ html, title }: HtmlPreviewProps): ReactNode {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scrollOffsetRef = useRef(0);
  const scale = Math.min(size.width / PREVIEW_WIDTH_PX, MAX_SCALE);
  const fonts = {
    regularUrl: Asset.fromModule(Heebo_400Regular).uri,
    boldUrl: Asset.fromModule(Heebo_700Bold).uri,
  };

  /** Each edit reloads the frame, which would otherwise jump back to its first page. */
  function restoreScrollOffset(frameWindow: Window | null): void {
    frameWindow?.scrollTo(0, scrollOffsetRef.current);
    frameWindow?.addEventListener('scroll', () => (scrollOffsetRef.current = frameWindow.scrollY));
  }

  return (
    <View style={{ flex: 1, overflow: 'hidden' }} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          title={title}
          // Scripts stay off. The origin is kept so that the frame can load the app's font files.
          sandbox="allow-same-origin"
          srcDoc={embedFonts(html, fonts)}
          onLoad={(event) => restoreScrollOffset(event.currentTarget.contentWindow)}
          style={{
            position: 'absolute',
            left: 0,
            width: size.width / scale,
            height: size.height / scale,
            border: 0,
            transform: `scale(${scale})`,
            transformOrigin: 'top left',
          }}
        />
      )}
    </View>
  );
}
