import type { Assembly, Point2 } from '@pergola/engine';
import {
  Colors,
  DxfWriter,
  LWPolylineFlags,
  TextHorizontalAlignment,
  TextVerticalAlignment,
  Units,
} from '@tarikjabiri/dxf';

import type { Drawing, Label, Layer, Shape } from '../drawing';
import { movePoint } from '../drawing/vector';
import { listWorkshopViews } from '../views';

export const DXF_CONTENT_TYPE = 'image/vnd.dxf';

const VIEWPORT = { width: 1100, height: 1100, fontSize: 12 };
const VIEW_GAP_MM = 1500;
// A DXF text's height is that of its capitals. This keeps a CAD program's wider font inside the label's box.
const TEXT_HEIGHT_EM = 0.6;
const DASHED_LINE_TYPE = 'DASHED';

const LAYER_COLORS: Record<Layer, number> = {
  walls: Colors.Red,
  frame: Colors.White,
  roof: Colors.Cyan,
  posts: Colors.Magenta,
  extras: Colors.Blue,
  dimensions: Colors.Green,
  marks: Colors.Yellow,
};

interface DxfContent {
  assemblies: Assembly[];
  isReleased: boolean;
}

type ToModel = (point: Point2) => Point2;

function writeShape(writer: DxfWriter, shape: Shape, toModel: ToModel): void {
  const style = { layerName: shape.layer, lineType: shape.isDashed ? DASHED_LINE_TYPE : undefined };
  for (const { points, isClosed, repeat = { count: 1, step: { x: 0, y: 0 } } } of shape.contours) {
    const flags = isClosed ? LWPolylineFlags.Closed : LWPolylineFlags.None;
    for (let index = 0; index < repeat.count; index++) {
      const vertices = points.map((point) => ({ point: toModel(movePoint(point, repeat.step, index)) }));
      writer.addLWPolyline(vertices, { ...style, flags });
    }
  }
}

function writeLabel(writer: DxfWriter, label: Label, scale: number, toModel: ToModel): void {
  const centre = { ...toModel(label.centre), z: 0 };
  writer.addText(centre, (label.fontSize * TEXT_HEIGHT_EM) / scale, label.text, {
    layerName: label.layer,
    rotation: -label.angleDeg,
    horizontalAlignment: TextHorizontalAlignment.Center,
    verticalAlignment: TextVerticalAlignment.Middle,
    secondAlignmentPoint: centre,
  });
}

/** Writes a drawing at full size, with its top left corner at `corner`. Model space has y upward. */
function writeDrawing(writer: DxfWriter, drawing: Drawing, title: string, corner: Point2): void {
  const { bounds, scale } = drawing;
  const toModel: ToModel = ({ x, y }) => ({
    x: Number((corner.x + (x - bounds.x) / scale).toFixed(2)),
    y: Number((corner.y - (y - bounds.y) / scale).toFixed(2)),
  });
  const fontSize = 2 * VIEWPORT.fontSize;
  const centre = { x: bounds.x + bounds.width / 2, y: bounds.y - fontSize };
  const titleLabel: Label = {
    layer: 'marks',
    text: title,
    centre,
    angleDeg: 0,
    fontSize,
    color: 'ink',
    isTag: false,
  };

  // A stroke in the paper's colour only clears space around another shape.
  for (const shape of drawing.shapes.filter(({ stroke }) => stroke !== 'paper'))
    writeShape(writer, shape, toModel);
  for (const label of [titleLabel, ...drawing.labels]) writeLabel(writer, label, scale, toModel);
}

/**
 * The workshop drawings in millimetres, one row for each pergola. Titles are in English, because CAD
 * programs' default fonts have no Hebrew.
 */
export function writePlansDxf({ assemblies, isReleased }: DxfContent): Uint8Array {
  const writer = new DxfWriter();
  writer.setUnits(Units.Millimeters);
  writer.addLType(DASHED_LINE_TYPE, '_ _ _', [50, -30]);
  for (const [layer, color] of Object.entries(LAYER_COLORS)) writer.addLayer(layer, color);

  let y = 0;
  for (const assembly of assemblies) {
    let x = 0;
    let rowHeightMm = 0;
    for (const view of listWorkshopViews(assembly, 'en')) {
      const drawing = view.layOut(VIEWPORT);
      writeDrawing(writer, drawing, isReleased ? view.title : `${view.title} - NOT RELEASED`, { x, y });
      x += drawing.bounds.width / drawing.scale + VIEW_GAP_MM;
      rowHeightMm = Math.max(rowHeightMm, drawing.bounds.height / drawing.scale);
    }
    y -= rowHeightMm + VIEW_GAP_MM;
  }
  return new TextEncoder().encode(writer.stringify());
}
