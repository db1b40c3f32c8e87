/** A decimal number in plain notation, such as "52.20". Arithmetic on it goes through big.js. */
export type DecimalString = string;

export const CATEGORIES = ['profiles', 'accessories', 'fasteners', 'finishes', 'services'] as const;
export type Category = (typeof CATEGORIES)[number];

export const UNITS = ['m', 'pc', 'set', 'm2', 'kg'] as const;
export type Unit = (typeof UNITS)[number];

export const SECTION_SHAPES = ['box', 'double-t', 'angle', 'blade', 'gutter', 'rod', 'sheet'] as const;
export type SectionShape = (typeof SECTION_SHAPES)[number];

/** The cross-section of a profile or sheet. `widthMm` and `heightMm` are its bounding box. */
export interface Section {
  shape: SectionShape;
  widthMm: number;
  heightMm: number;
  wallThicknessMm: DecimalString;
  /** Width of the box between the flanges of a double-T; null for other shapes. */
  webWidthMm: number | null;
}

/** A catalog item without its price. Every member receives these. */
export interface CatalogItem {
  id: string;
  code: string;
  nameHe: string;
  nameEn: string;
  category: Category;
  unit: Unit;
  /** The bar length that quotes use by default; null for an item that is not cut from bars. */
  stockLengthMm: number | null;
  /** Further bar lengths that the supplier sells. */
  otherStockLengthsMm: number[];
  section: Section | null;
  /** Kilograms per `unit`; for an item with a `section`, per metre unless the unit is `m2`. */
  unitWeightKg: DecimalString | null;
  /** A retired item still calculates, but is not offered for new choices. */
  isRetired: boolean;
}

export interface PricedItem extends CatalogItem {
  unitPrice: DecimalString;
}
