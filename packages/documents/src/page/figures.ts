import { BASELINE_OFFSET_EM, DASH_PATTERN, getLabelTransform, getPathData, resolvePaint } from '../drawing';
import type { Drawing, Label, Shape, Size } from '../drawing';
import { html, type Markup } from '../html';
import { PAPER_COLORS } from '../paper';
import type { Block } from './blocks';

function paintShape(shape: Shape): Markup {
  const { fillOpacity = 1, strokeWidth = 0 } = shape;
  const fill = html`fill="${resolvePaint(shape.fill, PAPER_COLORS)}" fill-opacity="${fillOpacity}"`;
  const stroke = html`stroke="${resolvePaint(shape.stroke, PAPER_COLORS)}" stroke-width="${strokeWidth}"`;
  const dashes = shape.isDashed && html`stroke-dasharray="${DASH_PATTERN}"`;
  return html`<path d="${getPathData(shape.contours)}" ${fill} ${stroke} ${dashes} />`;
}

function paintLabel(label: Label): Markup {
  const position = html`transform="${getLabelTransform(label)}" dy="${BASELINE_OFFSET_EM}em"`;
  const font = html`font-size="${label.fontSize}" font-weight="${label.isTag ? 700 : 400}"`;
  return html`<text ${position} ${font} fill="${resolvePaint(label.color, PAPER_COLORS)}">${label.text}</text>`;
}

/** Paints a drawing as SVG, centred in a box of `size` and scaled to fit it. */
export function createDrawingBlock({ bounds, shapes, labels }: Drawing, size: Size): Block {
  const viewBox = [bounds.x, bounds.y, bounds.width, bounds.height]
    .map((value) => value.toFixed(2))
    .join(' ');
  const box = html`width="${size.width}" height="${size.height}" viewBox="${viewBox}"`;
  const content = [shapes.map(paintShape), labels.map(paintLabel)];
  return {
    height: size.height,
    markup: html`<svg ${box} text-anchor="middle" stroke-linejoin="round">${content}</svg>`,
  };
}

/**
 * `start` fits the whole image at the start of a box of `size`. `cover` fills the box's height, and crops an
 * upright image only until it is three quarters as wide as the box.
 */
export function createImageBlock(dataUri: string, size: Size, fit: 'start' | 'cover'): Block {
  const { width, height } = size;
  return {
    height,
    markup: html`<img class="${fit}" width="${width}" height="${height}" alt="" src="${dataUri}" />`,
  };
}
