import type { Point2 } from '@pergola/engine';

import type { Contour, Drawing, Label, Shape, ShapeStyle, Size } from './drawing';
import { getLabelCorners } from './label';
import { placeLabels, type LabelRequest } from './place-labels';
import { createConvexArea, createLine, createPolygon, getBounds, type ConvexArea } from './polygon';
import { movePoint, scalePoint } from './vector';

export const LINE_WIDTHS = { hairline: 0.5, regular: 0.8, heavy: 1.4 };

const DIMENSION_LINE_STYLE: ShapeStyle = { layer: 'dimensions', stroke: 'muted', strokeWidth: 0.6 };
const TICK_STYLE: ShapeStyle = { layer: 'dimensions', stroke: 'ink', strokeWidth: LINE_WIDTHS.heavy };
const LEADER_STYLE: ShapeStyle = { layer: 'marks', stroke: 'ink', strokeWidth: LINE_WIDTHS.hairline };
const BOUNDS_PADDING = 2;
const MIN_MODEL_SHARE = 0.4;

/** The space that a drawing should fill, and the size of its labels, in drawing units. */
export interface Viewport extends Size {
  fontSize: number;
}

/** The scale at which `modelMm` fills the viewport, less the `marginEm` that its dimensions need. */
export function fitScale(modelMm: Size, viewport: Viewport, marginEm: Size): number {
  const [widthScale, heightScale] = (['width', 'height'] as const).map((axis) => {
    const available = viewport[axis] - marginEm[axis] * viewport.fontSize;
    return Math.max(available, viewport[axis] * MIN_MODEL_SHARE) / modelMm[axis];
  }) as [number, number];
  return Math.min(widthScale, heightScale);
}

function listOuterPoints({ points, repeat }: Contour): Point2[] {
  if (repeat === undefined) return points;
  return [...points, ...points.map((point) => movePoint(point, repeat.step, repeat.count - 1))];
}

function createTagFrames(labels: Label[]): Shape[] {
  const tags = labels.filter((label) => label.isTag);
  return [...new Set(tags.map((tag) => tag.color))].map((color) => ({
    layer: 'marks',
    fill: 'paper',
    stroke: color,
    strokeWidth: LINE_WIDTHS.regular,
    contours: tags.filter((tag) => tag.color === color).map((tag) => createPolygon(getLabelCorners(tag))),
  }));
}

/** Collects a drawing's shapes and labels, in drawing units. `finish` places the labels. */
export class Canvas {
  private readonly shapes: Shape[] = [];
  private readonly dimensionLines: Contour[] = [];
  private readonly ticks: Contour[] = [];
  private readonly obstacles: ConvexArea[] = [];
  private readonly labelRequests: LabelRequest[] = [];

  constructor(
    readonly scale: number,
    readonly fontSize: number,
  ) {}

  fromMm(pointMm: Point2): Point2 {
    return scalePoint(pointMm, this.scale);
  }

  addShape(style: ShapeStyle, contours: Contour[]): void {
    if (contours.length > 0) this.shapes.push({ ...style, contours });
  }

  /** Keeps labels off a convex area. */
  reserveArea(points: Point2[]): void {
    this.obstacles.push(createConvexArea(points));
  }

  addDimensionLine(start: Point2, end: Point2): void {
    this.dimensionLines.push(createLine(start, end));
    this.reserveArea([start, end]);
  }

  addTick(start: Point2, end: Point2): void {
    this.ticks.push(createLine(start, end));
    this.reserveArea([start, end]);
  }

  addLabel(request: Pick<LabelRequest, 'text' | 'centre'> & Partial<LabelRequest>): void {
    const { fontSize } = this;
    this.labelRequests.push({
      layer: 'dimensions',
      angleDeg: 0,
      fontSize,
      color: 'ink',
      isTag: false,
      ...request,
    });
  }

  addTag(request: Pick<LabelRequest, 'text' | 'centre'> & Partial<LabelRequest>): void {
    this.addLabel({ layer: 'marks', fontSize: this.fontSize * 0.85, isTag: true, ...request });
  }

  finish(): Drawing {
    const { labels, leaders } = placeLabels(this.labelRequests, this.obstacles);
    this.addShape(DIMENSION_LINE_STYLE, this.dimensionLines);
    this.addShape(TICK_STYLE, this.ticks);
    this.addShape(LEADER_STYLE, leaders);
    const { x, y, width, height } = getBounds([
      ...this.shapes.flatMap((shape) => shape.contours.flatMap(listOuterPoints)),
      ...labels.flatMap((label) => getLabelCorners(label)),
    ]);
    return {
      bounds: {
        x: x - BOUNDS_PADDING,
        y: y - BOUNDS_PADDING,
        width: width + 2 * BOUNDS_PADDING,
        height: height + 2 * BOUNDS_PADDING,
      },
      scale: this.scale,
      shapes: [...this.shapes, ...createTagFrames(labels)],
      labels,
    };
  }
}
