import type { ReactNode } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, useColors } from '../../../ui';
import { YARD_LABELS, YARD_SHAPES, YARD_VIEW_BOX } from './yard-shapes';

export function YardDrawing(): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width="100%" height="100%" viewBox={YARD_VIEW_BOX}>
      {YARD_SHAPES.map(({ path, fill, stroke, opacity }) => (
        <Path
          key={path}
          d={path}
          fill={fill ? colors[fill] : 'none'}
          stroke={stroke && colors[stroke]}
          strokeLinejoin="round"
          opacity={opacity}
        />
      ))}
      {YARD_LABELS.map(({ text, transform }) => (
        <SvgText
          key={text}
          transform={transform}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.medium}
          fontSize={21}
          fill={colors.text}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}
