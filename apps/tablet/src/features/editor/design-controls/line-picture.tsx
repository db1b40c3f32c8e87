import { memo, type ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { UNCLIPPED_SVG, useColors } from '../../../ui';

/** SVG path data in a 64 × 44 box. */
export interface PicturePaths {
  /** A lightly filled area, such as a wall or a roof. */
  shade?: string;
  fine?: string;
  outline?: string;
  highlight?: string;
}

export const LinePicture = memo(function LinePicture({
  shade,
  fine,
  outline,
  highlight,
  width = 64,
}: PicturePaths & { width?: number }): ReactNode {
  const colors = useColors();
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 44) / 64}
      viewBox="0 0 64 44"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      style={UNCLIPPED_SVG}
    >
      {shade ? <Path d={shade} fill={colors.text} fillOpacity={0.1} /> : null}
      {fine ? <Path d={fine} stroke={colors.text} strokeWidth={0.7} /> : null}
      {outline ? <Path d={outline} stroke={colors.text} strokeWidth={1.4} /> : null}
      {highlight ? <Path d={highlight} stroke={colors.text} strokeWidth={6} strokeLinecap="square" /> : null}
    </Svg>
  );
});
