import type { Point2 } from '@pergola/engine';

import type { Contour, Label } from './drawing';
import { getLabelCorners } from './label';
import { areOverlapping, createConvexArea, createLine, type ConvexArea } from './polygon';
import { getDistance, interpolatePoint, movePoint } from './vector';

const LABEL_MARGIN = 0.75;
const SEARCH_DIRECTION_COUNT = 12;

/** A label at its preferred `centre`. */
export interface LabelRequest extends Label {
  /** Other centres at which the label is understood without a leader line. */
  alternatives?: Point2[];
  /** Where a leader line starts. The default is `centre`. */
  target?: Point2;
}

/** Searches rings of growing radius. It ends because the occupied areas are finite. */
function findNearestFreeCentre({ centre, fontSize }: Label, isFree: (centre: Point2) => boolean): Point2 {
  for (let radius = fontSize; ; radius += fontSize) {
    for (let index = 0; index < SEARCH_DIRECTION_COUNT; index++) {
      const angle = (2 * Math.PI * index) / SEARCH_DIRECTION_COUNT;
      const candidate = movePoint(centre, { x: Math.cos(angle), y: Math.sin(angle) }, radius);
      if (isFree(candidate)) return candidate;
    }
  }
}

/** A line from `target` to the middle of the label's nearest side. */
function createLeader(target: Point2, label: Label): Contour {
  const sideMiddles = getLabelCorners(label).map((corner, index, corners) =>
    interpolatePoint(corners.at(index - 1) ?? corner, corner, 0.5),
  );
  const nearest = sideMiddles.reduce((best, middle) =>
    getDistance(target, middle) < getDistance(target, best) ? middle : best,
  );
  return createLine(target, nearest);
}

/** Places labels in order, so that none overlaps an earlier label or any of `obstacles`. */
export function placeLabels(
  requests: LabelRequest[],
  obstacles: ConvexArea[],
): { labels: Label[]; leaders: Contour[] } {
  const occupiedAreas = [...obstacles];
  const leaders: Contour[] = [];
  const labels = requests.map(({ alternatives = [], target, ...request }) => {
    function isFree(centre: Point2): boolean {
      const area = createConvexArea(getLabelCorners({ ...request, centre }, LABEL_MARGIN));
      return !occupiedAreas.some((occupiedArea) => areOverlapping(area, occupiedArea));
    }
    const listedCentre = [request.centre, ...alternatives].find(isFree);
    const label = { ...request, centre: listedCentre ?? findNearestFreeCentre(request, isFree) };
    if (listedCentre === undefined) leaders.push(createLeader(target ?? request.centre, label));
    occupiedAreas.push(createConvexArea(getLabelCorners(label)));
    return label;
  });
  return { labels, leaders };
}
