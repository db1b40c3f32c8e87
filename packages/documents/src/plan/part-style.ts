import { getCoatingHex, type Part, type PartRole } from '@pergola/engine';

import { LINE_WIDTHS } from '../drawing/canvas';
import { getOutlineColor } from '../drawing/color';
import type { HexColor, Layer, ShapeStyle } from '../drawing/drawing';

/** `color` shows the design's coatings; `line` is a workshop drawing, which prints well in black and white. */
export type Rendering = 'color' | 'line';

const LAYER_BY_ROLE: Partial<Record<PartRole, Layer>> = {
  post: 'posts',
  'front-beam': 'frame',
  'wall-beam': 'frame',
  'side-beam': 'frame',
  'cross-beam': 'frame',
  divider: 'frame',
  angle: 'roof',
  slat: 'roof',
  blade: 'roof',
  infill: 'roof',
  'link-bar': 'roof',
  batten: 'roof',
  riser: 'roof',
  sheet: 'roof',
  flashing: 'roof',
};

const BARE_METAL_COLOR = '#b4b8bb';
const UNCOATED_COLORS: Partial<Record<PartRole, HexColor>> = {
  sheet: '#a9cfe0',
  'led-strip': '#ffc94d',
  'zip-screen': '#8a8478',
};
const OPACITY_BY_ROLE: Partial<Record<PartRole, number>> = { sheet: 0.35, 'zip-screen': 0.55 };

export function getPartLayer(part: Part): Layer {
  return LAYER_BY_ROLE[part.role] ?? 'extras';
}

export function getPartColor({ role, coating }: Part): HexColor {
  return (
    UNCOATED_COLORS[role] ?? (coating === null ? BARE_METAL_COLOR : (getCoatingHex(coating) as HexColor))
  );
}

export function getPartStyle(part: Part, rendering: Rendering, scale: number): ShapeStyle {
  const layer = getPartLayer(part);
  const isStructural = layer === 'frame' || layer === 'posts';
  // Outlines thin with the part, or a roof of narrow slats would be all outline.
  const sectionSize = Math.max(part.section.widthMm, part.section.heightMm) * scale;
  const strokeWidth = isStructural ? LINE_WIDTHS.regular : Math.min(LINE_WIDTHS.hairline, sectionSize / 10);
  const style = { layer, strokeWidth, fillOpacity: OPACITY_BY_ROLE[part.role] };
  if (rendering === 'line') {
    return { ...style, fill: isStructural ? 'shade' : 'paper', stroke: isStructural ? 'ink' : 'muted' };
  }
  const fill = getPartColor(part);
  return { ...style, fill, stroke: getOutlineColor(fill) };
}
