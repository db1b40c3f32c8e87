import type { DimensionField, Point2 } from '@pergola/engine';

/** A colour that the painter resolves, so that one drawing serves paper and both colour schemes. */
type PenName = 'ink' | 'muted' | 'accent' | 'paper' | 'shade';
type Palette = Record<PenName, string>;

export type HexColor = `#${string}`;
type Paint = PenName | HexColor;

export type Layer = 'walls' | 'frame' | 'roof' | 'posts' | 'extras' | 'dimensions' | 'marks';

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point2, Size {}

export interface Contour {
  points: Point2[];
  isClosed: boolean;
  /** Draws the contour `count` times, each moved by `step` from the one before. */
  repeat?: { count: number; step: Point2 };
  /** The part that the contour shows. */
  mark?: string;
}

export interface ShapeStyle {
  layer: Layer;
  fill?: Paint;
  fillOpacity?: number;
  stroke?: Paint;
  strokeWidth?: number;
  isDashed?: boolean;
}

/** Contours of one style, painted as one path. */
export interface Shape extends ShapeStyle {
  contours: Contour[];
}

/** A dimension or a mark. Labels hold no words, so a drawing is the same in both languages. */
export interface Label {
  layer: Layer;
  text: string;
  centre: Point2;
  /** Clockwise. */
  angleDeg: number;
  fontSize: number;
  color: Paint;
  /** A tag is bold, and stands in a frame that hides what lies under it. */
  isTag: boolean;
  /** The design field that a tap on the label edits. */
  field?: DimensionField;
}

/** A finished layout in drawing units, which are CSS pixels at its natural size. Painters add nothing to it. */
export interface Drawing {
  bounds: Rect;
  /** Drawing units per millimetre. Both coordinate systems have the same origin. */
  scale: number;
  /** In painting order. */
  shapes: Shape[];
  labels: Label[];
}

export function resolvePaint(paint: Paint | undefined, palette: Palette): string {
  if (paint === undefined) return 'none';
  return paint.startsWith('#') ? paint : palette[paint as PenName];
}
