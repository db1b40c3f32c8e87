import type { BuildContext } from '../assembly/build-context';
import { getProfile, setProfileWidth } from '../assembly/profiles';
import { listPostObstacles } from '../frame/place-posts';
import { getClearRange } from '../geometry/corners';
import { divideDown, divideUp, MM, type Micrometres } from '../geometry/fixed-point';
import { getCyclic, getPointAt, getSize, type Line, type Range } from '../geometry/polygon';
import { divideRange, getMidpoint, subtractRanges } from '../geometry/ranges';
import { createSquareStrip } from '../geometry/strip';
import type { ScreenKind } from '../model/design';

/** The space under an edge beam between posts, walls and other screens. */
interface Opening {
  line: Line;
  range: Range;
  top: Micrometres;
}

const MIN_OPENING_WIDTH = 200 * MM;

/** Horizontal slats on the outside of uprights, butted over each upright. */
function addSlatScreen(context: BuildContext, { line, range, top }: Opening): void {
  const { series, collector, basisCounts } = context;
  const slat = getProfile(context, 'screen-slat', 'slat-screen');
  const upright = getProfile(context, 'screen-upright', 'slat-screen');
  const panels = divideRange(range, divideUp(getSize(range), series.rules.maxSlatSpanMm * MM));

  const offsets = [
    range.min + upright.width / 2,
    ...panels.slice(1).map((panel) => panel.min),
    range.max - upright.width / 2,
  ];
  for (const offset of offsets) {
    const centre = getPointAt(line, offset, slat.width + upright.height / 2);
    collector.addUpright(upright, { centre, direction: line.direction }, 0, top);
  }

  const stepZ = slat.height + series.rules.screenSlatGapMm * MM;
  const count = divideDown(top, stepZ);
  for (const panel of count > 0 ? panels : []) {
    collector.addStrip(slat, createSquareStrip(line, slat.width, panel), top - count * stepZ, {
      count,
      stepZ,
    });
  }
  basisCounts.push(
    { scope: 'slat-screen', basis: 'screen-upright', count: offsets.length },
    { scope: 'slat-screen', basis: 'screen-slat', count: count * panels.length },
  );
}

/** Zip screens are made to measure, so a part's length is its drop and its section's width is its own. */
function addZipScreen(context: BuildContext, { line, range, top }: Opening): void {
  const { series, collector, basisCounts } = context;
  const profile = getProfile(context, 'zip-screen', 'zip-screen');
  const panels = divideRange(range, divideUp(getSize(range), series.rules.maxZipScreenWidthMm * MM));
  for (const panel of panels) {
    const centre = getPointAt(line, getMidpoint(panel), profile.height / 2);
    collector.addUpright(
      setProfileWidth(profile, getSize(panel)),
      { centre, direction: line.direction },
      0,
      top,
    );
  }
  basisCounts.push({ scope: 'zip-screen', basis: 'zip-screen', count: panels.length });
}

function getThickness(context: BuildContext, kind: ScreenKind): Micrometres {
  return kind === 'zip-screen'
    ? getProfile(context, 'zip-screen', kind).height
    : getProfile(context, 'screen-slat', kind).width + getProfile(context, 'screen-upright', kind).height;
}

export function addScreens(context: BuildContext): void {
  const { design, frame, posts } = context;
  const kinds = frame.edges.map((edge, edgeIndex) =>
    edge.isWall ? undefined : design.extras.screens.find((screen) => screen.edgeIndex === edgeIndex)?.kind,
  );
  const thicknesses = kinds.map((kind) => (kind === undefined ? 0 : getThickness(context, kind)));
  const ledHeight = design.extras.led === 'none' ? 0 : getProfile(context, 'led-strip', 'led').height;

  kinds.forEach((kind, edgeIndex) => {
    if (kind === undefined) return;
    const line = getCyclic(frame.outline, edgeIndex);
    const top = frame.top - getCyclic(frame.beams, edgeIndex).profile.height - ledHeight;
    const obstacles = listPostObstacles(posts, line, { min: 0, max: getCyclic(thicknesses, edgeIndex) });
    for (const range of subtractRanges(getClearRange(frame.outline, edgeIndex, thicknesses), obstacles)) {
      if (getSize(range) < MIN_OPENING_WIDTH) continue;
      if (kind === 'zip-screen') addZipScreen(context, { line, range, top });
      else addSlatScreen(context, { line, range, top });
    }
  });
}
