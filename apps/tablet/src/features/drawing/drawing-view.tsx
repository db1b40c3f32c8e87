import type { Drawing, Size, Viewport } from '@pergola/documents/drawing';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, Row, TYPOGRAPHY, useTexts } from '../../ui';
import { FITTED_CAMERA, getViewTransform, MAX_ZOOM, moveCamera, type CameraMove } from './camera';
import { DrawingSvg } from './drawing-svg';
import { MeasuredView } from './measured-view';
import { drawingTexts } from './texts';
import { ZoomSurface } from './zoom-surface';

// A narrower view shows a sheet of this width reduced, since labels at full size would bury the drawing.
const MIN_SHEET_WIDTH = 480;
const BUTTON_ZOOM_FACTOR = 2;
const VIEW_CENTRE = { x: 0, y: 0 };

interface DrawingViewProps {
  /** Keep its identity stable: the drawing is laid out again when it changes. */
  layOut: (viewport: Viewport) => Drawing;
  /** The accessible name. */
  label: string;
}

function SizedDrawingView({ layOut, label, size }: DrawingViewProps & { size: Size }): ReactNode {
  const t = useTexts(drawingTexts);
  const drawing = useMemo(() => {
    const reduction = Math.max(1, MIN_SHEET_WIDTH / size.width);
    const { fontSize } = TYPOGRAPHY.label;
    return layOut({ width: size.width * reduction, height: size.height * reduction, fontSize });
  }, [layOut, size]);
  const [camera, setCamera] = useState(FITTED_CAMERA);
  const move = (change: CameraMove): void => setCamera((current) => moveCamera(current, change, size));
  const zoomBy = (factor: number): void => move({ factor, from: VIEW_CENTRE, to: VIEW_CENTRE });
  return (
    <>
      <ZoomSurface label={label} onMove={move}>
        <DrawingSvg drawing={drawing} viewBox={getViewTransform(drawing.bounds, size, camera).viewBox} />
      </ZoomSurface>
      <Row gap="sm" style={styles.buttons}>
        <IconButton
          variant="secondary"
          icon={ZoomOut}
          label={t('zoomOut')}
          disabled={camera.zoom === 1}
          onPress={() => zoomBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          variant="secondary"
          icon={ZoomIn}
          label={t('zoomIn')}
          disabled={camera.zoom === MAX_ZOOM}
          onPress={() => zoomBy(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </>
  );
}

/** Fills its parent with a drawing that zooms by pinch, wheel or buttons, and pans by dragging. */
export function DrawingView(props: DrawingViewProps): ReactNode {
  return <MeasuredView>{(size) => <SizedDrawingView {...props} size={size} />}</MeasuredView>;
}

const styles = StyleSheet.create({ buttons: { position: 'absolute', bottom: 0, end: 0 } });
