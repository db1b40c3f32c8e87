import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useColors, type ColorName } from './theme';

/** A pergola in front elevation. */
export function BrandMark({ size = 32, color = 'text' }: { size?: number; color?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      <Path d="M2 11h28v3h-3v14h-3V14H8v14H5V14H2z" fill={colors[color]} />
      <Path d="M4 9l3-5h3L7 9zm7 0l3-5h3l-3 5zm7 0l3-5h3l-3 5zm7 0l3-5h3l-3 5z" fill={colors.brand} />
    </Svg>
  );
}
