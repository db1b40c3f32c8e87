import type { View } from 'react-native';

/** Despite `touch-action`, Chromium treats a fast stroke as a fling and discards the tap that follows it. */
export function preventFling(view: View | null): void {
  const element = view as unknown as HTMLElement | null;
  element?.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
}
