import { getSectionOutline, type Point2, type Section } from '@pergola/engine';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../../ui';

const MIN_WALL_PX = 1.5;
/** A sheet is drawn as a short piece of its width, since at true scale it would be a hairline. */
const SHEET_ASPECT_RATIO = 8;

/** The hollow of a closed profile, as its bounding size. */
function getCavity(section: Section, wallMm: number): Section | null {
  const { shape, heightMm } = section;
  if (shape !== 'box' && shape !== 'double-t' && shape !== 'blade') return null;
  const widthMm = shape === 'double-t' ? (section.webWidthMm ?? 0) : section.widthMm;
  if (Math.min(widthMm, heightMm) <= 2 * wallMm) return null;
  return {
    ...section,
    shape: shape === 'blade' ? 'blade' : 'box',
    widthMm: widthMm - 2 * wallMm,
    heightMm: heightMm - 2 * wallMm,
  };
}

function createPathData(points: Point2[], scale: number): string {
  return `M${points.map(({ x, y }) => `${x * scale} ${-y * scale}`).join('L')}Z`;
}

/** A cross-section in proportion, fitted into a square of `size` points. */
export function SectionPicture({ section, size }: { section: Section; size: number }): ReactNode {
  const colors = useColors();
  const drawn =
    section.shape === 'sheet' ? { ...section, widthMm: section.heightMm * SHEET_ASPECT_RATIO } : section;
  const scale = (size - 2) / Math.max(drawn.widthMm, drawn.heightMm);
  const cavity = getCavity(drawn, Math.max(Number(drawn.wallThicknessMm), MIN_WALL_PX / scale));
  const contours = (cavity === null ? [drawn] : [drawn, cavity]).map(getSectionOutline);
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Path
          d={contours.map((points) => createPathData(points, scale)).join('')}
          fill={colors.textMuted}
          fillRule="evenodd"
          stroke={colors.text}
          strokeWidth={0.5}
        />
      </Svg>
    </View>
  );
}
