import { floorToMm, MM, type Micrometres } from '../geometry/fixed-point';
import type { PartRole, PartScope } from '../model/assembly';
import type { Catalog } from '../model/catalog';
import type { Coating } from '../model/coating';
import type { Design } from '../model/design';
import type { CatalogItem, Section } from '../model/item';
import type { ProfileRole, Series } from '../model/series';
import { findItem } from './find-item';
import { UnbuildableDesignError } from './unbuildable-design-error';

export interface DesignContext {
  design: Design;
  series: Series;
  catalog: Catalog;
}

/** A catalog item as one role of one design uses it. */
export interface Profile {
  role: PartRole;
  scope: PartScope;
  item: CatalogItem;
  section: Section;
  width: Micrometres;
  height: Micrometres;
  coating: Coating | null;
  allowanceMm: number;
  /** The longest installed piece that one bar gives; Infinity for an item that is bought cut to size. */
  maxLength: Micrometres;
}

const FLAT_ROLES: PartRole[] = [
  'slat',
  'blade',
  'infill',
  'batten',
  'led-strip',
  'flashing',
  'sheet',
  'zip-screen',
];
const ROOF_COATED_ROLES: PartRole[] = ['slat', 'blade', 'infill', 'screen-slat'];
const UNCOATED_ROLES: PartRole[] = ['sheet', 'flashing', 'tie-rod', 'led-strip', 'zip-screen', 'link-bar'];

const LOUVER_PROFILE_ROLES: Partial<Record<PartRole, ProfileRole>> = {
  post: 'louver-post',
  'front-beam': 'louver-beam',
  'wall-beam': 'louver-beam',
  'side-beam': 'louver-beam',
  'cross-beam': 'louver-beam',
  gutter: 'louver-gutter',
};

/** A catalog lists a box either way round, so the role decides whether it lies flat or stands upright. */
function orientSection(section: Section, role: PartRole): Section {
  const { shape, widthMm, heightMm, wallThicknessMm, webWidthMm } = section;
  const isTurned = shape === 'box' && FLAT_ROLES.includes(role) !== widthMm > heightMm;
  return {
    shape,
    widthMm: isTurned ? heightMm : widthMm,
    heightMm: isTurned ? widthMm : heightMm,
    wallThicknessMm,
    webWidthMm,
  };
}

function getCoating(design: Design, role: PartRole): Coating | null {
  if (UNCOATED_ROLES.includes(role)) return null;
  const { finish, colorCode } = ROOF_COATED_ROLES.includes(role) ? (design.roofCoating ?? design) : design;
  return { finish, colorCode };
}

/** The design's chosen bar length, as long as the item is still sold in it. */
export function getStockMm(design: Design, item: CatalogItem): number | null {
  const chosenMm = design.stockLengthsMm[item.id];
  return chosenMm !== undefined && item.otherStockLengthsMm.includes(chosenMm)
    ? chosenMm
    : item.stockLengthMm;
}

/** The profile that the series names for `role`, or the item `chosenItemId` in that role. */
export function getProfile(
  { design, series, catalog }: DesignContext,
  role: PartRole,
  scope: PartScope = 'structure',
  chosenItemId: string | null = null,
): Profile {
  const isLouverStructure = design.roofType === 'louvers' && scope === 'structure';
  const profileRole = isLouverStructure ? (LOUVER_PROFILE_ROLES[role] ?? role) : role;
  const itemId = chosenItemId ?? series.profiles[profileRole];
  const item = itemId === null ? undefined : findItem(catalog.items, itemId);
  if (!item?.section)
    throw new UnbuildableDesignError({ code: 'missing-profile', role: profileRole }, 'seriesId');

  const section = orientSection(item.section, role);
  const allowanceMm = series.cutAllowancesMm[profileRole] ?? 0;
  return {
    role,
    scope,
    item,
    section,
    width: section.widthMm * MM,
    height: section.heightMm * MM,
    coating: getCoating(design, role),
    allowanceMm,
    maxLength: ((getStockMm(design, item) ?? Infinity) - 2 * catalog.settings.endTrimMm - allowanceMm) * MM,
  };
}

/** An item that the series names for hardware or a finish. */
export function getSeriesItem({ catalog }: DesignContext, itemId: string): CatalogItem {
  const item = findItem(catalog.items, itemId);
  if (item === undefined) throw new UnbuildableDesignError({ code: 'unknown-item' }, 'seriesId');
  return item;
}

/** A copy of the profile for a piece that is made to `width`, rounded down. */
export function setProfileWidth(profile: Profile, width: Micrometres): Profile {
  return { ...profile, width, section: { ...profile.section, widthMm: floorToMm(width) } };
}
