import Big from 'big.js';

import { addGutter } from '../extras/gutter';
import { addLed } from '../extras/led';
import { addScreens } from '../extras/screens';
import { addBeams, listBeamLines } from '../frame/beams';
import { layOutFrame } from '../frame/lay-out-frame';
import { layOutRoof } from '../frame/lay-out-roof';
import { placePosts } from '../frame/place-posts';
import { addPosts } from '../frame/posts';
import { addTieRods, type TieRod } from '../frame/tie-rods';
import { listWallBeamAnchors } from '../frame/wall-anchors';
import type { Assembly } from '../model/assembly';
import { addDividers } from '../roofs/dividers';
import { addLouverRoof } from '../roofs/louver-roof';
import { getOpenPct } from '../roofs/open-share';
import { addSheetRoof } from '../roofs/sheet-roof';
import { addSlatRoof } from '../roofs/slat-roof';
import type { BuildContext } from './build-context';
import { PartCollector } from './part-collector';
import type { DesignContext } from './profiles';

export interface BuiltAssembly {
  assembly: Omit<Assembly, 'weightKg'>;
  context: BuildContext;
  tieRods: TieRod[];
}

function layOutDesign(designContext: DesignContext, markPrefix: string): BuildContext {
  const frame = layOutFrame(designContext);
  const roof = layOutRoof(designContext, frame);
  const posts = placePosts(designContext, frame, roof.beams);
  const collector = new PartCollector(markPrefix, frame.orientation);
  const { design, series, catalog } = designContext;
  return { design, series, catalog, frame, roof, posts, collector, basisCounts: [] };
}

/** Builds a design whose fields are within their limits. */
export function buildAssembly(designContext: DesignContext, markPrefix: string): BuiltAssembly {
  const context = layOutDesign(designContext, markPrefix);
  const { design, series, frame, collector, basisCounts } = context;
  const { roofType, extras } = design;

  const posts = addPosts(context);
  addBeams(context);

  if (roofType === 'louvers') addLouverRoof(context);
  const fields = roofType === 'louvers' ? [] : addDividers(context);
  const cassettes = roofType === 'slats' ? addSlatRoof(context, fields) : [];
  const hasSheet = roofType === 'solid' || (roofType === 'slats' && design.hasSheetOverSlats);
  const roofTop = hasSheet
    ? addSheetRoof(context, fields, roofType === 'solid' ? 'structure' : 'sheet-over-slats')
    : { z: frame.top, slope: 0 };

  const tieRods = design.hasTieRods ? addTieRods(context, roofTop) : [];
  if (extras.led !== 'none') addLed(context, fields);
  if (extras.hasGutter) addGutter(context);
  if (extras.screens.length > 0) addScreens(context);

  const wallAnchors = [...listWallBeamAnchors(context), ...tieRods.map((rod) => rod.anchor)];
  const anchorBasis = design.wallMaterial === 'concrete' ? 'wall-anchor' : 'chemical-anchor';
  const perimeterMm = frame.edges.reduce((sum, edge) => sum + edge.lengthMm, 0);
  basisCounts.push(
    { scope: 'structure', basis: anchorBasis, count: wallAnchors.length },
    { scope: 'structure', basis: 'pergola', count: 1 },
    { scope: 'structure', basis: 'metre', count: new Big(`${perimeterMm}e-3`).toFixed() },
    { scope: 'structure', basis: 'm2', count: frame.areaM2 },
  );

  const assembly = {
    designId: design.id,
    edges: frame.edges,
    diagonals: frame.diagonals,
    beamLines: listBeamLines(context),
    heightMm: design.heightMm,
    areaM2: frame.areaM2,
    roofType,
    openPct: getOpenPct(context),
    bladeOpeningDeg: roofType === 'louvers' ? series.rules.bladeOpeningDeg : null,
    wallMaterial: design.wallMaterial,
    parts: collector.parts,
    posts,
    wallAnchors,
    cassettes,
  };
  return { assembly, context, tieRods };
}
