import type { Assembly, Edge, Point2 } from '@pergola/engine';
import { sideTerms, type Language } from '@pergola/locale';
import { useCallback } from 'react';

import { useAtomSlice, useLanguage } from '../../../ui';
import { useEditedDesign } from '../edited-design';
import type { PicturePaths } from './line-picture';

export interface EdgeOption {
  edgeIndex: number;
  label: string;
  picture: PicturePaths;
}

const BOX = { left: 9, right: 55, top: 6, bottom: 38 };
const RECTANGLE_CORNERS = [
  { x: BOX.left, y: BOX.top },
  { x: BOX.right, y: BOX.top },
  { x: BOX.right, y: BOX.bottom },
  { x: BOX.left, y: BOX.bottom },
];

/** Spaces the distinct `values` evenly from `min` to `max`, and returns the position of `value`. */
function getEvenPosition(value: number, values: number[], min: number, max: number): number {
  const distinctValues = [...new Set(values)].sort((first, second) => first - second);
  return min + ((max - min) * distinctValues.indexOf(value)) / (distinctValues.length - 1);
}

/** The outline as a symbol. It does not depend on lengths, so typing one redraws no option. */
function getSchematicCorners(edges: Edge[]): Point2[] {
  if (edges.length === RECTANGLE_CORNERS.length) return RECTANGLE_CORNERS;
  const xValues = edges.map(({ start }) => start.x);
  const yValues = edges.map(({ start }) => start.y);
  return edges.map(({ start }) => ({
    x: getEvenPosition(start.x, xValues, BOX.left, BOX.right),
    y: getEvenPosition(start.y, yValues, BOX.top, BOX.bottom),
  }));
}

/** Names each edge by the side that it faces, numbered where several face the same way. */
function listEdgeOptions(edges: Edge[], language: Language): EdgeOption[] {
  const points = getSchematicCorners(edges).map(({ x, y }) => `${x} ${y}`);
  const outline = `M${points.join('L')}Z`;
  return edges.map((edge, edgeIndex) => {
    const sideName = sideTerms[language](edge.side);
    const sameSideEdges = edges.filter(({ side }) => side === edge.side);
    return {
      edgeIndex,
      label: sameSideEdges.length > 1 ? `${sideName} ${sameSideEdges.indexOf(edge) + 1}` : sideName,
      picture: { outline, highlight: `M${points[edgeIndex]}L${points[(edgeIndex + 1) % points.length]}` },
    };
  });
}

export function useEdgeOptions(): EdgeOption[] {
  const language = useLanguage();
  const selectOptions = useCallback(({ edges }: Assembly) => listEdgeOptions(edges, language), [language]);
  return useAtomSlice(useEditedDesign().assemblyAtom, selectOptions);
}
