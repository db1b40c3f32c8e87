import type { DecimalString, Section } from './catalog';
import type { Edge, Point3 } from './geometry';

export const FINISHES = ['aluminum', 'woodgrain'] as const;
export type Finish = (typeof FINISHES)[number];

export interface Coating {
  finish: Finish;
  colorCode: string;
}

export const PART_ROLES = [
  'post',
  'front-beam',
  'wall-beam',
  'side-beam',
  'cross-beam',
  'divider',
  'angle',
  'slat',
  'blade',
  'link-bar',
  'batten',
  'sheet',
  'flashing',
  'gutter',
  'downpipe',
  'tie-rod',
  'screen-slat',
  'zip-screen',
] as const;
export type PartRole = (typeof PART_ROLES)[number];

/** `count` identical pieces in a row. Piece i is the first one moved by i × `step`. */
export interface Placement {
  /** The centre of the section at each end of the first piece. */
  start: Point3;
  end: Point3;
  count: number;
  step: Point3;
}

/** Identical pieces, listed once. */
export interface Part {
  /** The label on drawings and bars; unique within a project. */
  mark: string;
  role: PartRole;
  itemId: string;
  itemCode: string;
  section: Section;
  coating: Coating | null;
  /** Long point to long point. */
  lengthMm: number;
  /** Deviation from a square cut at the start and the end: "0" is square, "45" a corner mitre. */
  endAnglesDeg: [DecimalString, DecimalString];
  count: number;
  placements: Placement[];
}

/** Every part of one pergola, in place. It is plain JSON, and needs no catalog to be drawn. */
export interface Assembly {
  designId: string;
  edges: Edge[];
  heightMm: number;
  areaM2: DecimalString;
  parts: Part[];
}
