import type { Point2 } from '@pergola/engine';

import type { Label, Size } from './drawing';
import { getBoxCorners } from './polygon';

// Upper bounds of Heebo's advance widths, in em.
const DIGIT_WIDTH_EM = 0.58;
const LETTER_WIDTH_EM = 0.72;

/** From a label's centre down to its baseline: half the height of Heebo's digits. */
export const BASELINE_OFFSET_EM = 0.355;

export function measureLabel({ text, fontSize, isTag }: Pick<Label, 'text' | 'fontSize' | 'isTag'>): Size {
  const letterCount = text.replace(/[^A-Z]/g, '').length;
  const textWidthEm = letterCount * LETTER_WIDTH_EM + (text.length - letterCount) * DIGIT_WIDTH_EM;
  return { width: (textWidthEm + (isTag ? 0.7 : 0.2)) * fontSize, height: (isTag ? 1.5 : 1) * fontSize };
}

export function getLabelCorners(label: Label, margin = 0): Point2[] {
  const { width, height } = measureLabel(label);
  const angle = (label.angleDeg * Math.PI) / 180;
  const size = { width: width + 2 * margin, height: height + 2 * margin };
  return getBoxCorners(label.centre, size, { x: Math.cos(angle), y: Math.sin(angle) });
}

/** The angle of text along `direction` that reads from the bottom or the right of the sheet. */
export function getReadableAngleDeg(direction: Point2): number {
  const angleDeg = (Math.atan2(direction.y, direction.x) * 180) / Math.PI;
  if (angleDeg > 60) return angleDeg - 180;
  return angleDeg <= -120 ? angleDeg + 180 : angleDeg;
}
