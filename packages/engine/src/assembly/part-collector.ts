import {
  RATIO_ONE,
  removeRatioScale,
  floorToMm,
  MM,
  type Micrometres,
  type Ratio,
} from '../geometry/fixed-point';
import { getExtent, getPointAt, type Direction, type Polygon, type Vertex } from '../geometry/polygon';
import { getMidpoint } from '../geometry/ranges';
import { getFittingLengthMm, type Strip } from '../geometry/strip';
import { SQUARE_ENDS, type Part, type Placement, type TipTrim } from '../model/assembly';
import type { Point3 } from '../model/geometry';
import { toPlanPoint3, type Orientation } from '../outline/orientation';
import { getEndAngles } from './end-angles';
import type { Profile } from './profiles';
import { UnbuildableDesignError } from './unbuildable-design-error';

/** A plane that falls toward +y. `z` is its level where y is 0. */
export interface Surface {
  z: Micrometres;
  slope: Ratio;
}

interface StripOptions {
  /** Replaces the strip's length rounded down. */
  lengthMm?: number;
  /** With a slope, `bottom` is the level where y is 0. */
  slope?: Ratio;
  count?: number;
  stepY?: Micrometres;
  stepZ?: Micrometres;
  tipTrims?: TipTrim[];
}

interface UprightOptions {
  /** Added to the cut length for the part of the piece that is inside another. */
  hiddenLengthMm?: number;
  count?: number;
  stepX?: Micrometres;
}

/** Over three times the largest roof of the narrowest common slat. */
const MAX_PIECE_COUNT = 20_000;
const UP: Point3 = { x: 0, y: 0, z: 1 };
const ZERO_VECTOR: Point3 = { x: 0, y: 0, z: 0 };

export function getLevel({ z, slope }: Surface, y: Micrometres): Micrometres {
  return slope === 0 ? z : z - removeRatioScale(y * slope);
}

function findIdenticalPart(
  parts: Part[],
  profile: Profile,
  endAnglesDeg: Part['endAnglesDeg'],
  tipTrimsMm: Part['tipTrimsMm'],
): Part | undefined {
  return parts.find(
    (part) =>
      part.role === profile.role &&
      part.scope === profile.scope &&
      part.itemId === profile.item.id &&
      part.section.widthMm === profile.section.widthMm &&
      part.endAnglesDeg[0] === endAnglesDeg[0] &&
      part.endAnglesDeg[1] === endAnglesDeg[1] &&
      part.tipTrimsMm?.join() === tipTrimsMm?.join(),
  );
}

/** Takes pieces in roof coordinates, and groups identical ones into marked parts in plan coordinates. */
export class PartCollector {
  readonly parts: Part[] = [];
  private readonly partsByLengthMm = new Map<number, Part[]>();
  private pieceCount = 0;

  constructor(
    readonly markPrefix: string,
    private readonly orientation: Orientation,
  ) {}

  /** A lying piece, or a row of them, with its underside at `bottom`. */
  addStrip(profile: Profile, strip: Strip, bottom: Micrometres, options: StripOptions = {}): Part {
    const { lengthMm = getFittingLengthMm(strip), slope = 0, count = 1, stepY = 0, stepZ = 0 } = options;
    const { line, width, start, end } = strip;
    const centrePlane = { z: bottom + profile.height / 2, slope };
    const startCentre = getPointAt(line, (start.near + start.far) / 2, width / 2);
    const endCentre = getPointAt(line, (end.near + end.far) / 2, width / 2);
    const placement: Placement = {
      start: toPlanPoint3(this.orientation, startCentre, getLevel(centrePlane, startCentre.y)),
      end: toPlanPoint3(this.orientation, endCentre, getLevel(centrePlane, endCentre.y)),
      up: slope === 0 ? UP : toPlanPoint3(this.orientation, { x: 0, y: slope }, RATIO_ONE),
      count,
      step: count === 1 ? ZERO_VECTOR : toPlanPoint3(this.orientation, { x: 0, y: stepY }, stepZ),
    };
    if (start.near !== start.far)
      placement.startNormal = this.getVector(line.direction, -width, start.far - start.near);
    if (end.near !== end.far) placement.endNormal = this.getVector(line.direction, width, end.near - end.far);
    if (options.tipTrims?.length) placement.tipTrims = options.tipTrims;
    if (width !== profile.width) placement.coverWidthMm = width / MM;
    return this.addPlacement(profile, lengthMm, getEndAngles(strip, profile.section), placement);
  }

  /** A vertical piece, or a row of them, whose section's width runs along `direction`. */
  addUpright(
    profile: Profile,
    { centre, direction }: { centre: Vertex; direction: Direction },
    bottom: Micrometres,
    top: Micrometres,
    { hiddenLengthMm = 0, count = 1, stepX = 0 }: UprightOptions = {},
  ): Part {
    return this.addPlacement(profile, floorToMm(top - bottom) + hiddenLengthMm, SQUARE_ENDS, {
      start: toPlanPoint3(this.orientation, centre, bottom),
      end: toPlanPoint3(this.orientation, centre, top),
      up: this.getVector(direction, 0, profile.height),
      count,
      step: count === 1 ? ZERO_VECTOR : toPlanPoint3(this.orientation, { x: stepX, y: 0 }, 0),
    });
  }

  /** A sheet that runs along y, and covers the convex `polygon`. */
  addPanel(profile: Profile, polygon: Polygon, underside: Surface, lengthMm: number): Part {
    const toPoint = (vertex: Vertex): Point3 =>
      toPlanPoint3(this.orientation, vertex, getLevel(underside, vertex.y));
    const x = getMidpoint(getExtent(polygon, 'x'));
    const yRange = getExtent(polygon, 'y');
    return this.addPiece(profile, lengthMm, {
      start: toPoint({ x, y: yRange.min }),
      end: toPoint({ x, y: yRange.max }),
      panel: polygon.map((side) => toPoint(side.start)),
    });
  }

  /** A square-cut piece that is already in plan coordinates. */
  addPiece(
    profile: Profile,
    lengthMm: number,
    { start, end, panel }: Pick<Placement, 'start' | 'end' | 'panel'>,
  ): Part {
    const placement: Placement = { start, end, up: UP, count: 1, step: ZERO_VECTOR };
    if (panel) placement.panel = panel;
    return this.addPlacement(profile, lengthMm, SQUARE_ENDS, placement);
  }

  private getVector(direction: Direction, offset: Micrometres, inset: Micrometres): Point3 {
    return toPlanPoint3(this.orientation, getPointAt({ start: ZERO_VECTOR, direction }, offset, inset), 0);
  }

  private addPlacement(
    profile: Profile,
    installedLengthMm: number,
    endAnglesDeg: Part['endAnglesDeg'],
    placement: Placement,
  ): Part {
    const lengthMm = installedLengthMm + profile.allowanceMm;
    if (installedLengthMm <= 0 || lengthMm <= 0) {
      throw new UnbuildableDesignError({ code: 'part-too-short', role: profile.role });
    }
    this.pieceCount += placement.count;
    if (this.pieceCount > MAX_PIECE_COUNT) {
      throw new UnbuildableDesignError({ code: 'too-many-pieces', max: MAX_PIECE_COUNT });
    }

    let candidates = this.partsByLengthMm.get(lengthMm);
    if (candidates === undefined) {
      candidates = [];
      this.partsByLengthMm.set(lengthMm, candidates);
    }
    const tipTrimsMm = placement.tipTrims
      ?.map((trim) => trim.lengthMm)
      .sort((first, second) => second - first);
    const existing = findIdenticalPart(candidates, profile, endAnglesDeg, tipTrimsMm);
    if (existing !== undefined) {
      existing.count += placement.count;
      existing.placements.push(placement);
      return existing;
    }

    const placements = [placement];
    const part: Part = {
      mark: `${this.markPrefix}${this.parts.length + 1}`,
      role: profile.role,
      scope: profile.scope,
      itemId: profile.item.id,
      itemCode: profile.item.code,
      section: profile.section,
      coating: profile.coating,
      lengthMm,
      endAnglesDeg,
      count: placement.count,
      placements,
    };
    if (tipTrimsMm) part.tipTrimsMm = tipTrimsMm;
    candidates.push(part);
    this.parts.push(part);
    return part;
  }
}
