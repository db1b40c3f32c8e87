import {
  BASELINE_OFFSET_EM,
  DASH_PATTERN,
  getLabelTransform,
  getPathData,
  resolvePaint,
  type Drawing,
  type Rect,
} from '@pergola/documents/drawing';
import { memo, type ReactNode } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, useColors } from '../../ui';

// Memoised, so that zooming changes only the view box.
const DrawingContent = memo(function DrawingContent({ drawing }: { drawing: Drawing }): ReactNode {
  const colors = useColors();
  const palette = {
    ink: colors.text,
    muted: colors.textMuted,
    accent: colors.accent,
    paper: colors.surface,
    shade: colors.surfaceSunken,
  };
  return (
    <>
      {drawing.shapes.map((shape, index) => (
        <Path
          key={index}
          d={getPathData(shape.contours)}
          fill={resolvePaint(shape.fill, palette)}
          fillOpacity={shape.fillOpacity}
          stroke={resolvePaint(shape.stroke, palette)}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.isDashed ? DASH_PATTERN : undefined}
        />
      ))}
      {drawing.labels.map((label, index) => (
        <SvgText
          key={index}
          transform={getLabelTransform(label)}
          dy={label.fontSize * BASELINE_OFFSET_EM}
          textAnchor="middle"
          fontFamily={label.isTag ? FONT_FAMILIES.bold : FONT_FAMILIES.regular}
          fontSize={label.fontSize}
          fill={resolvePaint(label.color, palette)}
        >
          {label.text}
        </SvgText>
      ))}
    </>
  );
});

interface DrawingSvgProps {
  drawing: Drawing;
  /** The part of the drawing to show. The default is all of it. */
  viewBox?: Rect;
  /** SVG elements to paint over the drawing, in its units. */
  children?: ReactNode;
}

/** Paints a drawing over its parent's whole area. */
export function DrawingSvg({ drawing, viewBox = drawing.bounds, children }: DrawingSvgProps): ReactNode {
  return (
    <Svg
      strokeLinejoin="round"
      width="100%"
      height="100%"
      viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}
    >
      <DrawingContent drawing={drawing} />
      {children}
    </Svg>
  );
}
