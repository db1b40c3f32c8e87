// Edits in which one field affects others. Each returns a new design.
import type { Design, Mount, Outline, RoofType } from '../model/design';
import type { Fix } from '../model/problems';
import type { Series } from '../model/series';
import { countOpenCorners, getDefaultWallEdges, getWallFlags } from './walls';

export function applyFix(design: Design, fix: Fix): Design {
  return { ...design, ...fix.changes };
}

/** Returns to automatic posts: one at each open corner, or none under tie rods. */
function resetPosts(design: Design): Design {
  return { ...design, posts: null, postCount: design.hasTieRods ? 0 : countOpenCorners(design) };
}

/** With no `wallEdges` the design becomes freestanding. Posts are reset, and a screen on a wall is removed. */
function setWallEdges(design: Design, wallEdges: number[]): Design {
  const hasWall = wallEdges.length > 0;
  const screens = design.extras.screens.filter((screen) => !wallEdges.includes(screen.edgeIndex));
  return resetPosts({
    ...design,
    mount: hasWall ? 'wall' : 'freestanding',
    wallEdges: [...wallEdges].sort((first, second) => first - second),
    hasTieRods: hasWall && design.hasTieRods,
    extras: { ...design.extras, screens },
  });
}

export function toggleWallEdge(design: Design, edgeIndex: number): Design {
  const flags = getWallFlags(design).map((isWall, index) => (index === edgeIndex ? !isWall : isWall));
  return setWallEdges(
    design,
    flags.flatMap((isWall, index) => (isWall ? [index] : [])),
  );
}

export function setMount(design: Design, mount: Mount): Design {
  if (mount === design.mount) return design;
  return setWallEdges(design, mount === 'wall' ? getDefaultWallEdges(design.outline) : []);
}

export function setTieRods(design: Design, hasTieRods: boolean): Design {
  return resetPosts({ ...design, hasTieRods: hasTieRods && design.mount === 'wall' });
}

/** Outlines with the same key number their edges alike. */
function getEdgeOrderKey(outline: Outline): string {
  if (outline.shape === 'l') return outline.notchCorner;
  return outline.shape === 'u' ? outline.notchSide : 'four-sided';
}

/** When the edges are numbered differently afterwards, walls, posts and screens return to their defaults. */
export function setOutline(design: Design, outline: Outline): Design {
  if (getEdgeOrderKey(outline) === getEdgeOrderKey(design.outline)) return { ...design, outline };
  return setWallEdges(
    { ...design, outline, extras: { ...design.extras, screens: [] } },
    design.mount === 'wall' ? getDefaultWallEdges(outline) : [],
  );
}

/** A louver roof has its own gutters and no dividers. */
export function setRoofType(design: Design, roofType: RoofType): Design {
  if (roofType !== 'louvers') return { ...design, roofType };
  const led = design.extras.led === 'dividers' ? 'perimeter' : design.extras.led;
  return { ...design, roofType, extras: { ...design.extras, led, hasGutter: false } };
}

/** Keeps the chosen slats and sheet only if `series` offers them. */
export function setSeries(design: Design, series: Series): Design {
  const slatItemIds = [series.profiles.slat, ...series.slatItemIds];
  const sheetItemIds = [series.profiles.sheet, ...series.sheetItemIds];
  return {
    ...design,
    seriesId: series.id,
    slatPattern: design.slatPattern.every((itemId) => slatItemIds.includes(itemId)) ? design.slatPattern : [],
    sheetItemId: sheetItemIds.includes(design.sheetItemId) ? design.sheetItemId : null,
  };
}
