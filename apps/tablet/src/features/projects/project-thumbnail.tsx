import { getCoatingHex, type Design, type RoofType } from '@pergola/engine/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../ui';

const SIZE = 44;
const FRAME_PATH = 'M1 1h42v42H1z M5 5v34h34V5z';
const ROOF_PATHS: Record<RoofType, string> = {
  slats: 'M5 8h34v3H5z M5 14h34v3H5z M5 20.5h34v3H5z M5 27h34v3H5z M5 33h34v3H5z',
  louvers: 'M6 5h7v34H6z M14.3 5h7v34h-7z M22.7 5h7v34h-7z M31 5h7v34h-7z',
  solid: 'M5 5h34v34H5z M11 21l10-10 M13 29l16-16',
};

/** A swatch of a design's roof type and colours. */
export function ProjectThumbnail({ design }: { design: Design | undefined }): ReactNode {
  const colors = useColors();
  if (design === undefined) return null;
  const roofColor =
    design.roofType === 'solid' ? colors.infoSoft : getCoatingHex(design.roofCoating ?? design);
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} stroke={colors.border} strokeWidth={0.6}>
        <Path d={ROOF_PATHS[design.roofType]} fill={roofColor} />
        <Path d={FRAME_PATH} fill={getCoatingHex(design)} />
      </Svg>
    </View>
  );
}
