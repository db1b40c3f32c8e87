import type { Coating, Finish } from './coating';

export const DESIGN_FORMAT_VERSION = 1;

export const MOUNTS = ['wall', 'freestanding'] as const;
export type Mount = (typeof MOUNTS)[number];

export const ROOF_TYPES = ['slats', 'louvers', 'solid'] as const;
export type RoofType = (typeof ROOF_TYPES)[number];

/** The plan axis along which slats or blades run. */
export const SLAT_DIRECTIONS = ['width', 'depth'] as const;
type SlatDirection = (typeof SLAT_DIRECTIONS)[number];

export const WALL_MATERIALS = ['concrete', 'hollow-block', 'stone-cladding'] as const;
export type WallMaterial = (typeof WALL_MATERIALS)[number];

export const OUTLINE_SHAPES = ['rectangle', 'trapezoid', 'l', 'u', 'quadrilateral'] as const;
export type OutlineShape = (typeof OUTLINE_SHAPES)[number];

export const NOTCH_CORNERS = ['front-right', 'front-left', 'back-right', 'back-left'] as const;
type NotchCorner = (typeof NOTCH_CORNERS)[number];

export const NOTCH_SIDES = ['front', 'back'] as const;
type NotchSide = (typeof NOTCH_SIDES)[number];

/**
 * The measurements that a shape needs besides the design's `widthMm` and `depthMm`. Those two are the back
 * and left edges of a four-sided shape, and the overall size of an L or a U. Left and right are as on the plan.
 */
export type Outline =
  | { shape: 'rectangle' }
  | { shape: 'trapezoid'; rightDepthMm: number }
  | { shape: 'l'; notchCorner: NotchCorner; notchWidthMm: number; notchDepthMm: number }
  /** `notchOffsetMm` is the width of the left arm. */
  | { shape: 'u'; notchSide: NotchSide; notchOffsetMm: number; notchWidthMm: number; notchDepthMm: number }
  /** `diagonalMm` runs from the back left corner to the front right corner. */
  | { shape: 'quadrilateral'; rightDepthMm: number; frontWidthMm: number; diagonalMm: number };

export const DIMENSION_FIELDS = [
  'widthMm',
  'depthMm',
  'heightMm',
  'outline.rightDepthMm',
  'outline.frontWidthMm',
  'outline.diagonalMm',
  'outline.notchOffsetMm',
  'outline.notchWidthMm',
  'outline.notchDepthMm',
] as const;
/** The path of a measurement in a design. */
export type DimensionField = (typeof DIMENSION_FIELDS)[number];

export type DesignField = DimensionField | keyof Design;

/** A post is positioned along a beam, so it follows that beam when the outline changes. */
export interface PostPosition {
  /** An index into `Assembly.beamLines`; for a frame beam, the index of its edge. */
  beamIndex: number;
  /** From the start of the beam line to the post's centre. It is clamped to keep the post under the beam. */
  offsetMm: number;
  /** From the ground at this post to the underside of the frame; null for the design's `heightMm`. */
  heightMm: number | null;
}

export const LED_LAYOUTS = ['none', 'perimeter', 'dividers'] as const;
type LedLayout = (typeof LED_LAYOUTS)[number];

export const SCREEN_KINDS = ['slat-screen', 'zip-screen'] as const;
export type ScreenKind = (typeof SCREEN_KINDS)[number];

/** Closes one open edge from the floor to the frame. */
export interface SideScreen {
  edgeIndex: number;
  kind: ScreenKind;
}

export interface Extras {
  led: LedLayout;
  hasGutter: boolean;
  screens: SideScreen[];
}

/** Everything that the user chooses about one pergola. It holds no price. */
export interface Design {
  formatVersion: typeof DESIGN_FORMAT_VERSION;
  id: string;
  /** May be empty. */
  name: string;

  widthMm: number;
  depthMm: number;
  /** From the floor to the underside of the frame. */
  heightMm: number;
  outline: Outline;

  mount: Mount;
  /** Indexes into `Assembly.edges`; ignored when freestanding. */
  wallEdges: number[];
  wallMaterial: WallMaterial;
  hasTieRods: boolean;
  /** The number of posts that the engine positions while `posts` is null. */
  postCount: number;
  posts: PostPosition[] | null;

  seriesId: string;
  roofType: RoofType;
  /** Null for the series' default gap. */
  slatGapMm: number | null;
  /** The item ids of a repeating pattern; empty for the series' slat. */
  slatPattern: string[];
  slatDirection: SlatDirection;
  /** Applies to a slat roof only. */
  hasSheetOverSlats: boolean;
  /** Null for the series' sheet. */
  sheetItemId: string | null;

  /** `finish` and `colorCode` are the frame's coating. */
  finish: Finish;
  colorCode: string;
  /** The coating of slats and blades; null for the frame's. */
  roofCoating: Coating | null;

  /** Whether a beam longer than its bar is jointed, over a post or along a wall. */
  hasJoints: boolean;
  /** Beams across the dividers, which shorten them. */
  crossBeamCount: number;
  /** Bar lengths chosen in place of an item's `stockLengthMm`, by item id. */
  stockLengthsMm: Record<string, number>;

  extras: Extras;
}
