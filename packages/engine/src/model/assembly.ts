import type { Coating } from './coating';
import type { DimensionField, PostPosition, RoofType, WallMaterial } from './design';
import type { Point2, Point3, Segment } from './geometry';
import type { DecimalString, Section } from './item';
import type { ProfileRole } from './series';

/** A louver roof's own profiles are cut into parts with the ordinary roles. */
export type PartRole = Exclude<ProfileRole, `louver-${string}`>;

export const EXTRA_KINDS = ['sheet-over-slats', 'led', 'gutter', 'slat-screen', 'zip-screen'] as const;
export type ExtraKind = (typeof EXTRA_KINDS)[number];

/** What a part is sold as: the bare structure, which the rate per m² covers, or an extra. */
export type PartScope = 'structure' | ExtraKind;

/** A second cut, which removes the tip of a mitre that would stand out past its corner. */
export interface TipTrim {
  end: 'start' | 'end';
  /** From the long point, along the piece. */
  lengthMm: number;
  /** The outward normal of the cut. */
  normal: Point3;
}

/** `count` identical pieces in a row. Piece i is the first one moved by i × `step`. */
export interface Placement {
  /** The centre of the section on each cut of the first piece. */
  start: Point3;
  end: Point3;
  /** The direction of the section's height. Directions are not normalised: use `getPieceSolid`. */
  up: Point3;
  /** The outward normal of a cut that is not square. */
  startNormal?: Point3;
  endNormal?: Point3;
  tipTrims?: TipTrim[];
  /** The exposed width of a piece that laps its neighbour, as closed blades do. */
  coverWidthMm?: number;
  /** The exposed underside of a sheet after lapping and trimming: a convex polygon. */
  panel?: Point3[];
  count: number;
  step: Point3;
}

/** Identical pieces, listed once. */
export interface Part {
  /** The label on drawings and bars, such as "A3"; unique within a project. */
  mark: string;
  role: PartRole;
  scope: PartScope;
  itemId: string;
  itemCode: string;
  section: Section;
  /** Null for a part that is not coated, such as a sheet. */
  coating: Coating | null;
  /** The cut length, long point to long point. */
  lengthMm: number;
  /**
   * Each cut's deviation from square: "0" is square, "45" a corner mitre. With equal signs the piece is a
   * trapezoid; with opposite signs both cuts lean the same way.
   */
  endAnglesDeg: [DecimalString, DecimalString];
  /** The lengths of the placements' `tipTrims`, longest first. */
  tipTrimsMm?: number[];
  count: number;
  placements: Placement[];
}

export const SQUARE_ENDS: Part['endAnglesDeg'] = ['0', '0'];

export interface Dimension extends Segment {
  /** The design field that holds this length; null for a length that follows from others. */
  field: DimensionField | null;
}

export type EdgeSide = 'back' | 'right' | 'front' | 'left';

/** One side of the outline. Edge 0 is the back edge; the rest follow clockwise on the plan. */
export interface Edge extends Dimension {
  /** The direction that the edge faces. */
  side: EdgeSide;
  isWall: boolean;
}

/** A line along which posts are measured: an edge of the outline, or the centre line of a cross beam. */
export interface BeamLine extends Segment {
  isWall: boolean;
}

export interface Post {
  mark: string;
  /** Copy these into `Design.posts` to start positioning posts by hand. */
  position: PostPosition;
  centre: Point2;
  /** The z of the ground at the post: negative where it is below the floor. */
  groundLevelMm: number;
}

export interface WallAnchor {
  edgeIndex: number;
  /** From the start of the edge. */
  offsetMm: number;
  point: Point3;
  carries: 'wall-beam' | 'tie-rod';
}

/** `count` identical slats of a cassette. */
export interface CassetteSlatRow {
  mark: string;
  lengthMm: number;
  widthMm: number;
  /** The corner of the first slat with the lowest x and y; each next slat is `pitchMm` further in y. */
  x: number;
  y: number;
  count: number;
  pitchMm: number;
}

export interface CassetteAngle {
  mark: string;
  lengthMm: number;
  widthMm: number;
  /** The ends of the centre line. */
  start: Point2;
  end: Point2;
}

/** Identical cassettes, listed once. Coordinates are the jig's: x along the slats, y across them. */
export interface Cassette {
  mark: string;
  count: number;
  /** The clear bay's size in x and y. */
  widthMm: number;
  lengthMm: number;
  gapMm: number;
  slats: CassetteSlatRow[];
  angles: CassetteAngle[];
  /** Where each one goes, in plan coordinates. */
  centres: Point2[];
}

/** Every part of one pergola, in place. It is plain JSON, and needs no catalog to be drawn. */
export interface Assembly {
  designId: string;
  /** Empty, like `parts`, when a problem prevents the pergola from being built. */
  edges: Edge[];
  diagonals: Dimension[];
  /** The edges, in order, then the cross beams. */
  beamLines: BeamLine[];
  /** The z of the frame's underside. */
  heightMm: number;
  areaM2: DecimalString;
  /** The installed weight, without offcuts. */
  weightKg: DecimalString;
  roofType: RoofType;
  /** The share of the roof that gaps leave open; null for louvers. */
  openPct: DecimalString | null;
  /** How far blades, which are placed closed, turn about their axis; null for other roofs. */
  bladeOpeningDeg: number | null;
  wallMaterial: WallMaterial;
  parts: Part[];
  posts: Post[];
  wallAnchors: WallAnchor[];
  cassettes: Cassette[];
}
