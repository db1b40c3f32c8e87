import type { Rect, Size } from '@pergola/documents/drawing';
import type { Point2 } from '@pergola/engine';

/** The magnification of the fitted drawing, and the offset of its centre from the view's centre in points. */
export interface Camera {
  zoom: number;
  pan: Point2;
}

export const FITTED_CAMERA: Camera = { zoom: 1, pan: { x: 0, y: 0 } };
export const MAX_ZOOM = 12;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Scales by `factor` and moves what was at `from` to `to`. Both are measured from the view's centre. */
export interface CameraMove {
  factor: number;
  from: Point2;
  to: Point2;
}

/** Applies a move, keeping the drawing in the view. */
export function moveCamera(camera: Camera, { factor, from, to }: CameraMove, viewSize: Size): Camera {
  const zoom = clamp(camera.zoom * factor, 1, MAX_ZOOM);
  function getPan(axis: 'x' | 'y', viewLength: number): number {
    const limit = (viewLength * (zoom - 1)) / 2;
    return clamp(to[axis] - ((from[axis] - camera.pan[axis]) * zoom) / camera.zoom, -limit, limit);
  }
  return { zoom, pan: { x: getPan('x', viewSize.width), y: getPan('y', viewSize.height) } };
}

export interface ViewTransform {
  viewBox: Rect;
  /** Points per drawing unit. */
  magnification: number;
  /** The offset from the view's centre at which a point of the drawing shows. */
  toViewOffset(point: Point2): Point2;
}

export function getViewTransform(bounds: Rect, viewSize: Size, { zoom, pan }: Camera): ViewTransform {
  const magnification = zoom * Math.min(viewSize.width / bounds.width, viewSize.height / bounds.height);
  const width = viewSize.width / magnification;
  const height = viewSize.height / magnification;
  const centreX = bounds.x + bounds.width / 2 - pan.x / magnification;
  const centreY = bounds.y + bounds.height / 2 - pan.y / magnification;
  return {
    viewBox: { x: centreX - width / 2, y: centreY - height / 2, width, height },
    magnification,
    toViewOffset: ({ x, y }) => ({ x: (x - centreX) * magnification, y: (y - centreY) * magnification }),
  };
}
