import { Platform, type ViewStyle } from 'react-native';

/** Stops a browser from scrolling or zooming the page for a gesture that starts on the view. */
export const GESTURE_STYLE = Platform.select({ web: { touchAction: 'none', cursor: 'grab' } }) as
  ViewStyle | undefined;
